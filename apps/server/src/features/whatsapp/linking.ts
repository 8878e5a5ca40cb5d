import { randomUUID } from 'node:crypto';
import {
  CODE_MINUTES,
  type NewWhatsAppNumber,
  type Verification,
} from '@foiquanto/contracts/whatsapp';
import { withNinthDigit } from '@foiquanto/domain/phone';
import { countOf } from '@foiquanto/domain/text';
import { addMinutes } from 'date-fns';
import type { Context } from '../../context.ts';
import { Refusal } from '../../refusal.ts';
import type { UserRow } from '../users/tables.ts';
import { countCodeRequest, drawCode, hashCode, sendCode } from './codes.ts';
import { requireGateway } from './gateway.ts';
import {
  getNumber,
  requireRoomForNumber,
  setNoticeConsent,
  updateNumber,
  type HeldNumber,
} from './numbers.ts';
import { linkedByE164 } from './senders.ts';
import { isSameSecret } from './signature.ts';
import { whatsAppNumbers as numbers, type NumberRow } from './tables.ts';

const CODE_ATTEMPTS = 5;

const EXPIRED = 'Esse código venceu. Peça um novo.';
const NO_ATTEMPTS_LEFT = `O código foi digitado errado ${CODE_ATTEMPTS} vezes. Peça um novo.`;

function requireNoOwner(ctx: Context, user: UserRow, e164: string): void {
  const linked = linkedByE164(ctx, e164);
  if (!linked) return;
  const account = linked.userId === user.id ? 'à sua conta' : 'a outra conta';
  throw new Refusal('conflict', `Esse número já está conectado ${account}.`, 'e164');
}

/** Sends a code to the number. Asking again for the same number replaces its code. */
export async function startLinking(
  ctx: Context,
  user: UserRow,
  { nonce, acceptsNotices, ...input }: NewWhatsAppNumber,
): Promise<HeldNumber> {
  const gateway = requireGateway(ctx);
  const e164 = withNinthDigit(input.e164);
  requireRoomForNumber(ctx, user);
  // Counted first, so that nobody can try number after number to learn who is a user.
  countCodeRequest(ctx, user.id, e164);
  requireNoOwner(ctx, user, e164);

  const code = drawCode();
  const accepted = await sendCode(ctx, gateway, input.e164, code);
  const awaitingCode = {
    codeHash: hashCode({ code, nonce }),
    codeExpiresAt: addMinutes(ctx.clock.now(), CODE_MINUTES),
    wrongCodes: 0,
    unreachable: false,
    waPhone: accepted.phone,
  };

  return ctx.commit(() => {
    const number = ctx.db
      .insert(numbers)
      .values({ ...awaitingCode, id: randomUUID(), userId: user.id, e164 })
      .onConflictDoUpdate({ target: [numbers.userId, numbers.e164], set: awaitingCode })
      .returning()
      .get();
    setNoticeConsent(ctx, number, acceptsNotices ?? number.acceptsNotices);
    return getNumber(ctx, user, number.id);
  });
}

/** Runs outside any commit, since a wrong code must stay counted when it is refused. */
function checkCode(ctx: Context, number: NumberRow, verification: Verification): void {
  const { codeHash, codeExpiresAt, wrongCodes } = number;
  if (wrongCodes >= CODE_ATTEMPTS) throw new Refusal('invalid', NO_ATTEMPTS_LEFT, 'code');
  if (!codeHash || !codeExpiresAt || codeExpiresAt <= ctx.clock.now()) {
    throw new Refusal('invalid', EXPIRED, 'code');
  }
  if (isSameSecret(hashCode(verification), codeHash)) return;

  updateNumber(ctx, number, { wrongCodes: wrongCodes + 1 });
  const attemptsLeft = CODE_ATTEMPTS - wrongCodes - 1;
  const wrong = `Código incorreto. Você tem mais ${countOf(attemptsLeft, 'tentativa', 'tentativas')}.`;
  throw new Refusal('invalid', attemptsLeft > 0 ? wrong : NO_ATTEMPTS_LEFT, 'code');
}

export function finishLinking(
  ctx: Context,
  user: UserRow,
  id: string,
  verification: Verification,
): HeldNumber {
  const number = getNumber(ctx, user, id);
  if (number.verifiedAt) return number;

  requireRoomForNumber(ctx, user);
  checkCode(ctx, number, verification);
  requireNoOwner(ctx, user, number.e164);
  updateNumber(ctx, number, {
    verifiedAt: ctx.clock.now(),
    codeHash: null,
    codeExpiresAt: null,
    unreachable: false,
  });
  return getNumber(ctx, user, id);
}
