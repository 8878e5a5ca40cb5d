import { LIMITS } from '@foiquanto/domain/limits';
import { silentAudio, uploadOf } from '@foiquanto/test/fakes/media';
import { startTestServer } from '@foiquanto/test/support/server';
import { expect, test, vi } from 'vitest';

function refusal(status: number, hint: string) {
  return { status, body: { error: { message: expect.stringContaining(hint) } } };
}

test('a dictation gives its transcript and fields, and saves nothing', async () => {
  const server = await startTestServer();
  const user = server.addUser();
  server.fakes.speech.willHear('Paguei cento e cinquenta de luz ontem.');

  const dictation = await user.post('/dictations', uploadOf(silentAudio(LIMITS.audioSeconds)));

  expect(dictation).toMatchObject({
    transcript: 'Paguei cento e cinquenta de luz ontem.',
    fields: { amountCents: 15000, categoryId: 'utilities', date: '2027-01-13' },
    warning: null,
  });
  expect(await user.get('/transactions')).toMatchObject({ items: [] });
});

test('a dictation with no amount warns of it', async () => {
  const server = await startTestServer();
  server.fakes.speech.willHear('Paguei a luz.');

  const dictation = await server.addUser().post('/dictations', uploadOf(silentAudio(2)));

  expect(dictation).toMatchObject({ warning: expect.stringContaining('Não entendi o valor') });
});

test.each([
  ['over 2 minutes', silentAudio(LIMITS.audioSeconds + 1), refusal(413, '2 minutos')],
  ['over 16 MB', Buffer.alloc(LIMITS.audioBytes + 1), refusal(413, '16 MB')],
  ['whose length cannot be measured', Buffer.from('not audio'), refusal(400, 'Grave de novo')],
])('a file %s never reaches the speech server', async (_, file, expected) => {
  const server = await startTestServer();
  const transcribe = vi.spyOn(server.fakes.speech, 'transcribe');

  const reply = await server.addUser().send('POST', '/dictations', uploadOf(file));

  expect(reply).toMatchObject(expected);
  expect(transcribe).not.toHaveBeenCalled();
});

test('silence asks for another recording', async () => {
  const server = await startTestServer();
  server.fakes.speech.willHear('');

  const reply = await server.addUser().send('POST', '/dictations', uploadOf(silentAudio(2)));

  expect(reply).toMatchObject(refusal(400, 'Não ouvi nada'));
});

test.each([
  ['is not set up', null],
  ['fails', { transcribe: () => Promise.reject(new Error('connection refused')) }],
])('audio is unavailable when the speech server %s', async (_, speech) => {
  const server = await startTestServer({ services: { speech } });

  const reply = await server.addUser().send('POST', '/dictations', uploadOf(silentAudio(2)));

  expect(reply).toMatchObject(refusal(503, 'indisponível'));
});
