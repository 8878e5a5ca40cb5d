import type { Context } from '../../context.ts';
import type { UserRow } from '../users/tables.ts';
import { NOTICE_VERSION } from './notice.ts';
import { consents } from './tables.ts';

type Consent = Pick<typeof consents.$inferInsert, 'purpose' | 'subject' | 'given'>;

export function recordConsent(ctx: Context, user: Pick<UserRow, 'id'>, consent: Consent): void {
  const createdAt = ctx.clock.now();
  ctx.db
    .insert(consents)
    .values({ ...consent, userId: user.id, noticeVersion: NOTICE_VERSION, createdAt })
    .run();
}
