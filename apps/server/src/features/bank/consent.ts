import { randomUUID } from 'node:crypto';
import { consentReturnUrl, type NewConnection, type Takeover } from '@foiquanto/contracts/bank';
import { HOUR_MS } from '@foiquanto/domain/time';
import type { Context } from '../../context.ts';
import { found, Refusal } from '../../refusal.ts';
import { listAccounts } from '../accounts/accounts.ts';
import { raiseAlert } from '../alerts/alerts.ts';
import { recordConsent } from '../privacy/consents.ts';
import type { UserRow } from '../users/tables.ts';
import { askBank } from './access.ts';
import { feedsAccounts, findConnection, updateConnection } from './connections.ts';
import type { BankAccount } from './gateway.ts';
import { linkAccounts, offerTakeovers, releaseAccounts, unlinkedAmong } from './linked-accounts.ts';
import { connections, type ConnectionRow } from './tables.ts';

/** Banks refuse a consent that is not approved in this time. */
const APPROVAL_MS = HOUR_MS;

export async function startConnection(
  ctx: Context,
  user: UserRow,
  { institutionId }: NewConnection,
): Promise<ConnectionRow> {
  const institutions = await askBank(ctx, (bank) => bank.listInstitutions());
  const institution = institutions.find(({ id }) => id === institutionId);
  const institutionName = found(institution, 'Banco não encontrado.').name;
  const id = randomUUID();
  const returnUrl = consentReturnUrl(id);
  const consent = await askBank(ctx, (bank) => bank.startConsent(institutionId, returnUrl));

  return ctx.db
    .insert(connections)
    .values({
      id,
      userId: user.id,
      institutionId,
      institutionName,
      externalId: consent.id,
      consentUrl: consent.url,
      stage: 'awaitingConsent',
      bankAccounts: [],
      syncDueAt: new Date(ctx.clock.now().getTime() + APPROVAL_MS),
    })
    .returning()
    .get();
}

/** Links the accounts as the user chose, which makes the first sync due. */
export function confirmAccounts(
  ctx: Context,
  user: UserRow,
  connection: ConnectionRow,
  takeovers: Takeover[],
): void {
  if (connection.stage !== 'awaitingTakeovers') {
    throw new Refusal('conflict', 'Essa conexão não tem contas a confirmar.');
  }
  ctx.commit(() => {
    linkAccounts(ctx, user, connection, takeovers);
    updateConnection(ctx, connection.id, { stage: 'syncing', syncDueAt: ctx.clock.now() });
  });
}

function acceptConsent(ctx: Context, user: UserRow, id: string, bankAccounts: BankAccount[]): void {
  const connection = findConnection(ctx, id);
  // The webhook and the user's return can both get here.
  if (connection?.stage !== 'awaitingConsent') return;
  recordConsent(ctx, user, {
    purpose: 'openFinance',
    subject: connection.institutionName,
    given: true,
  });

  const held = listAccounts(ctx, user);
  if (unlinkedAmong(bankAccounts, held).length === 0) {
    updateConnection(ctx, id, { stage: 'noNewAccounts', syncDueAt: null });
    return;
  }
  const changes = { stage: 'awaitingTakeovers', bankAccounts, syncDueAt: null } as const;
  updateConnection(ctx, id, changes);
  if (offerTakeovers(bankAccounts, held).length === 0) {
    confirmAccounts(ctx, user, { ...connection, ...changes }, []);
  }
}

function endConsent(ctx: Context, user: UserRow, id: string): void {
  const connection = findConnection(ctx, id);
  if (!connection || connection.stage === 'consentEnded') return;
  releaseAccounts(ctx, user, id);
  updateConnection(ctx, id, { stage: 'consentEnded', syncDueAt: null });
  raiseAlert(ctx, user, {
    kind: 'sync',
    title: `${connection.institutionName} parou de sincronizar`,
    detail: 'A autorização terminou. Conecte de novo em Contas e cartões.',
  });
}

/** Coming back from the consent page proves nothing, so the bank is always asked. */
export async function checkConsent(
  ctx: Context,
  user: UserRow,
  connection: ConnectionRow,
): Promise<void> {
  const { id, externalId, stage } = connection;
  const status = await askBank(ctx, (bank) => bank.getConsent(externalId));

  if (status === 'ended' || (status === 'refused' && feedsAccounts(connection))) {
    ctx.commit(() => endConsent(ctx, user, id));
  } else if (status === 'refused') {
    updateConnection(ctx, id, { stage: 'consentRefused', syncDueAt: null });
  } else if (status === 'authorised' && stage === 'awaitingConsent') {
    const bankAccounts = await askBank(ctx, (bank) => bank.listAccounts(externalId));
    ctx.commit(() => acceptConsent(ctx, user, id, bankAccounts));
  }
}
