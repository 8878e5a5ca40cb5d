import { createHmac, randomBytes, randomUUID } from 'node:crypto';
import { dayAt, DEFAULT_TIME_ZONE, type Clock } from '@foiquanto/domain/time';
import type {
  BankAccount,
  BankGateway,
  BankTransaction,
  ConsentStatus,
} from '@foiquanto/server/features/bank/gateway';

export const DEMO_INSTITUTION = { id: 'demo', name: 'Banco Demo (dados fictícios)' };

const ACCOUNTS = [
  { externalId: 'checking', name: 'Conta Demo', type: 'checking', kind: 'personal' },
  { externalId: 'card', name: 'Cartão Demo', type: 'card', kind: 'personal' },
  { externalId: 'brokerage', name: 'Corretora Demo', type: 'investment', kind: 'brokerage' },
] as const satisfies BankAccount[];

export type FakeAccountId = (typeof ACCOUNTS)[number]['externalId'];

const PAGE_SIZE = 25;
const SIGNATURE_HEADER = 'x-bank-signature';

/** One bank with one customer, whose three accounts start empty. */
export interface FakeBank extends BankGateway {
  /** Acts on the newest consent unless one is named. */
  setConsent(status: ConsentStatus, consentId?: string): void;
  setBalance(account: FakeAccountId, cents: number): void;
  /** Adds a statement line: R$ 50,00 paid to iFood just now, unless told otherwise. */
  addLine(account: FakeAccountId, fields?: Partial<BankTransaction>): void;
  removeLine(externalId: string): void;
  /** While it is down, every call fails. */
  setDown(down: boolean): void;
  /** The notification that the aggregator would post about a consent. */
  signWebhook(consentId: string): { body: string; headers: Record<string, string> };
}

export function createFakeBank(clock: Clock): FakeBank {
  const secret = randomBytes(32);
  const consents = new Map<string, ConsentStatus>();
  const balances = new Map<string, number>();
  let lines: (BankTransaction & { account: string; day: string })[] = [];
  let newestConsentId = '';
  let isDown = false;

  function answer<Reply>(reply: () => Reply): Promise<Reply> {
    return isDown ? Promise.reject(new Error('The bank is down.')) : Promise.resolve(reply());
  }

  function sign(body: string | Uint8Array): string {
    return createHmac('sha256', secret).update(body).digest('hex');
  }

  return {
    listInstitutions: () => answer(() => [DEMO_INSTITUTION]),
    startConsent: () =>
      answer(() => {
        newestConsentId = randomUUID();
        consents.set(newestConsentId, 'awaiting');
        return { id: newestConsentId, url: `https://bank.example/consents/${newestConsentId}` };
      }),
    getConsent: (consentId) => answer(() => consents.get(consentId) ?? 'ended'),
    revokeConsent: (consentId) => answer(() => void consents.set(consentId, 'ended')),
    listAccounts: () => answer(() => [...ACCOUNTS]),
    getBalance: ({ externalId }) => answer(() => balances.get(externalId) ?? 0),
    listTransactions: ({ externalId }, { from, to }, cursor) =>
      answer(() => {
        const statement = lines.filter(
          ({ account, day }) => account === externalId && day >= from && day <= to,
        );
        const start = Number(cursor ?? 0);
        const end = start + PAGE_SIZE;
        const nextCursor = end < statement.length ? String(end) : null;
        return { items: statement.slice(start, end), nextCursor };
      }),
    verifyWebhook: (body, headers) =>
      headers.get(SIGNATURE_HEADER) === sign(body) ? Buffer.from(body).toString() : null,

    setConsent(status, consentId = newestConsentId) {
      consents.set(consentId, status);
    },
    setBalance(account, cents) {
      balances.set(account, cents);
    },
    addLine(account, { occurredAt = clock.now().toISOString(), ...fields } = {}) {
      lines.push({
        account,
        externalId: randomUUID(),
        amountCents: -5000,
        occurredAt,
        day: dayAt(new Date(occurredAt), DEFAULT_TIME_ZONE),
        description: 'PAG*IFOOD',
        kind: 'ordinary',
        pending: false,
        installment: null,
        ...fields,
      });
    },
    removeLine(externalId) {
      lines = lines.filter((line) => line.externalId !== externalId);
    },
    setDown(down) {
      isDown = down;
    },
    signWebhook: (consentId) => ({
      body: consentId,
      headers: { [SIGNATURE_HEADER]: sign(consentId) },
    }),
  };
}
