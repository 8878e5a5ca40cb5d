import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useUser } from '../../services/signed-in.ts';
import { Group } from '../../ui/Group.tsx';
import { Row, type RowProps } from '../../ui/Row.tsx';
import { Screen } from '../../ui/Screen.tsx';
import { PLAN_NAMES } from '../billing/CurrentPlan.tsx';
import { useAccountsNote, useWhatsAppNote } from './notes.ts';

export function MoreScreen(): ReactNode {
  const { level, streakDays, plan, email } = useUser();
  const numbers = useWhatsAppNote();
  const accounts = useAccountsNote();
  const streak = streakDays > 1 ? ` · ${streakDays} dias seguidos` : '';
  const progress = `Nível ${level}${streak}`;
  return (
    <Screen title="Mais">
      <Group>
        <LinkRow to="/whatsapp" icon="logo-whatsapp" look="gain" title="WhatsApp" note={numbers} />
        <LinkRow
          to="/accounts"
          icon="wallet"
          look="brand"
          title="Contas e cartões"
          note={accounts}
        />
      </Group>
      <Group>
        <LinkRow to="/rewards" icon="trophy" look="caution" title="Conquistas" note={progress} />
        <LinkRow
          to="/reports"
          icon="document"
          look="brand"
          title="Relatórios"
          note="PDF ou Excel"
        />
      </Group>
      <Group>
        <LinkRow to="/billing" icon="star" title="Seu plano" note={PLAN_NAMES[plan]} />
        <LinkRow to="/settings" icon="settings" title="Ajustes" note={email} />
      </Group>
    </Screen>
  );
}

function LinkRow({ to, ...row }: RowProps & { to: string }): ReactNode {
  return <Row {...row} onPress={() => router.navigate(to)} />;
}
