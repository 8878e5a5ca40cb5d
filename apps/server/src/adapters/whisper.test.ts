import { silentAudio } from '@foiquanto/test/fakes/media';
import { whisperMock } from '@foiquanto/test/fakes/whisper-server';
import { serveOnLoopback } from '@foiquanto/test/support/loopback';
import { Hono } from 'hono';
import { expect, onTestFinished, test } from 'vitest';
import { createWhisper } from './whisper.ts';

async function transcribeWith(routes: Hono, audio = silentAudio(1), timeoutMs?: number) {
  const server = await serveOnLoopback(routes);
  onTestFinished(server.stop);
  return createWhisper(server.url, timeoutMs).transcribe(audio);
}

test('segments become one Portuguese text, even when cut inside a number', async () => {
  const server = whisperMock({ segments: [' Paguei 1', '50 de luz.', ' Foi ontem.'] });

  expect(await transcribeWith(server)).toBe('Paguei 150 de luz. Foi ontem.');
});

test.each([' Legendas pela comunidade Amara.org', ' Obrigado por assistir!', ' [Música]', ' ...'])(
  'silence heard as "%s" is empty',
  async (invented) => {
    expect(await transcribeWith(whisperMock({ segments: [invented] }))).toBe('');
  },
);

test.each([
  [true, 500],
  [false, 400],
])('with convert %s, a broken file fails with status %i', async (convert, code) => {
  const server = whisperMock({ segments: [], convert });

  await expect(transcribeWith(server, Buffer.from('broken'))).rejects.toMatchObject({ code });
});

test('a reply with no text fails instead of passing for silence', async () => {
  const server = new Hono().post('/inference', (c) => c.json({ error: 'failed to process audio' }));

  await expect(transcribeWith(server)).rejects.toThrow();
});

test('a server that never answers is given up on', async () => {
  const server = new Hono().post('/inference', () => new Promise<Response>(() => {}));

  await expect(transcribeWith(server, silentAudio(1), 50)).rejects.toThrow('timeout');
});
