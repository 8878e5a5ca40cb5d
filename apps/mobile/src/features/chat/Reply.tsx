import type { ChatExchange } from '@foiquanto/contracts/chat';
import type { Transaction } from '@foiquanto/contracts/transactions';
import { purchaseOf } from '@foiquanto/domain/installments';
import { formatMoney } from '@foiquanto/domain/money';
import { memo, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Appear } from '../../ui/Appear.tsx';
import { Button } from '../../ui/Button.tsx';
import { showPaywall } from '../../ui/paywall.ts';
import { Text } from '../../ui/Text.tsx';
import { space } from '../../ui/theme.ts';
import { AppointmentCard } from './AppointmentCard.tsx';
import { Aside } from './Aside.tsx';
import { RecordCard } from './RecordCard.tsx';
import { RecordsCard } from './RecordsCard.tsx';
import { FREE_LIMIT } from './RemainingConversations.tsx';

const AMOUNT = /([−+]?R\$\s[\d.]+,\d\d)/;

/** Splitting on a captured pattern leaves the amounts at the odd places. */
function ReplyText({ text }: { text: string }): ReactNode {
  return (
    <Text selectable>
      {text.split(AMOUNT).map((part, place) =>
        place % 2 === 0 ? (
          part
        ) : (
          <Text key={place} weight="600">
            {part}
          </Text>
        ),
      )}
    </Text>
  );
}

function Undone({ transaction }: { transaction?: Transaction }): ReactNode {
  const amount = transaction && formatMoney(purchaseOf(transaction).amountCents);
  const text = transaction ? `Desfeito · ${transaction.description}, ${amount}` : 'Desfeito';
  return <Aside icon="arrow-undo-outline" text={text} />;
}

function Records({ transactions }: { transactions: Transaction[] }): ReactNode {
  const kept = transactions.filter(({ deletedAt }) => deletedAt === null);
  const undone = transactions.filter(({ deletedAt }) => deletedAt !== null);
  const [first] = kept;
  return (
    <>
      {kept.length > 1 ? (
        <RecordsCard transactions={kept} />
      ) : (
        first && <RecordCard transaction={first} />
      )}
      {undone.map((transaction) => (
        <Undone key={transaction.id} transaction={transaction} />
      ))}
    </>
  );
}

// Memoised, since the thread renders again with every key typed in the composer.
export const Reply = memo(function Reply({ exchange }: { exchange: ChatExchange }): ReactNode {
  const { text, transactions, appointment, undone, overLimit } = exchange;
  if (undone && transactions.length === 0) return <Undone />;
  return (
    <Appear style={styles.reply}>
      {!undone && <ReplyText text={text} />}
      <Records transactions={transactions} />
      {appointment && <AppointmentCard appointment={appointment} />}
      {overLimit && (
        <Button
          compact
          label="Conhecer o Premium"
          onPress={() => showPaywall(FREE_LIMIT)}
          style={styles.offer}
        />
      )}
    </Appear>
  );
});

const styles = StyleSheet.create({
  reply: { gap: space.s },
  offer: { alignSelf: 'flex-start' },
});
