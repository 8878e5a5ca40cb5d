import { REMINDER_LEAD_MS, whenLabel } from '@foiquanto/domain/appointments';
import { and, between, eq, type SQL } from 'drizzle-orm';
import type { Context } from '../../context.ts';
import type { Job } from '../../scheduler/job.ts';
import { inSlices } from '../../scheduler/slices.ts';
import { getUser, todayOf } from '../users/users.ts';
import { sendNotice } from '../whatsapp/notices.ts';
import { appointments } from './tables.ts';

/** One that began while the server was down is past reminding of. */
function needsReminder(ctx: Context): SQL | undefined {
  const now = ctx.clock.now();
  const soon = new Date(now.getTime() + REMINDER_LEAD_MS);
  return and(eq(appointments.reminded, false), between(appointments.startsAt, now, soon));
}

function remind(ctx: Context, id: string): void {
  // It may have been moved or removed while it waited its turn.
  const [appointment] = ctx.db
    .update(appointments)
    .set({ reminded: true })
    .where(and(eq(appointments.id, id), needsReminder(ctx)))
    .returning()
    .all();
  if (!appointment) return;

  const user = getUser(ctx, appointment.userId);
  const when = whenLabel(appointment.startsAt.toISOString(), user.timezone, todayOf(ctx, user));
  sendNotice(ctx, user, { kind: 'alert', text: `Lembrete: ${appointment.title}, ${when}.` });
}

async function sendReminders(ctx: Context, signal: AbortSignal): Promise<void> {
  const due = ctx.db.select().from(appointments).where(needsReminder(ctx)).all();
  await inSlices(ctx, signal, due, ({ id }) => remind(ctx, id));
}

export const calendarJobs: Job[] = [{ name: 'send-reminders', everyMs: 0, run: sendReminders }];
