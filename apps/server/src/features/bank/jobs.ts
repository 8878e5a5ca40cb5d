import { MINUTE_MS } from '@foiquanto/domain/time';
import type { Job } from '../../scheduler/job.ts';
import { syncDueConnections } from './sync.ts';

export const bankJobs: Job[] = [{ name: 'bank-sync', everyMs: MINUTE_MS, run: syncDueConnections }];
