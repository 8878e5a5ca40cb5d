import { useEffect } from 'react';
import { onForeground, useSignedIn } from '../../services/signed-in.ts';

/**
 * A Pix or boleto can clear while the app is closed, and Google refunds a purchase
 * that has not reached our server within three days.
 */
export function useLatePurchases(): void {
  const { billing, user } = useSignedIn();
  const mayHaveOne = user.plan !== 'premium' && user.available.stores;

  useEffect(() => {
    if (!mayHaveOne) return;
    // A failure needs no message: the next return to the app tries again.
    const collect = (): void => void billing.restore({ quietly: true }).catch(() => false);
    collect();
    return onForeground(collect);
  }, [billing, mayHaveOne]);
}
