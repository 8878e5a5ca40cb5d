import type { NewTransaction } from '@foiquanto/contracts/transactions';
import { LIMITS } from '@foiquanto/domain/limits';
import type { Entry } from '@foiquanto/language';
import type { Context } from '../../../context.ts';
import type { UserRow } from '../../users/tables.ts';
import { categoryOfEntry } from '../learning.ts';

type Fields = Omit<NewTransaction, 'amountCents' | 'accountId'>;

/** All that an entry settles by itself, which leaves out its amount and accounts. */
export function fieldsOf(ctx: Context, user: UserRow, entry: Entry): Fields {
  return {
    type: entry.type,
    date: entry.date,
    installments: entry.installments,
    description: entry.description.slice(0, LIMITS.descriptionCharacters),
    categoryId: categoryOfEntry(ctx, user, entry),
  };
}
