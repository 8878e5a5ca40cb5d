import { countOf } from '@foiquanto/domain/text';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useUser } from '../../services/signed-in.ts';
import { Group } from '../../ui/Group.tsx';
import { Row } from '../../ui/Row.tsx';
import { Screen } from '../../ui/Screen.tsx';
import { PLAN_NAMES } from '../billing/CurrentPlan.tsx';
import { useAccountsNote, useWhatsAppNote } from './notes.ts';

export function MoreScreen(): ReactNode {
  const { level, streakDays, plan, email } = useUser();
  const streak = streakDays > 0 ? ` · ${countOf(streakDays, 'dia seguido', 'dias seguidos')}` : '';
  return (
    <Screen title="Mais">
      <Group>
        <Row
          icon="logo-whatsapp"
          look="gain"
          title="WhatsApp"
          note={useWhatsAppNote()}
          onPress={() => router.navigate('/whatsapp')}
        />
        <Row
          icon="wallet"
          look="brand"
          title="Contas e cartões"
          note={useAccountsNote()}
          onPress={() => router.navigate('/accounts')}
        />
      </Group>
      <Group>
        <Row
          icon="trophy"
          look="caution"
          title="Conquistas"
          note={`Nível ${level}${streak}`}
          onPress={() => router.navigate('/rewards')}
        />
        <Row
          icon="document-text"
          look="brand"
          title="Relatórios"
          note="Em PDF ou Excel"
          onPress={() => router.navigate('/reports')}
        />
      </Group>
      <Group>
        <Row
          icon="star"
          title="Seu plano"
          note={PLAN_NAMES[plan]}
          onPress={() => router.navigate('/billing')}
        />
        <Row
          icon="settings"
          title="Ajustes"
          note={email}
          onPress={() => router.navigate('/settings')}
        />
      </Group>
    </Screen>
  );
}
