import { sessionSchema } from '@foiquanto/contracts/auth';
import type { User } from '@foiquanto/contracts/users';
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
  const { begin } = useSession();
  const [user, setUser] = useState<User | null>(null);
  const [error, setError] = useState<unknown>(null);

  const verify = useEffectEvent(async () => {
    const session = await api.post('/auth/verify', { token }, sessionSchema);
    await begin(session);
    return session.user;
  });

  useEffect(() => {
    verify().then(setUser, setError);
  }, []);

  // A new session rebuilds the signed-in screens, so this must come after that render.
  useEffect(() => {
    if (!user) return;
    toast(`Você entrou como ${user.email}.`);
    router.dismissTo(user.hasPassword ? '/' : '/settings/password');
  }, [user]);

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
