import type { CategoryKey, CategoryType } from '@foiquanto/domain/categories';
import type {
  Amendment,
  Answer,
  Entry,
  Mentions,
  Request,
  Sender,
  Tense,
} from '@foiquanto/language';

/** Turns Portuguese into meaning. It decides nothing: what is saved or asked is the assistant's call. */
export interface MessageReader {
  readEntries(text: string, sender: Sender): Entry[];
  readRequest(text: string, sender: Sender, previous?: Request): Request | null;
  readAmendment(text: string, sender: Sender, isQuoting: boolean): Amendment | null;
  readAnswer(text: string, sender: Sender): Answer | null;
  findMentions(text: string, sender: Sender, tense: Tense): Mentions;
  categorize(label: string, type: CategoryType): CategoryKey;
}
