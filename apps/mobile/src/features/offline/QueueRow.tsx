import { countOf } from '@foiquanto/domain/text';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { Row } from '../../ui/Row.tsx';
import { AfterAMoment } from '../../ui/States.tsx';
import { listHref } from '../transactions/list-filter.ts';
import { useQueuedEntries } from './QueueProvider.tsx';

function openList(): void {
  router.navigate(listHref({}));
}

/** Says that the figures around it lack some entries, while they do. */
export function QueueRow(): ReactNode {
  const entries = useQueuedEntries().filter((entry) => entry.intent !== 'withdraw');
  const refused = entries.filter((entry) => entry.refusal !== undefined);
  if (entries.length === 0) return null;

  if (refused.length > 0) {
    const title = countOf(refused.length, 'transação não salva', 'transações não salvas');
    return (
      <Row
        icon="alert-circle"
        look="danger"
        title={title}
        note="Corrija ou exclua no extrato"
        onPress={openList}
      />
    );
  }
  const title = countOf(entries.length, 'transação pendente', 'transações pendentes');
  return (
    <AfterAMoment>
      <Row
        icon="time"
        look="caution"
        title={title}
        note="Fora dos totais até o envio"
        onPress={openList}
      />
    </AfterAMoment>
  );
}
