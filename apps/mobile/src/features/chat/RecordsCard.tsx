import type { Transaction } from '@foiquanto/contracts/transactions';
import { purchaseOf } from '@foiquanto/domain/installments';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useApi } from '../../services/signed-in.ts';
import { Amount } from '../../ui/Amount.tsx';
import { Row } from '../../ui/Row.tsx';
import { useNames } from '../transactions/names.ts';
import { CardRows, ConfirmationCard } from './ConfirmationCard.tsx';
import { useParticulars } from './particulars.ts';

/** Unlike a row of the statement, it shows the day and an instalment purchase's whole amount. */
function RecordRow({ transaction }: { transaction: Transaction }): ReactNode {
  const { id, type, description } = transaction;
  const { category, emblem } = useNames(transaction);
  const particulars = useParticulars(transaction);
  return (
    <Row
      {...emblem}
      title={description}
      note={category ? `${category.name}\n${particulars}` : particulars}
      value={<Amount cents={purchaseOf(transaction).amountCents} type={type} />}
      accessory={null}
      onPress={() => router.navigate(`/transaction/${id}`)}
    />
  );
}

export function RecordsCard({ transactions }: { transactions: Transaction[] }): ReactNode {
  const api = useApi();
  return (
    <ConfirmationCard
      heading={`${transactions.length} registros anotados`}
      onUndo={() => Promise.all(transactions.map(({ id }) => api.delete(`/transactions/${id}`)))}
    >
      <CardRows>
        {transactions.map((transaction) => (
          <RecordRow key={transaction.id} transaction={transaction} />
        ))}
      </CardRows>
    </ConfirmationCard>
  );
}
