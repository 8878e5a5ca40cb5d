import { randomUUID } from 'node:crypto';
import type { Complaint, Correction, Doubt, Named } from '@foiquanto/language';
import { answerButton } from '../buttons.ts';
import type { Reported } from '../recording/save.ts';
import type { Outcome, Turn } from '../turn.ts';

/** What keeps an entry from being saved. */
export type Gap = { reported: Reported } & (
  | Doubt
  | { about: 'account'; end: 'from' | 'to'; options: Named[] }
  | { about: 'newAccount'; name: string }
);

export type Question =
  | Gap
  | { about: 'record'; correction: Correction; transactionIds: string[] }
  | { about: 'change'; complaint: Complaint }
  | { about: 'appointment'; title: string };

export type OpenQuestion = Question & {
  id: string;
  /** The message whose reply asked it. */
  messageId: string;
  quickReplies: string[];
};

const MAX_CHOICES = 3;
const NEVER_MIND = 'Deixa pra lá';

export function isAboutCorrection({ about }: Question): boolean {
  return about === 'record' || about === 'change';
}

export function ask(turn: Turn, question: Question, text: string, choices: string[] = []): Outcome {
  const id = randomUUID();
  const quickReplies = [...[...new Set(choices)].slice(0, MAX_CHOICES), NEVER_MIND];
  return {
    text,
    buttons: quickReplies.map((title, choice) => answerButton(id, choice, title)),
    awaitsDetail: !isAboutCorrection(question),
    question: { ...question, id, messageId: turn.message.id, quickReplies },
  };
}
