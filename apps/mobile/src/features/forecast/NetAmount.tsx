import type { ReactNode } from 'react';
import { Amount } from '../../ui/Amount.tsx';

/** Always with its sign. */
export function NetAmount({ cents }: { cents: number }): ReactNode {
  return <Amount cents={cents} type={cents > 0 ? 'income' : 'expense'} />;
}
