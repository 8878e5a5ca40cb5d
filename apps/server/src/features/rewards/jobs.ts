import type { Job } from '../../scheduler/job.ts';
import { forEachUser } from '../../scheduler/user-job.ts';
import { renewChallenge } from './challenges.ts';

export const rewardJobs: Job[] = [
  forEachUser({ name: 'renew-challenge', every: 'week', hour: 0, run: renewChallenge }),
];
