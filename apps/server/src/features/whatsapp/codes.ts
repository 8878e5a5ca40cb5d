import { createHmac, randomInt } from 'node:crypto';
import { setTimeout as sleep } from 'node:timers/promises';
import { CODE_DIGITS, type Verification } from '@foiquanto/contracts/whatsapp';
import { DAY_MS, MINUTE_MS } from '@foiquanto/domain/time';
import type { Context } from '../../context.ts';
import { Refusal } from '../../refusal.ts';
import { codeOf, failureOf } from './failures.ts';
import type { Accepted, WhatsAppGateway } from './gateway.ts';
import { backoffMs } from './lanes.ts';
import { takeFromQuota, type Quota } from './tallies.ts';

/** Each code costs money, disturbs whoever has the number, and gives a guesser five more tries. */
const RESENDS: Quota = { name: 'code resends', times: 3, perMs: 10 * MINUTE_MS };
const CODES_BY_USER: Quota = { name: 'codes by user', times: 10, perMs: DAY_MS };
/** More than one user can ask for, so that no single account can keep a number's owner out. */
const CODES_TO_NUMBER: Quota = { name: 'codes to number', times: 15, perMs: DAY_MS };

const SEND_RETRIES = 2;

const TOO_SOON = 'Você pediu vários códigos seguidos. Espere 10 minutos para pedir outro.';
const TOO_MANY = 'Foram pedidos códigos demais. Tente de novo em 24 horas.';
const NOT_ON_WHATSAPP = 'Não consegui mandar mensagem para esse número. Ele tem WhatsApp?';
const NOT_SENT = 'Não deu para enviar o código agora. Tente de novo em instantes.';

export function drawCode(): string {
  return String(randomInt(10 ** CODE_DIGITS)).padStart(CODE_DIGITS, '0');
}

export function hashCode({ code, nonce = '' }: Verification): string {
  return createHmac('sha256', nonce).update(code).digest('hex');
}

export function countCodeRequest(ctx: Context, userId: string, e164: string): void {
  // A refusal rolls back what the other quotas had counted.
  ctx.commit(() => {
    const isWithinDay =
      takeFromQuota(ctx, CODES_BY_USER, userId) && takeFromQuota(ctx, CODES_TO_NUMBER, e164);
    if (!isWithinDay) throw new Refusal('tooManyRequests', TOO_MANY);
    if (!takeFromQuota(ctx, RESENDS, userId + e164)) throw new Refusal('tooManyRequests', TOO_SOON);
  });
}

/** Sent while the user waits and never queued, so that the code itself is stored nowhere. */
export async function sendCode(
  ctx: Context,
  gateway: WhatsAppGateway,
  e164: string,
  code: string,
): Promise<Accepted> {
  for (let retries = 0; ; retries += 1) {
    try {
      return await gateway.send(e164, { form: 'template', template: 'code', text: code });
    } catch (error) {
      const failure = failureOf(codeOf(error));
      if (failure === 'unreachable') throw new Refusal('invalid', NOT_ON_WHATSAPP, 'e164');
      ctx.log.error({ err: error, failure }, 'WhatsApp code not sent');
      const mayPass = failure === 'fault' || failure === 'outage';
      if (!mayPass || retries === SEND_RETRIES) throw new Refusal('unavailable', NOT_SENT);
      await sleep(backoffMs(retries));
    }
  }
}
