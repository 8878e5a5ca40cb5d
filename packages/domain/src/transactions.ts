import { addMonths, type Day } from './calendar.ts';
import type { Purchase } from './installments.ts';

export const TRANSACTION_TYPES = ['expense', 'income', 'transfer'] as const;
export type TransactionType = (typeof TRANSACTION_TYPES)[number];

export const TRANSACTION_SOURCES = [
  'app',
  'whatsappText',
  'whatsappAudio',
  'receipt',
  'openFinance',
] as const;
export type TransactionSource = (typeof TRANSACTION_SOURCES)[number];

/** A whole purchase, income or transfer that is about to be stored. */
export interface Draft {
  type: TransactionType;
  amountCents: number;
  date: Day;
  installments: number;
  description: string;
  accountId: string | null;
  toAccountId: string | null;
  categoryId: string | null;
  receiptKey: string | null;
}

type Ends = Pick<Draft, 'type' | 'accountId' | 'toAccountId'>;

export interface Fault {
  field: keyof Draft;
  message: string;
}

/** The rules that span fields or need today's date, shared by the form and the server. */
export function findFault(draft: Ends & Purchase, today: Day): Fault | null {
  if (draft.date > today && draft.date > addMonths(today, 12)) {
    return { field: 'date', message: 'A data pode ser no máximo daqui a 1 ano.' };
  }
  if (draft.installments > 1 && draft.type !== 'expense') {
    return { field: 'installments', message: 'Só despesas podem ser parceladas.' };
  }
  if (draft.amountCents < draft.installments) {
    return { field: 'installments', message: 'Cada parcela precisa ter ao menos 1 centavo.' };
  }
  if (draft.type === 'transfer' && draft.accountId === draft.toAccountId) {
    return { field: 'toAccountId', message: 'Escolha duas contas diferentes.' };
  }
  return null;
}

/** Only a transfer whose account was deleted `before` may go on without it. */
export function findMissingAccount(draft: Ends, before?: Ends): Fault | null {
  const staysTransfer = draft.type === 'transfer' && before?.type === 'transfer';
  const lostSource = staysTransfer && before.accountId === null;
  const lostDestination = staysTransfer && before.toAccountId === null;
  if (draft.accountId === null && !lostSource) {
    return { field: 'accountId', message: 'Escolha uma conta.' };
  }
  if (draft.type === 'transfer' && draft.toAccountId === null && !lostDestination) {
    return { field: 'toAccountId', message: 'Escolha a conta de destino.' };
  }
  return null;
}
