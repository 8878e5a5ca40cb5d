import type { NeedsPermission } from './permission.ts';

export interface PhoneNotification {
  title: string;
  body: string;
  /** The screen that a tap opens. */
  href: string;
}

export interface ScheduledNotification extends PhoneNotification {
  at: Date;
  /** It then comes every day at that time. */
  daily?: boolean;
}

/** Local notifications: nothing here reaches a push service. */
export interface Notifications extends NeedsPermission {
  show: (notification: PhoneNotification) => Promise<void>;
  /** Takes the place of all that was scheduled before. */
  schedule: (notifications: ScheduledNotification[]) => Promise<void>;
  /** Removes those scheduled and those already shown. */
  clear: () => Promise<void>;
  /** Also told of the tap that launched the app. Gives the function that stops listening. */
  onOpen: (listener: (href: string) => void) => () => void;
}
