import { formatMoney } from '@foiquanto/domain/money';
import { capitalize } from '@foiquanto/domain/text';
import type { Entry } from '@foiquanto/language';
import type { Context } from '../../../context.ts';
import type { UserRow } from '../../users/tables.ts';
import { place, usableAccounts, type End } from '../recording/placement.ts';
import type { Reported } from '../recording/save.ts';
import type { Outcome, Turn } from '../turn.ts';
import { choiceOf } from '../wording.ts';
import { ask, type Gap } from './question.ts';

function gapAt(reported: Reported, end: 'from' | 'to', { candidates, missing }: End): Gap | null {
  if (candidates.length > 1) {
    const options = candidates.map(({ id, name }) => ({ id, name }));
    return { reported, about: 'account', end, options };
  }
  if (candidates.length === 0 && missing) {
    return { reported, about: 'newAccount', name: missing.name };
  }
  return null;
}

/** The one thing most worth asking. Whatever else is open then takes its likeliest value. */
export function gapIn(ctx: Context, user: UserRow, reported: Reported): Gap | null {
  const { amountCents, doubt, transfer } = reported.entry;
  if (amountCents === null && doubt?.about !== 'amount') {
    return { reported, about: 'amount', optionsCents: [] };
  }
  if (doubt) return { reported, ...doubt };
  if (!transfer) return null;

  const { from, to } = place(reported.entry, usableAccounts(ctx, user));
  return to && (gapAt(reported, 'to', to) ?? gapAt(reported, 'from', from));
}

/** "Luz: foi quanto?" */
function concerning({ description }: Entry, question: string): string {
  return description ? `${description}: ${question}` : capitalize(question);
}

function whichAccount({ transfer }: Entry, end: 'from' | 'to'): string {
  if (transfer?.kind === 'cardBill') return 'A fatura é de qual cartão';
  return end === 'to' ? 'Foi para qual conta' : 'Saiu de qual conta';
}

export function askAbout(turn: Turn, gap: Gap): Outcome {
  const { entry } = gap.reported;
  const amount = formatMoney(entry.amountCents ?? 0);

  switch (gap.about) {
    case 'amount': {
      const options = gap.optionsCents.map(formatMoney);
      return ask(turn, gap, concerning(entry, `foi ${choiceOf(options) || 'quanto'}?`), options);
    }
    case 'direction':
      return ask(turn, gap, `Esses ${amount} você pagou ou recebeu?`, ['Paguei', 'Recebi']);
    case 'date':
      return ask(turn, gap, concerning(entry, 'foi em que dia?'), ['Hoje', 'Ontem']);
    case 'whetherPaid': {
      const verb = entry.type === 'income' ? 'recebeu' : 'pagou';
      return ask(turn, gap, concerning(entry, `você já ${verb} esses ${amount}?`), ['Sim, anota']);
    }
    case 'account': {
      const names = gap.options.map(({ name }) => name);
      return ask(turn, gap, `${whichAccount(entry, gap.end)}: ${choiceOf(names)}?`, names);
    }
    case 'newAccount': {
      const text = `Você ainda não tem a conta ${gap.name}. Crio uma para anotar esses ${amount}?`;
      return ask(turn, gap, text, ['Pode criar']);
    }
  }
}
