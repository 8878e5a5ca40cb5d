import { newAccountSchema, type NewAccount } from '@foiquanto/contracts/accounts';
import { isCard } from '@foiquanto/domain/accounts';
import { z } from 'zod';
import { useSchemaForm, type Form } from '../../ui/forms/form.ts';

const valuesSchema = newAccountSchema.required().extend({
  /** The number pad has no minus: a card is taken to owe and an account to hold, unless reversed. */
  reversed: z.boolean(),
});
export type AccountValues = z.infer<typeof valuesSchema>;

export function useAccountForm({
  name = '',
  kind = 'personal',
  type = 'checking',
  openingBalanceCents = 0,
}: Partial<NewAccount> = {}): Form<AccountValues> {
  return useSchemaForm(valuesSchema, {
    name,
    kind,
    type,
    openingBalanceCents: Math.abs(openingBalanceCents),
    reversed: isCard({ type }) ? openingBalanceCents > 0 : openingBalanceCents < 0,
  });
}

export function toNewAccount({ reversed, ...account }: AccountValues): NewAccount {
  const owes = isCard(account) ? !reversed : reversed;
  return { ...account, openingBalanceCents: account.openingBalanceCents * (owes ? -1 : 1) };
}
