import { dayLabel } from '@foiquanto/domain/day-labels';
import { rowTitle } from '@foiquanto/domain/installments';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useToday } from '../../services/signed-in.ts';
import { Amount } from '../../ui/Amount.tsx';
import { Icon } from '../../ui/Icon.tsx';
import { Inline } from '../../ui/Layout.tsx';
import { Row, type RowFrameProps } from '../../ui/Row.tsx';
import { spokenMoney } from '../../ui/spoken.ts';
import { Text } from '../../ui/Text.tsx';
import { useLargeText } from '../../ui/theme.ts';
import type { QueuedEntry } from '../offline/queue.ts';
import { SOURCE_LABELS, TYPE_NAMES } from './labels.ts';
import type { Listed } from './listing.ts';
import { useNames, type Names } from './names.ts';

const PENDING = { label: 'Pendente', icon: 'time-outline', color: 'caution' } as const;
const REFUSED = { label: 'Não salva', icon: 'alert-circle-outline', color: 'danger' } as const;

function statusOf({ refusal }: QueuedEntry): typeof PENDING | typeof REFUSED {
  return refusal === undefined ? PENDING : REFUSED;
}

interface TransactionRowProps extends RowFrameProps {
  transaction: Listed;
}

/** A tap opens its form, unless told otherwise. */
export function TransactionRow({ transaction, ...row }: TransactionRowProps): ReactNode {
  const { id, type, amountCents, date, source, queued } = transaction;
  const today = useToday();
  const names = useNames(transaction);
  const title = rowTitle(transaction);
  const spoken = [
    title,
    TYPE_NAMES[type],
    spokenMoney(amountCents),
    names.category?.name ?? names.account.replace('→', 'para'),
    dayLabel(date, today),
    queued ? statusOf(queued).label : SOURCE_LABELS[source].spoken,
  ];
  return (
    <Row
      {...names.emblem}
      title={title}
      note={<Note transaction={transaction} names={names} />}
      value={<Amount cents={amountCents} type={type} />}
      accessory={null}
      aria-label={spoken.join(', ')}
      onPress={() => router.navigate(`/transaction/${id}`)}
      {...row}
    />
  );
}

function Note({ transaction, names }: { transaction: Listed; names: Names }): ReactNode {
  const { queued, source } = transaction;
  const { category, account } = names;
  const lines = useLargeText() ? undefined : 1;
  if (!queued) {
    return (
      <Inline gap="xs">
        <Text variant="note" numberOfLines={lines}>
          {category ? `${category.name} · ${account}` : account}
        </Text>
        {source !== 'app' && <Icon name={SOURCE_LABELS[source].icon} size={13} color="inkMuted" />}
      </Inline>
    );
  }
  const { label, icon, color } = statusOf(queued);
  return (
    <Inline gap="xs">
      <Icon name={icon} size={13} color={color} />
      <Text variant="note" numberOfLines={lines}>
        <Text variant="note" weight="600" color={color}>
          {label}
        </Text>
        {` · ${category?.name ?? account}`}
      </Text>
    </Inline>
  );
}
