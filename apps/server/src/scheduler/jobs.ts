import { assistantJobs } from '../features/assistant/jobs.ts';
import { bankJobs } from '../features/bank/jobs.ts';
import { billingJobs } from '../features/billing/jobs.ts';
import { budgetJobs } from '../features/budgets/jobs.ts';
import { calendarJobs } from '../features/calendar/jobs.ts';
import { goalJobs } from '../features/goals/jobs.ts';
import { privacyJobs } from '../features/privacy/jobs.ts';
import { receiptJobs } from '../features/receipts/jobs.ts';
import { rewardJobs } from '../features/rewards/jobs.ts';
import { summaryJobs } from '../features/summary/jobs.ts';
import { whatsAppJobs } from '../features/whatsapp/jobs.ts';
import type { Job } from './job.ts';

export const JOBS: Job[] = [
  ...assistantJobs,
  ...bankJobs,
  ...billingJobs,
  ...budgetJobs,
  ...calendarJobs,
  ...goalJobs,
  ...privacyJobs,
  ...receiptJobs,
  ...rewardJobs,
  ...summaryJobs,
  ...whatsAppJobs,
];
