import { dayLabel } from '@foiquanto/domain/day-labels';
import { capitalize } from '@foiquanto/domain/text';
import type { ReactNode } from 'react';
import { useToday } from '../../services/signed-in.ts';
import { Row } from '../../ui/Row.tsx';
import type { AgendaItem } from './agenda.ts';

interface AgendaRowProps {
  item: AgendaItem;
  withDay?: boolean;
  onOpen: (href: string) => void;
}

export function AgendaRow({ item, withDay, onOpen }: AgendaRowProps): ReactNode {
  const day = capitalize(dayLabel(item.day, useToday()));
  const words = { title: item.title, note: withDay ? `${day} · ${item.details}` : item.details };
  if (!item.editable) return <Row {...words} accessible icon="phone-portrait" />;
  return (
    <Row
      {...words}
      icon="calendar"
      look="brand"
      onPress={() => onOpen(`/appointments/${item.id}`)}
    />
  );
}
