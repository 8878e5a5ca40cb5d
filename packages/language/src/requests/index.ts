export { namesRecord } from './correction.ts';
export { readAmendment } from './read-amendment.ts';
export { readAnswer } from './read-answer.ts';
export { readRequest } from './read-request.ts';
export type * from './request.ts';
export { sharesWord } from './words.ts';
