import { ERROR_STATUS, type ErrorReply } from '@foiquanto/contracts/errors';
import type { ErrorHandler } from 'hono';
import type { Context } from '../context.ts';
import { isStorageFault } from '../database/storage-fault.ts';
import { Refusal } from '../refusal.ts';

/** Logs what was not expected, and gives the user a message that reveals none of it. */
export function asRefusal(ctx: Context, error: unknown): Refusal {
  if (error instanceof Refusal) return error;
  ctx.log.error({ err: error }, 'request failed');
  if (isStorageFault(error)) {
    return new Refusal('unavailable', 'Não deu para salvar agora. Tente de novo em instantes.');
  }
  return new Refusal('internal', 'Algo deu errado por aqui. Tente de novo em instantes.');
}

export function answerErrors(ctx: Context): ErrorHandler {
  return (error, c) => {
    const { code, message, field } = asRefusal(ctx, error);
    return c.json({ error: { code, message, field } } satisfies ErrorReply, ERROR_STATUS[code]);
  };
}
