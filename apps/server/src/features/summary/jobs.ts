import { dayAt } from '@foiquanto/domain/time';
import type { Context } from '../../context.ts';
import type { Job } from '../../scheduler/job.ts';
import { forEachUser } from '../../scheduler/user-job.ts';
import { users, type UserRow } from '../users/tables.ts';
import { todayOf } from '../users/users.ts';
import { sendNotice } from '../whatsapp/notices.ts';
import { describeSummary, summaryOf } from './summary.ts';

function sendSummary(ctx: Context, user: UserRow): void {
  const signedUpToday = dayAt(user.createdAt, user.timezone) === todayOf(ctx, user);
  if (!user.summaryEnabled || signedUpToday) return;
  sendNotice(ctx, user, { kind: 'summary', text: describeSummary(summaryOf(ctx, user)) });
}

export const summaryJobs: Job[] = [
  forEachUser({ name: 'send-summary', every: 'day', hour: users.summaryHour, run: sendSummary }),
];
