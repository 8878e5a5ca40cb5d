import {
  appointmentChangesSchema,
  appointmentFilterSchema,
  calendarQuerySchema,
  newAppointmentSchema,
  type CalendarMonth,
} from '@foiquanto/contracts/calendar';
import { monthPeriod } from '@foiquanto/domain/calendar';
import { Hono } from 'hono';
import type { Context } from '../../context.ts';
import { pageOf } from '../../http/page.ts';
import { recordRoutes } from '../../http/record-routes.ts';
import { readQuery } from '../../http/request.ts';
import type { SignedIn } from '../auth/guard.ts';
import { expenseDays } from '../transactions/days.ts';
import {
  changeAppointment,
  createAppointment,
  getAppointment,
  listAppointments,
  removeAppointment,
} from './appointments.ts';

export function calendarRoutes(ctx: Context): Hono<SignedIn> {
  const appointment = recordRoutes(ctx, {
    newSchema: newAppointmentSchema,
    changesSchema: appointmentChangesSchema,
    create: createAppointment,
    get: getAppointment,
    change: changeAppointment,
    remove: removeAppointment,
  });
  return new Hono<SignedIn>()
    .get('/calendar', (c) => {
      const period = monthPeriod(readQuery(c.req, calendarQuerySchema).month);
      return c.json({
        expenseDays: expenseDays(ctx, c.var.user, period),
        appointments: listAppointments(ctx, c.var.user, period),
      } satisfies CalendarMonth);
    })
    .get('/appointments', (c) => {
      const filter = readQuery(c.req, appointmentFilterSchema);
      return c.json(pageOf(c.req, listAppointments(ctx, c.var.user, filter)));
    })
    .route('/appointments', appointment);
}
