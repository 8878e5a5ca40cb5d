import * as Expo from 'expo-notifications';
import { Platform } from 'react-native';
import type { Notifications, PhoneNotification, ScheduledNotification } from '../notifications.ts';
import { createTurns } from '../turns.ts';

const { DAILY, DATE } = Expo.SchedulableTriggerInputTypes;
const channelId = 'notices';

// Without a handler, a notification that comes while the app is open is not shown.
Expo.setNotificationHandler({
  handleNotification: () =>
    Promise.resolve({
      shouldShowBanner: true,
      shouldShowList: true,
      shouldPlaySound: true,
      shouldSetBadge: false,
    }),
});

// Android asks for the permission only once a channel exists.
if (Platform.OS === 'android') {
  void Expo.setNotificationChannelAsync(channelId, {
    name: 'Alertas e lembretes',
    importance: Expo.AndroidImportance.HIGH,
  });
}

function triggerOf({ at, daily }: ScheduledNotification): Expo.NotificationTriggerInput {
  return daily
    ? { type: DAILY, hour: at.getHours(), minute: at.getMinutes(), channelId }
    : { type: DATE, date: at, channelId };
}

async function post(
  { title, body, href }: PhoneNotification,
  trigger: Expo.NotificationTriggerInput,
): Promise<void> {
  await Expo.scheduleNotificationAsync({
    content: { title, body, sound: true, data: { href } },
    trigger,
  });
}

// Two schedules that overlapped would leave each notification twice.
const inTurn = createTurns();

function onOpen(listener: (href: string) => void): () => void {
  function open(response: Expo.NotificationResponse | null): void {
    const href = response?.notification.request.content.data?.href;
    if (typeof href !== 'string') return;
    Expo.clearLastNotificationResponse();
    listener(href);
  }

  open(Expo.getLastNotificationResponse());
  const subscription = Expo.addNotificationResponseReceivedListener(open);
  return () => subscription.remove();
}

export const deviceNotifications: Notifications = {
  getPermission: Expo.getPermissionsAsync,
  requestPermission: Expo.requestPermissionsAsync,
  show: (notification) => post(notification, { channelId }),
  schedule: (notifications) =>
    inTurn(async () => {
      await Expo.cancelAllScheduledNotificationsAsync();
      await Promise.all(notifications.map((each) => post(each, triggerOf(each))));
    }),
  clear: () =>
    inTurn(async () => {
      await Expo.cancelAllScheduledNotificationsAsync();
      await Expo.dismissAllNotificationsAsync();
    }),
  onOpen,
};
