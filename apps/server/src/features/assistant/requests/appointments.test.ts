import { chatsOnOneServer } from '@foiquanto/test/support/chat';
import { expect, test } from 'vitest';

const startChat = chatsOnOneServer();

test("an appointment is set on the user's own clock", async () => {
  const { say, user, records } = startChat({ timezone: 'America/Manaus' });

  expect(say('dentista sexta às 15h')).toBe('Marcado: Dentista, amanhã, às 15h.');
  expect((await user.get('/appointments')).items).toMatchObject([
    { title: 'Dentista', startsAt: '2027-01-15T19:00:00.000Z', source: 'whatsapp' },
  ]);
  expect(records()).toEqual([]);
});

test('a reminder with no time is set for nine', () => {
  const { say } = startChat();

  expect(say('me lembra de pagar o IPVA dia 20')).toBe(
    'Marcado: Pagar o IPVA, quarta, 20 de janeiro, às 9h.',
  );
});

test('a time that has passed, with no day, is tomorrow', () => {
  const { say } = startChat();

  expect(say('me lembra de tomar o remédio às 8h')).toContain('amanhã, às 8h');
});

test('a reminder can be set for a while from now', () => {
  const { say } = startChat();

  expect(say('me lembra daqui a meia hora de tirar o bolo')).toBe(
    'Marcado: Tirar o bolo, hoje, às 12h30.',
  );
});

test('a repeating reminder is set once, and the reply says so', () => {
  const { say } = startChat();

  expect(say('me lembra todo dia 5 de pagar o aluguel')).toMatch(
    /Pagar o aluguel, .*5 de fevereiro.*só para essa vez/,
  );
});

test('a day and time that have passed are refused', () => {
  const { say } = startChat();

  expect(say('reunião hoje às 10h')).toBe('Esse horário já passou. Não salvei nada.');
});

test('a reminder with neither asks when', () => {
  const { say } = startChat();

  expect(say('me lembra de ligar pro banco')).toBe('Ligar pro banco: para quando?');
  expect(say('amanhã de tarde')).toBe('Marcado: Ligar pro banco, amanhã, às 15h.');
});

test('it lists what is on for a day', () => {
  const { say } = startChat();
  say('dentista sexta às 15h');
  say('reunião segunda às 10h');

  expect(say('o que tenho amanhã?')).toBe('Na sua agenda:\n• Dentista, amanhã, às 15h');
  expect(say('o que tenho hoje?')).toBe('Nada marcado hoje.');
});

test('an appointment can be moved', () => {
  const { say } = startChat();
  say('dentista sexta às 15h');

  expect(say('na verdade é segunda')).toBe('Remarcado: Dentista, segunda, 18 de janeiro, às 15h.');
});

test('an appointment cannot be moved into the past', () => {
  const { say } = startChat();
  say('dentista sexta às 15h');

  expect(say('muda pra hoje às 9h')).toContain('já passou');
});

test('undo after an appointment removes it, and not the expense before it', () => {
  const { say, records } = startChat();
  say('uber 20');
  say('dentista sexta às 15h');

  expect(say('desfazer')).toBe('Desfeito. Tirei Dentista da sua agenda.');
  expect(records()).toHaveLength(1);
});
