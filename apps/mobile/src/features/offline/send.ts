import { transactionSchema } from '@foiquanto/contracts/transactions';
import { ApiError } from '../../services/api-error.ts';
import type { Api } from '../../services/api.ts';
import type { QueuedEntry } from './queue.ts';

/** An ended session, a timeout and too many requests say nothing against the entry itself. */
const WORTH_RETRYING = [401, 408, 429];

function isRefusal(error: unknown): error is ApiError {
  if (!(error instanceof ApiError) || error.status === undefined) return false;
  return error.status >= 400 && error.status < 500 && !WORTH_RETRYING.includes(error.status);
}

async function carryOut(api: Api, { id, draft, intent }: QueuedEntry): Promise<void> {
  if (intent === 'withdraw') {
    await api.delete(`/transactions/${id}`);
    return;
  }
  const saved = await api.post('/transactions', { ...draft, id }, transactionSchema);
  if (intent === 'amend' && saved.deletedAt === null) {
    await api.patch(`/transactions/${id}`, draft, transactionSchema);
  }
}

/** Gives the server's reason if it refuses the entry, and throws if it should be sent again. */
export async function sendEntry(api: Api, entry: QueuedEntry): Promise<string | null> {
  try {
    await carryOut(api, entry);
    return null;
  } catch (error) {
    if (!isRefusal(error)) throw error;
    const neverArrived = entry.intent === 'withdraw' && error.code === 'notFound';
    return neverArrived ? null : error.message;
  }
}
