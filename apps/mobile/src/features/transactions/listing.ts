import type { Transaction } from '@foiquanto/contracts/transactions';
import type { Day } from '@foiquanto/domain/calendar';
import { splitPurchase } from '@foiquanto/domain/installments';
import { sumCents } from '@foiquanto/domain/money';
import type { QueuedEntry } from '../offline/queue.ts';

type ServerOnly = 'externalId' | 'aiConfidence' | 'createdAt' | 'deletedAt';

/** A saved transaction, or an entry that is still on the phone. */
export interface Listed extends Omit<Transaction, ServerOnly> {
  queued?: QueuedEntry;
}

export interface DaySection {
  key: Day;
  data: Listed[];
  /** Null while the day may go on in a page that has not been fetched. */
  netCents: number | null;
}

const SIGNS = { income: 1, expense: -1, transfer: 0 };

/** An instalment purchase shows as its first row. */
export function listedEntry(entry: QueuedEntry): Listed {
  const { id, draft } = entry;
  const [first = draft] = splitPurchase(draft);
  const whole = {
    count: draft.installments,
    totalCents: draft.amountCents,
    purchaseDate: draft.date,
  };
  return {
    ...draft,
    id,
    purchaseId: id,
    amountCents: first.amountCents,
    installment: whole.count > 1 ? { number: 1, ...whole } : null,
    source: 'app',
    queued: entry,
  };
}

/** Queued entries show under any filter, so that none waits out of sight. */
export function withQueued(saved: Transaction[], entries: QueuedEntry[]): Listed[] {
  const queuedIds = new Set(entries.map((entry) => entry.id));
  const queued = entries.filter((entry) => entry.intent !== 'withdraw').map(listedEntry);
  return [...queued.reverse(), ...saved.filter((row) => !queuedIds.has(row.purchaseId))];
}

/** Like every other total, it counts only what the server has. */
function netOf(rows: Listed[]): number {
  const saved = rows.filter((row) => !row.queued);
  return sumCents(saved.map((row) => SIGNS[row.type] * row.amountCents));
}

/** Newest first. `unfinishedDay` is where the fetched pages end, if more follow. */
export function groupByDay(rows: Listed[], unfinishedDay?: Day): DaySection[] {
  const days = new Map<Day, Listed[]>();
  for (const row of rows) {
    const data = days.get(row.date) ?? [];
    data.push(row);
    days.set(row.date, data);
  }
  return [...days]
    .map(([key, data]) => ({ key, data, netCents: key === unfinishedDay ? null : netOf(data) }))
    .sort((a, b) => (a.key < b.key ? 1 : -1));
}
