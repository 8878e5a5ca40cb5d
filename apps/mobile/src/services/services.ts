import type { Clock } from '@foiquanto/domain/time';
import { createContext } from 'react';
import type { BillingService } from '../features/billing/billing-service.ts';
import type { Api } from './api.ts';
import type { Camera } from './camera.ts';
import type { ConsentBrowser } from './consent-browser.ts';
import type { DeviceCalendar } from './device-calendar.ts';
import type { Network } from './network.ts';
import type { Notifications } from './notifications.ts';
import { useProvided } from './provided.ts';
import type { Recorder } from './recorder.ts';

export interface KeyValueStore {
  getItem: (key: string) => Promise<string | null>;
  setItem: (key: string, value: string) => Promise<void>;
  removeItem: (key: string) => Promise<void>;
}

export interface SharedFile {
  name: string;
  mimeType: string;
  bytes: Uint8Array;
}

/** Everything outside the app, handed in by an entry point. */
export interface Services {
  apiUrl: string;
  clock: Clock;
  newId: () => string;
  network: Network;
  secureStore: KeyValueStore;
  /** Sealed with AES-256-GCM. It outlives a sign-out, so a user's keys carry the user's id. */
  storage: KeyValueStore;
  shareFile: (file: SharedFile) => Promise<void>;
  forgetSharedFile: () => void;
  openSettings: () => Promise<void>;
  createBilling: (api: Api) => BillingService;
  camera: Camera;
  recorder: Recorder;
  consentBrowser: ConsentBrowser;
  notifications: Notifications;
  calendar: DeviceCalendar;
}

export const ServicesContext = createContext<Services | null>(null);

export function useServices(): Services {
  return useProvided(ServicesContext, 'ServicesContext');
}
