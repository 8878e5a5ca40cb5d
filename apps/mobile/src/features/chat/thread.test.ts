import { expect, test } from 'vitest';
import { buildThread } from './thread.ts';

const NOON = '2027-01-14T15:00:00.000Z';

function message(id: string, sentAt = NOON, recordIds: string[] = []) {
  return { id, sentAt, message: id, transactions: recordIds.map((record) => ({ id: record })) };
}

function threadOf(sources: object) {
  const none = { history: [], live: [], unanswered: [], sendingIds: [] };
  return buildThread({ ...none, ...sources }, 'America/Sao_Paulo');
}

test('a message shows once, as the history has it', () => {
  const stored = message('one');

  const thread = threadOf({
    history: [stored],
    live: [message('one')],
    unanswered: [message('one')],
  });

  expect(thread).toHaveLength(1);
  expect(thread[0].exchange).toBe(stored);
});

test("a failed message keeps its place, and one on its way is last whatever the phone's clock says", () => {
  const earlier = '2027-01-14T14:00:00.000Z';

  const thread = threadOf({
    history: [message('answered')],
    unanswered: [message('sending', earlier), message('failed', earlier)],
    sendingIds: ['sending'],
  });

  expect(thread.map(({ state }) => state)).toEqual(['sending', 'answered', 'failed']);
});

test('a corrected record has one card, unless its first card also holds others', () => {
  const history = [
    message('second fix', NOON, ['uber']),
    message('first fix', NOON, ['uber']),
    message('both', NOON, ['uber', 'lunch']),
  ];

  expect(threadOf({ history }).map(({ state }) => state)).toEqual([
    'answered',
    'corrected',
    'answered',
  ]);
});

test("each of the user's days is marked on its first message", () => {
  const history = [message('c'), message('b'), message('a', '2027-01-14T02:00:00.000Z')];

  expect(threadOf({ history }).map(({ opensDay }) => opensDay)).toEqual([
    null,
    '2027-01-14',
    '2027-01-13',
  ]);
});
