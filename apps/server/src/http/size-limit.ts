import type { MiddlewareHandler } from 'hono';
import { bodyLimit } from 'hono/body-limit';
import { Refusal } from '../refusal.ts';

export function sizeLimit(maxSize: number, message: string): MiddlewareHandler {
  const refuse = (): never => {
    throw new Refusal('tooLarge', message);
  };
  const limitStream = bodyLimit({ maxSize, onError: refuse });

  // Hono opens every body as a stream. Left unread, that stalls the connection's next request.
  return (c, next) => {
    if (c.req.header('transfer-encoding')) return limitStream(c, next);
    return Number(c.req.header('content-length')) > maxSize ? refuse() : next();
  };
}
