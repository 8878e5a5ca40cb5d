import type { Appointment } from '@foiquanto/contracts/calendar';
import { whenLabel } from '@foiquanto/domain/appointments';
import { addDays, type Period } from '@foiquanto/domain/calendar';
import { instantAt, MINUTE_MS, wallTimeAt } from '@foiquanto/domain/time';
import type { AppointmentRequest, Correction } from '@foiquanto/language';
import type { Context } from '../../../context.ts';
import { emit } from '../../../realtime.ts';
import { Refusal } from '../../../refusal.ts';
import {
  changeAppointment,
  createAppointment,
  listAppointments,
} from '../../calendar/appointments.ts';
import { ask } from '../follow-up/question.ts';
import type { Reply } from '../message.ts';
import { showsCards, type Outcome, type Turn } from '../turn.ts';
import { bullets, inPeriod, sentences } from '../wording.ts';

const USUAL_HOUR = 9;
const DAYS_AHEAD = 7;
const MAX_LISTED = 15;

const ONLY_ONCE = 'Vale só para essa vez, pois não repito compromissos.';

function describe({ user, today }: Turn, { title, startsAt }: Appointment): string {
  return `${title}, ${whenLabel(startsAt, user.timezone, today)}`;
}

function confirm(ctx: Context, turn: Turn, opening: string, appointment: Appointment): Reply {
  emit(ctx, turn.user.id, 'data:changed');
  const text = showsCards(turn) ? `${opening}!` : `${opening}: ${describe(turn, appointment)}.`;
  return { text, appointmentId: appointment.id };
}

/** Whichever of day and time was left out is filled in so that the appointment is still ahead. */
function startOf(
  { user, message, today }: Turn,
  { date, time, inMinutes }: AppointmentRequest,
): Date {
  if (inMinutes) return new Date(message.sentAt.getTime() + inMinutes * MINUTE_MS);
  const day = date ?? today;
  if (time === null) {
    const nextHour = wallTimeAt(message.sentAt, user.timezone).hour + 1;
    const hour = day === today ? Math.max(USUAL_HOUR, nextHour) : USUAL_HOUR;
    return instantAt({ day, hour, minute: 0 }, user.timezone);
  }
  const start = instantAt({ day, ...time }, user.timezone);
  if (date !== null || start > message.sentAt) return start;
  return instantAt({ day: addDays(today, 1), ...time }, user.timezone);
}

function requireAhead({ message }: Turn, start: Date): string {
  if (start < message.sentAt) throw new Refusal('invalid', 'Esse horário já passou.');
  return start.toISOString();
}

export function scheduleAppointment(
  ctx: Context,
  turn: Turn,
  request: AppointmentRequest,
): Outcome {
  const { title, date, time, inMinutes, repeats } = request;
  if (date === null && time === null && !inMinutes) {
    return ask(turn, { about: 'appointment', title }, `${title}: para quando?`, ['Hoje', 'Amanhã']);
  }
  const startsAt = requireAhead(turn, startOf(turn, request));
  const appointment = createAppointment(ctx, turn.user, { title, startsAt }, turn.message.channel);
  const reply = confirm(ctx, turn, 'Marcado', appointment);
  return repeats ? { ...reply, text: sentences(reply.text, ONLY_ONCE) } : reply;
}

/** Null when the correction gives no other day, time or title. */
export function moveAppointment(
  ctx: Context,
  turn: Turn,
  appointment: Appointment,
  { details, description }: Correction,
): Reply | null {
  const { comingDate, time } = details;
  if (comingDate === null && time === null && description === null) return null;
  const { timezone } = turn.user;
  const before = wallTimeAt(new Date(appointment.startsAt), timezone);
  const start = instantAt({ ...before, ...time, day: comingDate ?? before.day }, timezone);
  const changes = { title: description ?? appointment.title, startsAt: requireAhead(turn, start) };
  return confirm(
    ctx,
    turn,
    'Remarcado',
    changeAppointment(ctx, turn.user, appointment.id, changes),
  );
}

export function answerAgenda(ctx: Context, turn: Turn, asked: Period | null): Reply {
  const { user, today } = turn;
  const period = asked ?? { from: today, to: addDays(today, DAYS_AHEAD) };
  const when = asked ? inPeriod(asked, today) : `nos próximos ${DAYS_AHEAD} dias`;
  const appointments = listAppointments(ctx, user, period);
  if (appointments.length === 0) return { text: `Nada marcado ${when}.` };

  const lines = appointments.slice(0, MAX_LISTED).map((one) => describe(turn, one));
  const unlisted = appointments.length - lines.length;
  if (unlisted > 0) lines.push(`Mais ${unlisted} na Agenda do app`);
  return { text: bullets('Na sua agenda:', lines) };
}
