import { randomUUID } from 'expo-crypto';
import { Linking } from 'react-native';
import type { Services } from '../services.ts';
import { deviceCalendar } from './calendar.ts';
import { deviceCamera } from './camera.tsx';
import { deviceConsentBrowser } from './consent-browser.ts';
import { createDeviceNetwork } from './network.ts';
import { deviceNotifications } from './notifications.ts';
import { deviceRecorder } from './recorder.ts';
import { forgetSharedFile, shareFile } from './share-file.ts';
import { createSealedStorage, secureStore } from './storage.ts';

/** What the phone itself provides. An entry point adds the server's address and the billing. */
export function createDeviceServices(): Omit<Services, 'apiUrl' | 'createBilling'> {
  return {
    clock: { now: () => new Date() },
    newId: randomUUID,
    network: createDeviceNetwork(),
    secureStore,
    storage: createSealedStorage(),
    shareFile,
    forgetSharedFile,
    openSettings: () => Linking.openSettings(),
    camera: deviceCamera,
    recorder: deviceRecorder,
    consentBrowser: deviceConsentBrowser,
    notifications: deviceNotifications,
    calendar: deviceCalendar,
  };
}
