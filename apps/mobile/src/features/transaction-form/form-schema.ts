import type { Category } from '@foiquanto/contracts/categories';
import { draftSchema } from '@foiquanto/contracts/transactions';
import type { Day } from '@foiquanto/domain/calendar';
import { FALLBACK_CATEGORY, SYSTEM_CATEGORIES } from '@foiquanto/domain/categories';
import { asTransfer, inCategory } from '@foiquanto/domain/drafts';
import { findFault, findMissingAccount, type Draft } from '@foiquanto/domain/transactions';
import type { z } from 'zod';

interface Circumstances {
  today: Day;
  categories: Category[];
  /** What the form began with. */
  before: Draft;
}

/** The form keeps what was typed under another type, in case the user goes back to it. */
function withoutHiddenFields(draft: Draft, categories: Category[]): Draft {
  const { type, categoryId } = draft;
  const shown = type === 'expense' ? draft : { ...draft, installments: 1 };
  if (type === 'transfer') return asTransfer(shown);

  const chosen = categories.find((category) => category.id === categoryId);
  if (chosen?.type === type) return inCategory(shown, chosen);
  // A category that this phone has yet to fetch is for the server to judge.
  if (categoryId !== null && !chosen) return shown;

  const fallback = FALLBACK_CATEGORY[type];
  return inCategory(shown, { id: fallback, ...SYSTEM_CATEGORIES[fallback] });
}

/** The server's own rules, so that an entry made offline is not refused later. */
export function formSchema({ today, categories, before }: Circumstances): z.ZodType<Draft, Draft> {
  return draftSchema
    .transform((draft) => withoutHiddenFields(draft, categories))
    .superRefine((draft, context) => {
      const fault = findMissingAccount(draft, before) ?? findFault(draft, today);
      if (fault) context.addIssue({ code: 'custom', path: [fault.field], message: fault.message });
    });
}
