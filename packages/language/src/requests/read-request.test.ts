import fc from 'fast-check';
import { expect, test } from 'vitest';
import { readAmendment } from './read-amendment.ts';
import { readAnswer } from './read-answer.ts';
import { readRequest } from './read-request.ts';

const sender = { today: '2027-01-14' };

test.each([
  ['gastos da semana', '2027-01-11', '2027-01-17'],
  ['quanto gastei no mês passado', '2026-12-01', '2026-12-31'],
  ['quanto gastei nos últimos 7 dias', '2027-01-08', '2027-01-14'],
  ['quanto gastei desde segunda?', '2027-01-11', '2027-01-14'],
  ['quanto saiu da conta entre 01/01 e 10/01?', '2027-01-01', '2027-01-10'],
])('"%s" asks for all the spend from %s to %s', (text, from, to) => {
  expect(readRequest(text, sender)).toMatchObject({
    kind: 'total',
    type: 'expense',
    scope: { period: { from, to }, categoryId: null, topic: null },
  });
});

test.each([
  ['meus 10 últimos gastos', { kind: 'latest', count: 10 }],
  ['total do mês', { kind: 'total' }],
  ['qual meu saldo', { kind: 'balance' }],
  ['quanto tá a fatura?', { kind: 'balance', scope: { onCards: true } }],
  ['quais foram meus últimos 5 gastos?', { kind: 'latest', count: 5 }],
  ['com o que eu mais gasto dinheiro?', { kind: 'overview' }],
  ['tô gastando muito com ifood?', { kind: 'total', scope: { topic: 'ifood' } }],
  ['quero gastar no máximo 300 com ifood', { kind: 'setBudget', categoryId: 'delivery' }],
  ['posso gastar 250 no fim de semana?', { kind: 'budgetLeft' }],
  ['minha agenda', { kind: 'agenda', period: null }],
  ['oi, como funciona?', { about: 'help' }],
  ['bom dia, tudo bem?', { about: 'greeting' }],
  ['quero criar uma meta de 5000', { about: 'goals' }],
])('"%s" is read as %j', (text, request) => {
  expect(readRequest(text, sender)).toMatchObject(request);
});

test.each([
  ['vacina do cachorro dia 22 às 8 e 30', 'Vacina do cachorro', '2027-01-22', 8],
  ['marca reunião com o contador segunda às 10', 'Reunião com o contador', '2027-01-18', 10],
  ['aniversário da vó sábado 19h, põe na agenda', 'Aniversário da vó', '2027-01-16', 19],
  ['Agendar cardiologista para 27/01 às 9 horas', 'Cardiologista', '2027-01-27', 9],
  ['dentista amanhã às 3', 'Dentista', '2027-01-15', 15],
  ['voo amanhã 04:30', 'Voo', '2027-01-15', 4],
  ['tenho dentista dia 5', 'Dentista', '2027-02-05', undefined],
  ['me lembra amanhã de pagar 135 da internet', 'Pagar 135 da internet', '2027-01-15', undefined],
  [
    'o seguro vence 25/01, me avisa 2 dias antes',
    'Seguro vence em 2 dias',
    '2027-01-23',
    undefined,
  ],
])('"%s" is the appointment "%s"', (text, title, date, hour) => {
  const time = hour === undefined ? null : { hour };

  expect(readRequest(text, sender)).toMatchObject({ kind: 'appointment', title, date, time });
});

test.each([
  'paguei a ajuda de custo',
  'coloquei saldo no celular',
  'fui no dentista hoje às 10h',
  'orçamento do pedreiro 3000',
  'o dentista apresentou um orçamento de 2800',
  'marca aí que eu paguei a luz',
  'meu limite do cartão é 5000',
  'meu neto nasceu!!! 3,450 kg',
])('"%s" asks for nothing', (text) => {
  expect(readRequest(text, sender)).toBeNull();
});

test('no text makes a reader of requests throw', () => {
  const word = fc.oneof(
    fc.constantFrom(
      ...'era muda pra não apaga soma me lembra às dia 31/02 45 3x saldo ? *'.split(' '),
    ),
    fc.string({ unit: 'binary', maxLength: 6 }),
  );
  const readsWithoutThrowing = (words: string[]) => {
    readRequest(words.join(' '), sender);
    readAnswer(words.join(' '), sender);
    readAmendment(words.join(' '), sender, true);
  };

  fc.assert(fc.property(fc.array(word), readsWithoutThrowing), { seed: 1, numRuns: 200 });
});
