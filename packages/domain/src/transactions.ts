import { addMonths, type Day } from './calendar.ts';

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

interface Draft {
  type: TransactionType;
  amountCents: number;
  date: Day;
  installments: number;
  accountId: string | null;
  toAccountId: string | null;
}

export interface Fault {
  field: keyof Draft;
  message: string;
}

/** The rules that span fields or need today's date, shared by the form and the server. */
export function findFault(draft: Draft, today: Day): Fault | null {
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
