import { chatsOnOneServer, HOUSEHOLD } from '@foiquanto/test/support/chat';
import { expect, test } from 'vitest';

const startChat = chatsOnOneServer();

function startChatWithHistory() {
  const chat = startChat({ accounts: HOUSEHOLD });
  chat.say('mercado 300 dia 20/12');
  chat.say('recebi 2000 de salário dia 5');
  chat.say('gasolina 100 dia 6 no crédito');
  chat.say('mercado 85 ontem');
  chat.say('uber 20');
  chat.say('guardei 500');
  return chat;
}

test.each([
  ['quanto gastei hoje?', 'Você gastou R$ 20,00 hoje.'],
  ['qto gastei essa semana', 'Você gastou R$ 105,00 nesta semana.'],
  ['quanto gastei?', 'Você gastou R$ 205,00 em janeiro.'],
  [
    'quanto gastei com mercado em dezembro?',
    'Você gastou R$ 300,00 com Mercado em dezembro de 2026.',
  ],
  ['quanto gastei no inter?', 'Você gastou R$ 100,00 em janeiro no cartão Inter.'],
  ['quanto gastei com farmácia?', 'Não há gastos com "farmácia" em janeiro.'],
  ['quanto gastei com lazer?', 'Não há gastos com Lazer em janeiro.'],
  ['quanto recebi esse mês?', 'Você recebeu R$ 2.000,00 em janeiro.'],
  [
    'quanto foi de uber?',
    'Você gastou R$ 20,00 com "uber" em janeiro. Em Transporte, ao todo, foram R$ 120,00.',
  ],
  ['quanto tenho na poupança?', 'Seu saldo na conta Poupança é R$ 500,00.'],
  ['últimas 2 compras', 'Seus últimos gastos:\n• Uber, R$ 20,00, hoje\n• Mercado, R$ 85,00, ontem'],
  ['últimos 2 gastos', 'Seus últimos gastos:\n• Uber, R$ 20,00, hoje\n• Mercado, R$ 85,00, ontem'],
  [
    'resumo do mês',
    'Você gastou R$ 205,00 e recebeu R$ 2.000,00 em janeiro.\n• Transporte: R$ 120,00\n• Mercado: R$ 85,00',
  ],
])('"%s" is answered from the user\'s data', (question, answer) => {
  const { say } = startChatWithHistory();

  expect(say(question)).toBe(answer);
});

test('a short question asks the one before it again, with one part changed', () => {
  const { say } = startChatWithHistory();
  say('quanto gastei hoje?');

  expect(say('e ontem')).toBe('Você gastou R$ 85,00 ontem.');
  expect(say('e com transporte?')).toBe('Não há gastos com Transporte ontem.');
  expect(say('e no mês?')).toBe('Você gastou R$ 120,00 com Transporte em janeiro.');
  expect(say('e paguei a luz')).toBe('Luz: foi quanto?');
});

test('"saldo" gives the total and each account', () => {
  const { say } = startChatWithHistory();

  expect(say('saldo')).toMatch(/^Seu saldo é −R\$ 20,00\.\n• Corrente: −R\$ 520,00\n/);
});

test("a card's balance is told as what is owed", () => {
  const { say } = startChat({ accounts: HOUSEHOLD });
  say('gasolina 100 no inter');

  expect(say('quanto devo no inter?')).toBe('Você deve R$ 100,00 no cartão Inter.');
});

test('an instalment counts once its day comes', () => {
  const { say } = startChat();
  say('tênis 360 em 3x');

  expect(say('quanto gastei esse ano?')).toBe('Você gastou R$ 120,00 em 2027.');
});

test('with a business account an answer says which side it covers', () => {
  const { say } = startChat({
    accounts: [{ name: 'Conta PJ', type: 'checking', kind: 'business' }],
  });
  say('almoço 30');
  say('contador 400 na conta PJ');

  expect(say('quanto gastei hoje?')).toBe('Você gastou R$ 430,00 hoje somando pessoal e empresa.');
  expect(say('gastos da empresa')).toBe('Você gastou R$ 400,00 em janeiro nas contas da empresa.');
  expect(say('gastos pessoais')).toBe('Você gastou R$ 30,00 em janeiro nas contas pessoais.');
});

test.each([
  ['ajuda', 'paguei 150 de luz'],
  ['onde investir 5 mil?', 'Não dou conselhos de investimento'],
  ['qual a capital da França?', 'Não entendi, então não anotei nada. Mande algo como'],
])('"%s" gets a short reply and saves nothing', (text, reply) => {
  const { say, records } = startChat();

  expect(say(text)).toContain(reply);
  expect(records()).toEqual([]);
});
