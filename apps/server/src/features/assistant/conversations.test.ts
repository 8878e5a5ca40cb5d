import { DAY_MS } from '@foiquanto/domain/time';
import { chatOf, chatsOnOneServer } from '@foiquanto/test/support/chat';
import { expect, test } from 'vitest';
import { conversations, exchanges } from './tables.ts';

const startChat = chatsOnOneServer();

function afterFiveConversations(plan: 'free' | 'trial') {
  const chat = startChat({ plan });
  const confirmations = [1, 2, 3, 4, 5].map((reais) => {
    const confirmation = chat.write(`café ${reais}`);
    chat.waitMinutes(30);
    return confirmation;
  });
  return { ...chat, confirmations };
}

test("the free plan's sixth conversation saves nothing and opens no thread", () => {
  const { say, records } = afterFiveConversations('free');

  expect(say('uber 20')).toContain('Suas 5 conversas de hoje acabaram');
  expect(say('uber 20')).toContain('no Premium não há limite');
  expect(records()).toHaveLength(5);
});

test('the trial has no limit', () => {
  const { say } = afterFiveConversations('trial');

  expect(say('uber 20')).toContain('Anotado');
});

test("the five count all of a user's threads", () => {
  const { server, user } = afterFiveConversations('free');

  expect(chatOf(server, user, 'app').say('uber 20')).toContain('acabaram');
});

test("the count starts again at the user's midnight", () => {
  const { say, server } = afterFiveConversations('free');

  server.clock.set('2027-01-14T23:59:00-03:00');
  expect(say('uber 20')).toContain('acabaram');
  server.clock.set('2027-01-15T00:00:00-03:00');
  expect(say('uber 20')).toContain('Anotado');
});

test('a slip can still be undone by its button with no conversations left', () => {
  const { tap, confirmations } = afterFiveConversations('free');

  expect(tap(confirmations[4], 'Desfazer')).toContain('Desfeito');
});

test('messages less than 30 minutes apart are one conversation', async () => {
  const { say, user, waitMinutes } = startChat({ plan: 'free' });

  for (const reais of [1, 2, 3, 4, 5, 6]) {
    say(`café ${reais}`);
    waitMinutes(29);
  }

  expect(await user.get('/chat/status')).toMatchObject({ remainingConversations: 4 });
});

test('a conversation counts on the day it began', async () => {
  const { say, server, user, waitMinutes } = startChat({ plan: 'free' });
  server.clock.set('2027-01-14T23:50:00-03:00');
  say('pizza 60');
  waitMinutes(20);

  say('uber 20');

  expect(await user.get('/chat/status')).toMatchObject({ remainingConversations: 5 });
});

test('chat text is kept for 90 days, and the records for good', async () => {
  const { say, server, records } = startChat();
  say('uber 20');
  server.clock.advance(2 * DAY_MS);
  say('almoço 30');
  server.clock.advance(89 * DAY_MS);

  await server.runDueJobs();

  expect(server.ctx.db.select().from(exchanges).all()).toMatchObject([{ text: 'almoço 30' }]);
  expect(server.ctx.db.select().from(conversations).all()).toHaveLength(1);
  expect(records()).toHaveLength(2);
});
