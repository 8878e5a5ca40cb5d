import type { Services, SharedFile } from '@foiquanto/mobile/services/services';
import { createFakeBilling } from '../../../dev/mobile/fake-billing.ts';
import { createFakeCalendar } from './calendar.ts';
import { createFakeCamera } from './camera.ts';
import { createFakeConsentBrowser } from './consent-browser.ts';
import { createFakeNetwork } from './network.ts';
import { createFakeNotifications } from './notifications.ts';
import { createFakeRecorder } from './recorder.ts';
import { createMemoryStore } from './storage.ts';

export type FakePhone = ReturnType<typeof createFakePhone>;

/** The app's services with a stand-in for each part of the phone. */
export function createFakePhone({ apiUrl, clock }: Pick<Services, 'apiUrl' | 'clock'>) {
  const sharedFiles: SharedFile[] = [];
  const systemSettings = { opened: false };
  const services = {
    apiUrl,
    clock,
    newId: (): string => crypto.randomUUID(),
    network: createFakeNetwork(),
    secureStore: createMemoryStore(),
    storage: createMemoryStore(),
    shareFile: async (file) => void sharedFiles.push(file),
    forgetSharedFile: () => void sharedFiles.splice(0),
    async openSettings() {
      systemSettings.opened = true;
    },
    createBilling: createFakeBilling,
    camera: createFakeCamera(),
    recorder: createFakeRecorder(),
    consentBrowser: createFakeConsentBrowser(),
    notifications: createFakeNotifications(),
    calendar: createFakeCalendar(),
  } satisfies Services;
  return { ...services, sharedFiles, systemSettings };
}
