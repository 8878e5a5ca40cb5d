import { describeLock } from '@foiquanto/domain/accounts';
import { LIMITS } from '@foiquanto/domain/limits';
import type { TransactionSource } from '@foiquanto/domain/transactions';
import type { Entry } from '@foiquanto/language';
import type { Context } from '../../../context.ts';
import { Refusal } from '../../../refusal.ts';
import type { Recorded } from '../../transactions/record.ts';
import { askAbout, gapIn } from '../follow-up/ask.ts';
import { withDetails } from '../follow-up/complete.ts';
import type { Gap } from '../follow-up/question.ts';
import type { IncomingMessage, ReceiptContent } from '../message.ts';
import type { Outcome, Turn } from '../turn.ts';
import { listOf, nameEntry, paragraphs } from '../wording.ts';
import { confirmSaved } from './confirmation.ts';
import { saveEntry, type Reported } from './save.ts';

function sourceOf({ channel, content }: IncomingMessage): TransactionSource {
  if (channel === 'app') return 'app';
  return content.kind === 'transcript' ? 'whatsappAudio' : 'whatsappText';
}

function noteSkipped(skipped: Gap[]): string {
  if (skipped.length === 0) return '';
  const names = listOf(skipped.map((gap) => nameEntry(gap.reported.entry)));
  return `Fiquei em dúvida e não anotei ${names}. Mande de novo, um por vez.`;
}

/** Why a record did not go to the account that was named. */
function noteLocked({ sender }: Turn, all: Reported[]): string {
  const ids = all.flatMap(({ entry }) => entry.accountIds);
  const named = sender.accounts.filter(({ id }) => ids.includes(id));
  const [first] = named;
  return first && named.every(({ locked }) => locked) ? describeLock(first) : '';
}

/** Saves what is clear, and asks about the first entry that is not. */
function record(ctx: Context, turn: Turn, all: Reported[]): Outcome {
  const saved: Recorded[] = [];
  const gaps: Gap[] = [];
  for (const reported of all) {
    const gap = gapIn(ctx, turn.user, reported);
    if (gap) gaps.push(gap);
    else saved.push(saveEntry(ctx, turn.user, reported));
  }

  const [gap, ...skipped] = gaps;
  const confirmation = saved.length > 0 ? confirmSaved(ctx, turn, saved) : { text: '' };
  const asked = gap ? askAbout(turn, gap) : { text: '' };
  const notes = [noteLocked(turn, all), noteSkipped(skipped)];
  const text = paragraphs(confirmation.text, ...notes, asked.text);
  return { ...confirmation, ...asked, text };
}

export function recordEntries(ctx: Context, turn: Turn, entries: Entry[]): Outcome {
  if (entries.length > LIMITS.recordsPerMessage) {
    throw new Refusal('tooLarge', `Cabem até ${LIMITS.recordsPerMessage} registros por mensagem.`);
  }
  const source = sourceOf(turn.message);
  const reported = entries.map((entry) => ({ entry, source }));
  return record(ctx, turn, reported);
}

/** A photo's caption outranks what was read from it: "ontem, no crédito". */
function withCaption(ctx: Context, turn: Turn, entry: Entry): Entry {
  const answer = ctx.reader.readAnswer(turn.text, turn.sender);
  if (!answer || answer.isUnpaid) return entry;
  // A number in a caption may be anything, so it never stands for the total.
  return withDetails(ctx, entry, { ...answer.details, amountCents: null });
}

export function recordReceipt(ctx: Context, turn: Turn, receipt: ReceiptContent): Outcome {
  const entry = withCaption(ctx, turn, receipt.entry);
  return record(ctx, turn, [{ entry, source: 'receipt', receiptKey: receipt.receiptKey }]);
}
