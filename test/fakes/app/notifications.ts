import type {
  Notifications,
  PhoneNotification,
  ScheduledNotification,
} from '@foiquanto/mobile/services/notifications';
import { createFakePermission } from './permission.ts';

export function createFakeNotifications() {
  let shown: PhoneNotification[] = [];
  let scheduled: ScheduledNotification[] = [];
  const listeners = new Set<(href: string) => void>();

  const port = {
    ...createFakePermission(),
    show: async (notification) => void shown.push(notification),
    async schedule(notifications) {
      scheduled = notifications;
    },
    async clear() {
      shown = [];
      scheduled = [];
    },
    onOpen(listener) {
      listeners.add(listener);
      return () => void listeners.delete(listener);
    },
  } satisfies Notifications;

  return {
    ...port,
    shown: () => shown,
    scheduled: () => scheduled,
    open: ({ href }: PhoneNotification) => listeners.forEach((listener) => listener(href)),
  };
}
