import { sessionSchema, type Session } from '@foiquanto/contracts/auth';
import { useLocalSearchParams } from 'expo-router';
import { useEffect, useEffectEvent, useState, type ReactNode } from 'react';
import { ApiError } from '../../services/api-error.ts';
import { goBack } from '../../ui/navigation.ts';
import { Screen } from '../../ui/Screen.tsx';
import { EmptyState, FailureState, LoadingState } from '../../ui/States.tsx';
import { useSessionApi } from '../session/session.ts';
import { EnterSession } from './EnterSession.tsx';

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
  const [session, setSession] = useState<Session | null>(null);
  const [error, setError] = useState<unknown>(null);

  const verify = useEffectEvent(() => api.post('/auth/verify', { token }, sessionSchema));

  useEffect(() => {
    verify().then(setSession, setError);
  }, []);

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
  if (error) return <FailureState error={error} onRetry={onRetry} />;
  return session ? <EnterSession offered={session} onError={setError} /> : <LoadingState />;
}
