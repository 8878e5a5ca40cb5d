import { router } from 'expo-router';
import { useEffect } from 'react';
import { usePermission } from '../../services/permission.ts';
import { useServices } from '../../services/services.ts';
import { useSocketEvent, useToday, useUser } from '../../services/signed-in.ts';
import { toast } from '../../ui/toast.tsx';
import { useComingAppointments } from '../calendar/queries.ts';
import { useSessionStore } from '../session/session.ts';
import { reminderNotifications, summaryNotification } from './plan.ts';

function useSchedule(granted: boolean): void {
  const { notifications, clock } = useServices();
  const { summaryEnabled, summaryHour, timezone } = useUser();
  const today = useToday();
  const appointments = useComingAppointments().data;

  useEffect(() => {
    if (!granted || !appointments) return;
    const planned = reminderNotifications(appointments, timezone, clock.now());
    if (summaryEnabled) planned.push(summaryNotification(summaryHour, timezone, today));
    notifications.schedule(planned).catch(() => toast('Não deu para agendar os lembretes.'));
  }, [notifications, clock, granted, appointments, summaryEnabled, summaryHour, timezone, today]);
}

function useClearingAtSignOut(): void {
  const { notifications } = useServices();
  const sessions = useSessionStore();
  const { id } = useUser();

  useEffect(() => {
    // Closing the app unmounts this too, and then the reminders must stay.
    return () => {
      if (sessions.getState().session?.user.id !== id) void notifications.clear();
    };
  }, [notifications, sessions, id]);
}

/** Keeps the phone's notifications in step with the signed-in user's alerts and plans. */
export function useNotifications(): void {
  const { notifications } = useServices();
  const { alertsEnabled } = useUser();
  const granted = usePermission('notifications').data?.granted ?? false;

  useSchedule(granted);
  useClearingAtSignOut();
  useEffect(() => notifications.onOpen((href) => router.navigate(href)), [notifications]);
  useSocketEvent('alert:new', ({ title, detail }) => {
    if (granted && alertsEnabled) void notifications.show({ title, body: detail, href: '/alerts' });
  });
}
