import type { ErrorBoundaryProps } from 'expo-router';
import type { ReactNode } from 'react';
import { Column } from '../ui/Layout.tsx';
import { FailureState } from '../ui/States.tsx';
import { useColors } from '../ui/theme.ts';

export function CrashScreen({ error, retry }: ErrorBoundaryProps): ReactNode {
  return (
    <Column grow style={{ backgroundColor: useColors().canvas }}>
      <FailureState error={error} onRetry={() => void retry()} />
    </Column>
  );
}
