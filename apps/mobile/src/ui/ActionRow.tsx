import type { ReactNode } from 'react';
import { ActivityIndicator } from 'react-native';
import { useAction } from './action.ts';
import { Row, type RowProps } from './Row.tsx';
import { useColors } from './theme.ts';

interface ActionRowProps extends Omit<RowProps, 'onPress'> {
  work: () => Promise<unknown>;
}

/** A row whose tap starts work. It shows a spinner meanwhile, and a failure afterwards. */
export function ActionRow({ work, ...row }: ActionRowProps): ReactNode {
  const { inkMuted } = useColors();
  const { run, busy } = useAction(work);
  const accessory = busy ? <ActivityIndicator color={inkMuted} /> : row.accessory;
  return <Row {...row} aria-busy={busy} accessory={accessory} onPress={run} />;
}
