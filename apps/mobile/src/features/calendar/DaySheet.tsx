import { transactionSchema } from '@foiquanto/contracts/transactions';
import type { Day } from '@foiquanto/domain/calendar';
import { dayLabel } from '@foiquanto/domain/day-labels';
import { capitalize } from '@foiquanto/domain/text';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useApiList } from '../../services/queries.ts';
import { useToday } from '../../services/signed-in.ts';
import { Button } from '../../ui/Button.tsx';
import { Group } from '../../ui/Group.tsx';
import { QueryView } from '../../ui/QueryView.tsx';
import { Sheet } from '../../ui/sheets/Sheet.tsx';
import { Text } from '../../ui/Text.tsx';
import { TransactionRow } from '../transactions/TransactionRow.tsx';
import type { AgendaItem } from './agenda.ts';
import { AgendaRow } from './AgendaRow.tsx';

interface DaySheetProps {
  day: Day;
  agenda: AgendaItem[];
  onClose: () => void;
}

export function DaySheet({ day, agenda, onClose }: DaySheetProps): ReactNode {
  const today = useToday();
  const expenses = useApiList('/transactions', transactionSchema, {
    from: day,
    to: day,
    type: 'expense',
  });

  function open(href: string): void {
    onClose();
    router.navigate(href);
  }

  return (
    <Sheet visible title={capitalize(dayLabel(day, today))} onClose={onClose}>
      <Group>
        {agenda.map((item) => (
          <AgendaRow key={item.id} item={item} onOpen={open} />
        ))}
        {expenses.data?.map((expense) => (
          <TransactionRow
            key={expense.id}
            transaction={expense}
            onPress={() => open(`/transaction/${expense.id}`)}
          />
        ))}
      </Group>
      <QueryView query={expenses}>
        {(items) => items.length === 0 && <Text color="inkMuted">Nenhum gasto nesse dia.</Text>}
      </QueryView>
      <Button label="Adicionar compromisso" onPress={() => open(`/appointments/new?day=${day}`)} />
    </Sheet>
  );
}
