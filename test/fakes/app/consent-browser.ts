import type { ConsentBrowser } from '@foiquanto/mobile/services/consent-browser';

export interface FakeConsentBrowser extends ConsentBrowser {
  /** Sets what the user does on the bank's page before it closes. At first, nothing. */
  whileOpen: (act: () => Promise<unknown>) => void;
}

export function createFakeConsentBrowser(): FakeConsentBrowser {
  let visit = (): Promise<unknown> => Promise.resolve();
  return {
    open: () => visit(),
    whileOpen(act) {
      visit = act;
    },
  };
}
