import { chatsOnOneServer } from '@foiquanto/test/support/chat';
import { expect, test } from 'vitest';

const startChat = chatsOnOneServer();

test.each(['o uber foi 32', 'o primeiro era 32', 'muda de 23 pra 32', 'foi 32 no uber'])(
  '"%s" picks one record out of several',
  (text) => {
    const { say, records } = startChat();
    say('uber 23 e almoço 40');

    say(text);

    expect(records()).toMatchObject([{ amountCents: 3200 }, { amountCents: 4000 }]);
  },
);

test('a new amount after several records asks which is meant', () => {
  const { say, records } = startChat();
  say('uber 23 e almoço 40');

  expect(say('era 45')).toBe('Qual deles eu corrijo: Uber ou Almoço?');
  say('o almoço');
  expect(records()).toMatchObject([{ amountCents: 2300 }, { amountCents: 4500 }]);
});

test('a new day after several records moves them all', () => {
  const { say, records } = startChat();
  say('uber 23 e almoço 40');

  say('foi ontem');

  expect(records()).toMatchObject([{ date: '2027-01-13' }, { date: '2027-01-13' }]);
});

test('two corrections in one message are asked for one at a time, and add nothing', () => {
  const { say, records } = startChat();
  say('uber 23 e almoço 40');

  expect(say('o uber foi 32 e o almoço foi 45')).toContain('um registro por vez');
  expect(records()).toMatchObject([{ amountCents: 2300 }, { amountCents: 4000 }]);
});

test('a named record is found behind later ones', () => {
  const { say, records } = startChat();
  say('almoço 30');
  say('uber 20');

  say('o almoço era 35');

  expect(records()).toMatchObject([{ amountCents: 3500 }, { amountCents: 2000 }]);
});

test('after ten minutes a correction neither changes nor adds a record', () => {
  const { say, records, waitMinutes } = startChat();
  say('táxi 40');
  waitMinutes(11);

  expect(say('era 45')).toContain('Já passaram 10 minutos');
  expect(records()).toMatchObject([{ amountCents: 4000 }]);
});

test('quoting a confirmation corrects that record, however old', () => {
  const { write, say, quote, records, waitMinutes } = startChat();
  const confirmation = write('táxi 40');
  waitMinutes(180);
  say('almoço 30');

  quote(confirmation, '45');

  expect(records()).toMatchObject([{ amountCents: 4500 }, { amountCents: 3000 }]);
});

test('an entry that quotes anything but a confirmation is a new record', () => {
  const { write, quote } = startChat();

  expect(quote(write('oi'), 'gastei 50')).toMatch(/^Anotado/);
});

test.each([
  ['undone', 'almoço 30', 'desfazer'],
  ['never saved', 'paguei a luz', 'peraí'],
])('a correction of what was %s does not fall on the record before it', (_, entry, next) => {
  const { say, records } = startChat();
  ['táxi 40', entry, next].forEach(say);

  expect(say('foi 35')).toContain('Não achei o que corrigir');
  expect(records()).toMatchObject([{ amountCents: 4000 }]);
});

test('a record that is called wrong takes the next bare value', () => {
  const { say, records } = startChat();
  say('uber 23');
  say('almoço 40');

  expect(say('o uber tá errado')).toContain('Como deve ficar?');
  say('32');
  expect(records()).toMatchObject([{ amountCents: 3200 }, { description: 'Almoço' }]);
});

test('after "data errada" a bare number is a day', () => {
  const { say, records } = startChat();

  ['táxi 40', 'data errada', '11'].forEach(say);

  expect(records()).toMatchObject([{ amountCents: 4000, date: '2027-01-11' }]);
});
