import { DAY_MS, HOUR_MS } from '@foiquanto/domain/time';
import { purgeBackups } from '../../database/backups.ts';
import type { Job } from '../../scheduler/job.ts';
import { purgeExpiredLinks } from '../auth/links.ts';
import { purgeAccessRecords } from './access-records.ts';

export const privacyJobs: Job[] = [
  { name: 'purge-access-records', everyMs: DAY_MS, run: purgeAccessRecords },
  { name: 'purge-sign-in-links', everyMs: DAY_MS, run: purgeExpiredLinks },
  {
    name: 'purge-backups',
    everyMs: HOUR_MS,
    run: (ctx) => purgeBackups(ctx.config, ctx.clock.now()),
  },
];
