import type { Dictation } from '@foiquanto/contracts/capture';
import type { Entry } from '@foiquanto/language';
import type { Context } from '../../context.ts';
import { fieldsFromEntry } from '../assistant/form-fields.ts';
import { senderOf } from '../assistant/turn.ts';
import type { UserRow } from '../users/tables.ts';
import { todayOf } from '../users/users.ts';

function warningFor([first, ...others]: Entry[]): string | null {
  if (!first || first.amountCents === null) return 'Não entendi o valor. Digite quanto foi.';
  if (others.length > 0) return 'Ouvi mais de uma transação e preenchi só a primeira.';
  return first.doubt ? 'Não tenho certeza se entendi. Confira o valor, o tipo e a data.' : null;
}

/** Fills the form from what was said, with the reader that chat uses. */
export function readDictation(ctx: Context, user: UserRow, transcript: string): Dictation {
  const entries = ctx.reader.readEntries(transcript, senderOf(ctx, user, todayOf(ctx, user)));
  const fields = entries[0] ? fieldsFromEntry(ctx, user, entries[0]) : {};
  return { transcript, fields, warning: warningFor(entries) };
}
