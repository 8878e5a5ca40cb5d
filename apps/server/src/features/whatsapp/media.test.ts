import { LIMITS } from '@foiquanto/domain/limits';
import { blankPhoto, silentAudio } from '@foiquanto/test/fakes/media';
import { createPhone, OTHER_PHONE, seedLinkedNumber } from '@foiquanto/test/support/whatsapp';
import { startWithLinkedPhone } from '@foiquanto/test/support/whatsapp-server';
import { expect, test } from 'vitest';

function voiceNote(id: string) {
  return { type: 'audio', audio: { id, mime_type: 'audio/ogg; codecs=opus', voice: true } };
}

function photo(id: string) {
  return { type: 'image', image: { id, mime_type: 'image/jpeg' } };
}

test('a voice note is transcribed and saved', async () => {
  const { server, phone, whatsapp, saved } = await startWithLinkedPhone();
  server.fakes.speech.willHear('paguei cento e cinquenta de luz');

  await phone.send(voiceNote(whatsapp.addMedia(silentAudio(3))));

  expect(await saved()).toMatchObject([{ amountCents: 15000, source: 'whatsappAudio' }]);
});

test('a voice note over 2 minutes is refused with a hint', async () => {
  const { phone, whatsapp, saved } = await startWithLinkedPhone();

  const reply = await phone.send(voiceNote(whatsapp.addMedia(silentAudio(121))));

  expect(reply.text).toContain('2 minutos');
  expect(await saved()).toEqual([]);
});

test('with no speech server, the reply says that audio is unavailable', async () => {
  const { phone, whatsapp } = await startWithLinkedPhone({ services: { speech: null } });

  const reply = await phone.send(voiceNote(whatsapp.addMedia(silentAudio(3))));

  expect(reply.text).toContain('indisponível');
});

test('a receipt photo is saved at once, and "undo" takes it back', async () => {
  const { phone, whatsapp, saved } = await startWithLinkedPhone();

  await phone.send(photo(whatsapp.addMedia(blankPhoto())));
  expect(await saved()).toMatchObject([
    { amountCents: 8740, source: 'receipt', receiptKey: expect.any(String) },
  ]);

  await phone.say('undo');
  expect(await saved()).toEqual([]);
});

test('a photo over the limit is refused by naming the limit', async () => {
  const { phone, whatsapp } = await startWithLinkedPhone();

  const reply = await phone.send(photo(whatsapp.addMedia(Buffer.alloc(LIMITS.imageBytes + 1))));

  expect(reply.text).toContain('15 MB');
});

test('a file that Meta no longer has is asked for again', async () => {
  const { phone } = await startWithLinkedPhone();

  expect((await phone.send(photo('gone'))).text).toContain('mandar de novo');
});

test("a slow download holds up its sender's later messages and nobody else's", async () => {
  const { server, phone, whatsapp, saved } = await startWithLinkedPhone();
  seedLinkedNumber(server.ctx, server.addUser().id, OTHER_PHONE);
  server.fakes.speech.willHear('táxi 40');
  const otherReply = whatsapp.messageTo(OTHER_PHONE, 0);
  const slowAudio = whatsapp.addMedia(otherReply.then(() => silentAudio(3)));

  await phone.deliver(phone.compose(voiceNote(slowAudio)));
  await phone.deliver(phone.write('era 45'));
  await createPhone(server, OTHER_PHONE).say('café 8');
  await Promise.all([phone.read(), phone.read()]);

  expect(await saved()).toMatchObject([{ amountCents: 4500 }]);
});
