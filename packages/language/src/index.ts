export { readEntries } from './entries/read-entries.ts';
export { categorize, findMentions } from './mentions.ts';
export type * from './reading.ts';
export * from './receipts/index.ts';
export * from './requests/index.ts';
