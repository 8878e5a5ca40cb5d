import type { Session } from '@foiquanto/contracts/auth';
import { router } from 'expo-router';
import { useEffect, useState, type ReactNode } from 'react';
import { goBack } from '../../ui/navigation.ts';
import { EmptyState, LoadingState } from '../../ui/States.tsx';
import { toast } from '../../ui/toast.tsx';
import { useSession } from '../session/session.ts';

interface EnterSessionProps {
  offered: Session;
  onError: (error: unknown) => void;
}

/** Asks before leaving one account for another, since anyone can send the user a link of their own. */
export function EnterSession({ offered, onError }: EnterSessionProps): ReactNode {
  const { session: current, begin } = useSession();
  const { user } = offered;
  const [agreed, setAgreed] = useState(!current || current.user.id === user.id);
  const [entered, setEntered] = useState(false);

  useEffect(() => {
    if (agreed) begin(offered).then(() => setEntered(true), onError);
  }, [agreed, begin, offered, onError]);

  // A new session rebuilds the signed-in screens, so this must come after that render.
  useEffect(() => {
    if (!entered) return;
    toast(`Você entrou como ${user.email}.`);
    router.dismissTo(user.hasPassword ? '/' : '/settings/password');
  }, [entered, user]);

  if (agreed) return <LoadingState />;
  return (
    <EmptyState
      icon="people"
      look="caution"
      title="Esse link é de outra conta"
      message={`Ele entra como ${user.email}. Só troque se esse e-mail for seu.`}
      action={{ label: 'Ficar na minha conta', onPress: goBack }}
      link={{ label: 'Trocar de conta', onPress: () => setAgreed(true) }}
    />
  );
}
