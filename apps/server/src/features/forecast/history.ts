import type { Day } from '@foiquanto/domain/calendar';
import { dayAt } from '@foiquanto/domain/time';
import type { Context } from '../../context.ts';
import { firstDay } from '../transactions/days.ts';
import type { UserRow } from '../users/tables.ts';

/** Typed entries do not move it back, or one backdated entry would make empty months count. */
export function historyStart(ctx: Context, user: UserRow): Day {
  const signedUp = dayAt(user.createdAt, user.timezone);
  return firstDay(ctx, user, { source: 'openFinance', to: signedUp }) ?? signedUp;
}
