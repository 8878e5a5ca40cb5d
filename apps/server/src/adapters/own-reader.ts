import {
  categorize,
  findMentions,
  readAmendment,
  readAnswer,
  readEntries,
  readRequest,
} from '@foiquanto/language';
import type { MessageReader } from '../features/assistant/reader.ts';

/** Runs inside the server, so no message leaves it to be understood. */
export const ownReader: MessageReader = {
  readEntries,
  readRequest,
  readAmendment,
  readAnswer,
  findMentions,
  categorize,
};
