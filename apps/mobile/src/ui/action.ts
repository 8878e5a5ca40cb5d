import { useRef, useState } from 'react';
import { isPlanLimit, messageOf } from '../services/api-error.ts';
import { haptics } from './haptics.ts';
import { showPaywall } from './paywall.ts';
import { toast } from './toast.tsx';

export function showFailure(error: unknown): void {
  haptics.warning();
  if (isPlanLimit(error)) showPaywall(messageOf(error));
  else toast(messageOf(error));
}

export interface Action<Args extends unknown[]> {
  run: (...args: Args) => void;
  busy: boolean;
}

/** Work started by a tap: a second tap is ignored until it ends, and a failure is shown. */
export function useAction<Args extends unknown[]>(
  work: (...args: Args) => Promise<unknown>,
): Action<Args> {
  const [busy, setBusy] = useState(false);
  // Two quick taps can both come before the render that disables the button.
  const running = useRef(false);

  async function perform(args: Args): Promise<void> {
    if (running.current) return;
    running.current = true;
    setBusy(true);
    try {
      await work(...args);
    } catch (error) {
      showFailure(error);
    }
    running.current = false;
    setBusy(false);
  }

  return { run: (...args) => void perform(args), busy };
}
