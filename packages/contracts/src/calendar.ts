import { APPOINTMENT_SOURCES } from '@foiquanto/domain/appointments';
import { LIMITS } from '@foiquanto/domain/limits';
import { z } from 'zod';
import { daySchema, idSchema, instantSchema, monthSchema } from './common.ts';

export const newAppointmentSchema = z.object({
  title: z
    .string('Informe um título.')
    .trim()
    .min(1, 'Informe um título.')
    .max(LIMITS.descriptionCharacters, `Use no máximo ${LIMITS.descriptionCharacters} caracteres.`),
  startsAt: instantSchema.refine((at) => at >= '1900' && at < '9999', 'Data e hora inválidas.'),
  note: z.string().trim().max(500, 'Use no máximo 500 caracteres.').nullish(),
});
export type NewAppointment = z.infer<typeof newAppointmentSchema>;

export const appointmentChangesSchema = newAppointmentSchema.partial();
export type AppointmentChanges = z.infer<typeof appointmentChangesSchema>;

export const appointmentFilterSchema = z.object({ from: daySchema, to: daySchema }).partial();
export type AppointmentFilter = z.infer<typeof appointmentFilterSchema>;

export const appointmentSchema = z.object({
  id: idSchema,
  title: z.string(),
  startsAt: instantSchema,
  note: z.string().nullable(),
  source: z.enum(APPOINTMENT_SOURCES),
});
export type Appointment = z.infer<typeof appointmentSchema>;

export const calendarQuerySchema = z.object({
  month: monthSchema.refine((month) => month >= '1900', 'Mês inválido.'),
});

export const calendarMonthSchema = z.object({
  expenseDays: z.array(daySchema),
  appointments: z.array(appointmentSchema),
});
export type CalendarMonth = z.infer<typeof calendarMonthSchema>;
