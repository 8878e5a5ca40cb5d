import { sumCents } from '@foiquanto/domain/money';
import { DAY_MS, type Clock } from '@foiquanto/domain/time';
import type { LineKind } from '@foiquanto/server/features/bank/gateway';
import type { FakeAccountId, FakeBank } from '@foiquanto/test/fakes/bank';

type Sample = [daysAgo: number, description: string, amountCents: number, kind?: LineKind];

const MONTHS = 4;

const PURCHASES: Sample[] = [
  [0, 'PAG*IFOOD', -5890],
  [2, 'UBER *TRIP', -2340],
  [5, 'NETFLIX.COM', -4490],
  [9, 'DROGASIL 1234', -8765],
  [13, 'POSTO IPIRANGA', -18000],
  [19, 'CARREFOUR HIPER', -41237],
  [24, 'MERCADOLIVRE*LOJA', -12990],
];
const BILL_CENTS = -sumCents(PURCHASES.map(([, , amountCents]) => amountCents));

const EACH_MONTH: [FakeAccountId, Sample[]][] = [
  [
    'checking',
    [
      [3, 'SALARIO', 480000],
      [1, 'PAGAMENTO DE FATURA', -BILL_CENTS, 'cardBill'],
      [2, 'APLICACAO CDB', -50000, 'investment'],
      [8, 'ENEL ENERGIA', -18743],
      [16, 'PADARIA PAO DOURADO', -2650],
      [27, 'BOLETO ALUGUEL', -150000],
    ],
  ],
  ['card', [...PURCHASES, [1, 'PAGAMENTO RECEBIDO', BILL_CENTS, 'cardBill']]],
  [
    'brokerage',
    [
      [2, 'APLICACAO CDB', 50000, 'investment'],
      [11, 'DIVIDENDOS', 3812],
    ],
  ],
];

export function addSampleStatements(bank: FakeBank, clock: Clock): void {
  bank.setBalance('checking', 342_718);
  bank.setBalance('card', -BILL_CENTS);
  bank.setBalance('brokerage', 1_284_050);

  for (const [account, samples] of EACH_MONTH) {
    for (const sample of samples) repeatMonthly(bank, account, sample, clock.now());
  }
}

function repeatMonthly(bank: FakeBank, account: FakeAccountId, sample: Sample, now: Date): void {
  const [daysAgo, description, amountCents, kind = 'ordinary'] = sample;
  for (let month = 0; month < MONTHS; month += 1) {
    const occurredAt = new Date(now.getTime() - (daysAgo + 30 * month) * DAY_MS).toISOString();
    // The same in every run, so that connecting again after a restart imports nothing twice.
    const externalId = `${description} ${month}`;
    bank.addLine(account, { externalId, description, amountCents, kind, occurredAt });
  }
}
