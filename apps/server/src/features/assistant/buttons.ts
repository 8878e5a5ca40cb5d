import { SYSTEM_CATEGORIES, type CategoryKey } from '@foiquanto/domain/categories';
import type { Button, IncomingMessage } from './message.ts';

export type Tap =
  | { action: 'undo'; messageId: string }
  | { action: 'category'; transactionId: string; categoryId: string }
  | { action: 'answer'; questionId: string; choice: number };

export function undoButton(message: IncomingMessage, title: string): Button {
  return { id: `undo ${message.id}`, title };
}

export function categoryButton(transactionId: string, key: CategoryKey): Button {
  return { id: `category ${transactionId} ${key}`, title: SYSTEM_CATEGORIES[key].name };
}

export function answerButton(questionId: string, choice: number, title: string): Button {
  return { id: `answer ${questionId} ${choice}`, title };
}

/** A button's id comes back from outside, so whatever it names is looked up as the sender's. */
export function readTap(buttonId: string): Tap | null {
  const [action, target = '', value = ''] = buttonId.split(' ');
  if (action === 'undo') return { action, messageId: target };
  if (action === 'category') return { action, transactionId: target, categoryId: value };
  if (action === 'answer') return { action, questionId: target, choice: Number(value) };
  return null;
}
