import { addDays, partsOf, weekdayOf } from '@foiquanto/domain/calendar';
import { HOUR_MS, wallTimeAt } from '@foiquanto/domain/time';
import { acceptNotices } from '@foiquanto/test/support/notices';
import { startTestServer } from '@foiquanto/test/support/server';
import { expect, test } from 'vitest';
import { listAlerts } from '../features/alerts/alerts.ts';
import { budgetJobs } from '../features/budgets/jobs.ts';
import { goalJobs } from '../features/goals/jobs.ts';
import { listChallenges } from '../features/rewards/challenges.ts';
import { rewardJobs } from '../features/rewards/jobs.ts';
import { summaryJobs } from '../features/summary/jobs.ts';
import { recordTransaction } from '../features/transactions/record.ts';
import { getUser } from '../features/users/users.ts';
import { runDueJobs } from './scheduler.ts';

const ZONES = ['America/Sao_Paulo', 'America/Manaus', 'America/Rio_Branco'];
const DAYS = Array.from({ length: 100 }, (_, index) => addDays('2027-01-01', index));
/** From 21h in São Paulo to midnight in Rio Branco, which takes in every job's hour in each zone. */
const HOURS_A_NIGHT = 6;
const JOBS = [...budgetJobs, ...goalJobs, ...rewardJobs, ...summaryJobs];

/** Spends R$ 50 a day against a limit of R$ 1.000, and has a goal for 31 March that is out of reach. */
async function addSpender(server, timezone, index) {
  const user = server.addUser({ timezone });
  const summaries = await acceptNotices(server, user, `+553198888000${index}`);
  await user.patch('/me', { summaryHour: 22, alertsEnabled: false });
  await user.post('/budgets', { categoryId: 'food', limitCents: 100000 });
  await user.post('/goals', { name: 'Viagem', targetCents: 500000, deadline: '2027-03-31' });
  const row = getUser(server.ctx, user.id);
  const diary = new Map();

  function spend(date) {
    const lunch = { type: 'expense', accountId: user.accountId, categoryId: 'food', date };
    recordTransaction(server.ctx, row, { ...lunch, amountCents: 5000 }, { source: 'app' });
  }

  async function noteWhatIsNew() {
    const { day, hour } = wallTimeAt(server.clock.now(), timezone);
    const note = (id, line) => diary.has(id) || diary.set(id, `${day} ${line}`);
    for (const index of (await summaries()).keys()) note(index, `summary at ${hour}h`);
    for (const { id } of listChallenges(server.ctx, row)) note(id, `challenge at ${hour}h`);
    for (const { id, kind } of listAlerts(server.ctx, row)) {
      note(id, kind === 'budget' ? 'budget' : `${kind} at ${hour}h`);
    }
  }
  return { diary, spend, noteWhatIsNew };
}

function expectedOn(day) {
  const { dayOfMonth } = partsOf(day);
  const lines = [
    weekdayOf(day) === 1 && 'challenge at 0h',
    [16, 20].includes(dayOfMonth) && 'budget',
    day === '2027-03-01' && 'goal at 21h',
    [1, 8, 15].includes(dayOfMonth) && 'predictive at 21h',
    day !== DAYS[0] && 'summary at 22h',
  ];
  return lines.filter(Boolean).map((line) => `${day} ${line}`);
}

test('over 100 days with restarts, each summary, challenge and alert comes once and on time', async () => {
  const server = await startTestServer({ now: `${DAYS[0]}T06:00:00-03:00` });
  const spenders = await Promise.all(ZONES.map((zone, index) => addSpender(server, zone, index)));
  let rounds = 0;

  for (const day of DAYS) {
    server.clock.set(`${day}T21:00:00-03:00`);
    for (const spender of spenders) spender.spend(day);
    for (let hour = 0; hour < HOURS_A_NIGHT; hour++) {
      await runDueJobs(server.ctx, JOBS);
      for (const spender of spenders) await spender.noteWhatIsNew();
      if (++rounds % 31 === 0) await server.restart();
      server.clock.advance(HOUR_MS);
    }
  }

  for (const { diary } of spenders) expect([...diary.values()]).toEqual(DAYS.flatMap(expectedOn));
}, 120_000);
