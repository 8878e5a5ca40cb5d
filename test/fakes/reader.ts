import type { Entry } from '@foiquanto/language';
import { ownReader } from '@foiquanto/server/adapters/own-reader';
import type { MessageReader } from '@foiquanto/server/features/assistant/reader';

const PLAIN_EXPENSE: Omit<Entry, 'date'> = {
  type: 'expense',
  amountCents: 5000,
  description: 'Almoço',
  categoryKey: 'food',
  ownCategoryId: null,
  installments: 1,
  method: null,
  accountIds: [],
  transfer: null,
  confidence: 1,
  doubt: null,
};

/** Reads each scripted text as the entries given for it, or fails on it; the rest as usual. */
export function createFakeReader(script: Record<string, Partial<Entry>[] | Error>): MessageReader {
  const readings = new Map(Object.entries(script));
  return {
    ...ownReader,
    readEntries(text, sender) {
      const reading = readings.get(text);
      if (reading instanceof Error) throw reading;
      const scripted = reading?.map((entry) => ({
        ...PLAIN_EXPENSE,
        date: sender.today,
        ...entry,
      }));
      return scripted ?? ownReader.readEntries(text, sender);
    },
  };
}
