import { sessionSchema } from '@foiquanto/contracts/auth';
import { router, useLocalSearchParams } from 'expo-router';
import { useEffect, useEffectEvent, useState, type ReactNode } from 'react';
import { ApiError } from '../../services/api-error.ts';
import { goBack } from '../../ui/navigation.ts';
import { Screen } from '../../ui/Screen.tsx';
import { EmptyState, FailureState, LoadingState } from '../../ui/States.tsx';
import { toast } from '../../ui/toast.tsx';
import { useSession, useSessionApi } from '../session/session.ts';

/** Where a mailed link lands, whether or not someone is signed in. */
export function VerifyScreen(): ReactNode {
  const { token } = useLocalSearchParams<{ token?: string }>();
  const [attempt, setAttempt] = useState(0);
  return (
    <Screen title="Entrar por link">
      <LinkCheck
        key={`${token} ${attempt}`}
        token={token}
        onRetry={() => setAttempt(attempt + 1)}
      />
    </Screen>
  );
}

function LinkCheck({ token, onRetry }: { token?: string; onRetry: () => void }): ReactNode {
  const api = useSessionApi();
  const { begin, session } = useSession();
  const [accepted, setAccepted] = useState(false);
  const [error, setError] = useState<unknown>(null);

  const verify = useEffectEvent(() =>
    api.post('/auth/verify', { token }, sessionSchema).then(begin),
  );
  useEffect(() => {
    verify().then(() => setAccepted(true), setError);
  }, []);

  const enter = useEffectEvent(() => {
    toast(`Você entrou como ${session?.user.email}.`);
    router.dismissTo('/');
    if (!session?.user.hasPassword) router.push('/settings/password');
  });
  // The signed-in routes exist only from the render after the session begins.
  useEffect(() => {
    if (accepted) enter();
  }, [accepted]);

  if (error instanceof ApiError && error.code === 'invalid') {
    return (
      <EmptyState
        icon="unlink"
        look="caution"
        title="Esse link não vale mais"
        message="Cada link funciona uma vez, por 15 minutos. Peça outro para entrar."
        action={{ label: 'Continuar', onPress: goBack }}
      />
    );
  }
  return error ? <FailureState error={error} onRetry={onRetry} /> : <LoadingState />;
}
