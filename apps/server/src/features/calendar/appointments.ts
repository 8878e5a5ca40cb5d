import { randomUUID } from 'node:crypto';
import {
  newAppointmentSchema,
  type Appointment,
  type AppointmentChanges,
  type AppointmentFilter,
  type NewAppointment,
} from '@foiquanto/contracts/calendar';
import type { AppointmentSource } from '@foiquanto/domain/appointments';
import type { Day } from '@foiquanto/domain/calendar';
import { instantAt } from '@foiquanto/domain/time';
import { and, eq, gte, lt, type SQL } from 'drizzle-orm';
import type { Context } from '../../context.ts';
import { found } from '../../refusal.ts';
import { validate } from '../../validate.ts';
import { noteAction } from '../rewards/earn.ts';
import type { UserRow } from '../users/tables.ts';
import { appointments, type AppointmentRow } from './tables.ts';

function presentAppointment({ userId, reminded, ...shown }: AppointmentRow): Appointment {
  return { ...shown, startsAt: shown.startsAt.toISOString() };
}

function columnsOf(input: NewAppointment): Pick<AppointmentRow, 'title' | 'startsAt' | 'note'> {
  const { title, startsAt, note } = validate(newAppointmentSchema, input);
  return { title, startsAt: new Date(startsAt), note: note || null };
}

function appointmentsWhere(ctx: Context, user: UserRow, condition: SQL | undefined): Appointment[] {
  return ctx.db
    .select()
    .from(appointments)
    .where(and(eq(appointments.userId, user.id), condition))
    .orderBy(appointments.startsAt)
    .all()
    .map(presentAppointment);
}

/** Earliest first. */
export function listAppointments(
  ctx: Context,
  user: UserRow,
  { from, to }: AppointmentFilter,
): Appointment[] {
  const at = (day: Day, hour: number): Date => instantAt({ day, hour, minute: 0 }, user.timezone);
  const inPeriod = and(
    from ? gte(appointments.startsAt, at(from, 0)) : undefined,
    to ? lt(appointments.startsAt, at(to, 24)) : undefined,
  );
  return appointmentsWhere(ctx, user, inPeriod);
}

export function findAppointment(ctx: Context, user: UserRow, id: string): Appointment | undefined {
  return appointmentsWhere(ctx, user, eq(appointments.id, id))[0];
}

export function getAppointment(ctx: Context, user: UserRow, id: string): Appointment {
  return found(findAppointment(ctx, user, id), 'Compromisso não encontrado.');
}

export function createAppointment(
  ctx: Context,
  user: UserRow,
  input: NewAppointment,
  source: AppointmentSource = 'app',
): Appointment {
  const row = { ...columnsOf(input), id: randomUUID(), userId: user.id, source };
  return ctx.commit(() => {
    noteAction(ctx, user);
    return presentAppointment(ctx.db.insert(appointments).values(row).returning().get());
  });
}

export function changeAppointment(
  ctx: Context,
  user: UserRow,
  id: string,
  changes: AppointmentChanges,
): Appointment {
  const before = getAppointment(ctx, user, id);
  const columns = columnsOf({ ...before, ...changes });
  const moved = columns.startsAt.toISOString() !== before.startsAt;
  ctx.db
    .update(appointments)
    .set(moved ? { ...columns, reminded: false } : columns)
    .where(eq(appointments.id, id))
    .run();
  return getAppointment(ctx, user, id);
}

export function removeAppointment(ctx: Context, user: UserRow, id: string): void {
  const appointment = getAppointment(ctx, user, id);
  ctx.db.delete(appointments).where(eq(appointments.id, appointment.id)).run();
}
