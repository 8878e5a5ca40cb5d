import type { Alert } from '@foiquanto/contracts/alerts';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useApi } from '../../services/signed-in.ts';
import { useAction } from '../../ui/action.ts';
import { Row } from '../../ui/Row.tsx';
import type { Emblem } from '../../ui/Tile.tsx';

const KINDS: Record<Alert['kind'], Emblem & { href: string }> = {
  budget: { icon: 'alert-circle', look: 'caution', href: '/budgets' },
  predictive: { icon: 'trending-up', look: 'caution', href: '/budgets' },
  goal: { icon: 'flag', look: 'brand', href: '/goals' },
  sync: { icon: 'sync', look: 'danger', href: '/accounts' },
};

/** A tap marks it as read and opens what it is about. */
export function AlertRow({ alert }: { alert: Alert }): ReactNode {
  const api = useApi();
  const markRead = useAction(() => api.patch(`/alerts/${alert.id}`, {}));
  const { icon, look, href } = KINDS[alert.kind];
  const unread = alert.readAt === null;

  function open(): void {
    if (unread) markRead.run();
    router.navigate(href);
  }

  return (
    <Row
      icon={icon}
      look={unread ? look : 'neutral'}
      title={alert.title}
      note={alert.detail}
      aria-label={unread ? `Novo: ${alert.message}` : alert.message}
      onPress={open}
    />
  );
}
