import { setImmediate as letOthersRun } from 'node:timers/promises';
import { weekOf, type Day } from '@foiquanto/domain/calendar';
import { wallTimeAt } from '@foiquanto/domain/time';
import { and, eq, gte, lt, notExists, sql, type SQL } from 'drizzle-orm';
import type { SQLiteColumn } from 'drizzle-orm/sqlite-core';
import type { Context } from '../context.ts';
import type { Database } from '../database/open.ts';
import { prepared } from '../database/prepared.ts';
import { users, type UserRow } from '../features/users/tables.ts';
import { getUser } from '../features/users/users.ts';
import type { Job } from './job.ts';
import { inSlices } from './slices.ts';
import { userJobRuns } from './tables.ts';

export const NIGHTLY_HOUR = 21;

interface UserJob {
  name: string;
  /** On the user's own calendar, where a week starts on Monday. */
  every: 'day' | 'week';
  /** It is due from this hour of the user's clock: a fixed one, or a column of `users`. */
  hour: number | SQLiteColumn;
  run: (ctx: Context, user: UserRow) => void;
}

/** The present moment in one time zone. */
interface Round {
  timezone: string;
  hour: number;
  /** Today, or for a weekly job this week's Monday. */
  day: Day;
}

function roundIn(ctx: Context, job: UserJob, timezone: string): Round {
  const { day, hour } = wallTimeAt(ctx.clock.now(), timezone);
  return { timezone, hour, day: job.every === 'week' ? weekOf(day).from : day };
}

/** Its placeholders are the fields of a `Round`. */
function isDueInRound(db: Database, job: UserJob): SQL | undefined {
  const runOfRound = db
    .select()
    .from(userJobRuns)
    .where(
      and(
        eq(userJobRuns.userId, users.id),
        eq(userJobRuns.job, job.name),
        gte(userJobRuns.ranOn, sql.placeholder('day')),
      ),
    );
  return and(
    eq(users.timezone, sql.placeholder('timezone')),
    sql`${job.hour} <= ${sql.placeholder('hour')}`,
    notExists(runOfRound),
  );
}

const noteRun = prepared((db) =>
  db
    .insert(userJobRuns)
    .values({
      userId: sql.placeholder('userId'),
      job: sql.placeholder('job'),
      ranOn: sql.placeholder('day'),
    })
    .onConflictDoUpdate({
      target: [userJobRuns.userId, userJobRuns.job],
      set: { ranOn: sql`excluded.ran_on` },
      setWhere: lt(userJobRuns.ranOn, sql`excluded.ran_on`),
    }),
);

/** The run is noted in the same commit as its work, which is what makes it happen only once. */
function runOnce(ctx: Context, job: UserJob, { day }: Round, userId: string): void {
  const { changes } = noteRun(ctx.db).run({ userId, job: job.name, day });
  if (changes > 0) job.run(ctx, getUser(ctx, userId));
}

/** Only the present day or week is ever due, so downtime is caught up with one run and no flood. */
export function forEachUser(job: UserJob): Job {
  const usersDue = prepared((db) =>
    db.select({ id: users.id }).from(users).where(isDueInRound(db, job)),
  );

  async function run(ctx: Context, signal: AbortSignal): Promise<void> {
    const zones = ctx.db.selectDistinct({ timezone: users.timezone }).from(users).all();
    for (const { timezone } of zones) {
      await letOthersRun();
      const round = roundIn(ctx, job, timezone);
      const due = usersDue(ctx.db).all({ ...round });
      await inSlices(ctx, signal, due, ({ id }) => runOnce(ctx, job, round, id));
    }
  }
  return { name: job.name, everyMs: 0, run };
}
