import { notificationBody, WEBHOOK } from '@foiquanto/test/fakes/whatsapp-webhook';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { readNotification } from './notification.ts';

const ARRIVAL = new Date('2027-01-14T15:00:00Z');
const ENVELOPE = { id: 'wamid.1', from: '553188880001', timestamp: '1799323200' };
const TEXT = { ...ENVELOPE, type: 'text', text: { body: 'pão 8' } };

function read(...messages: unknown[]) {
  return readNotification(notificationBody({ messages }), WEBHOOK.phoneNumberId, ARRIVAL).messages;
}

test('a text comes with its sender, its own time and what it quotes', () => {
  expect(read({ ...TEXT, from_user_id: 'BR.7001', context: { id: 'wamid.0' } })).toEqual([
    {
      id: 'wamid.1',
      sender: { phone: '+553188880001', waUserId: 'BR.7001', address: '+553188880001' },
      sentAt: new Date('2027-01-07T12:00:00Z'),
      quotedId: 'wamid.0',
      content: { kind: 'text', text: 'pão 8' },
    },
  ]);
});

test.each([
  ['audio', { id: '801', voice: false }, { kind: 'audio', mediaId: '801' }],
  ['image', { id: '802', caption: 'feira' }, { kind: 'image', mediaId: '802', caption: 'feira' }],
  ['document', { id: '803', mime_type: 'image/png' }, { kind: 'image', mediaId: '803' }],
  ['document', { id: '804', mime_type: 'application/pdf' }, { what: 'document' }],
  ['interactive', { button_reply: { id: 'undo:1' } }, { kind: 'button', buttonId: 'undo:1' }],
  ['interactive', { list_reply: { id: 'undo:2' } }, { kind: 'button', buttonId: 'undo:2' }],
  ['interactive', undefined, { what: 'other' }],
  ['button', { payload: 'stop', text: 'Parar' }, { kind: 'text', text: 'Parar' }],
  ['edit', { message: { type: 'text', text: { body: 'pão 9' } } }, { what: 'edit' }],
  ['unsupported', { type: 'edit' }, { what: 'edit' }],
  ['revoke', { original_message_id: 'wamid.0' }, { what: 'deletion' }],
  ['text', { body: 150 }, { what: 'other' }],
  ['hologram', { id: '805' }, { what: 'other' }],
])('a message of type %s with %j is read as %j', (type, part, content) => {
  expect(read({ ...ENVELOPE, type, [type]: part })).toMatchObject([{ content }]);
});

test('a forwarded message quotes nothing', () => {
  expect(read({ ...TEXT, context: { forwarded: true } })).toMatchObject([{ quotedId: null }]);
});

test('a message whose time makes no sense counts as sent on arrival', () => {
  expect(read({ ...TEXT, timestamp: '9'.repeat(30) })).toMatchObject([{ sentAt: ARRIVAL }]);
});

test('no JSON in any field of one message throws, or costs the batch its other message', () => {
  const fields = [
    ...Object.keys(TEXT),
    'from_user_id',
    'context',
    'system',
    'image',
    'interactive',
  ];
  const damage = fc.dictionary(fc.constantFrom(...fields), fc.jsonValue());

  fc.assert(
    fc.property(damage, (changes) => {
      const messages = read({ ...TEXT, ...changes }, { ...TEXT, id: 'wamid.2' });
      expect(messages.at(-1)?.id).toBe('wamid.2');
    }),
    { seed: 4, numRuns: 300, examples: [[{ timestamp: { toString: 1, valueOf: 1 } }]] },
  );
});
