import { isIP } from 'node:net';
import { getConnInfo } from '@hono/node-server/conninfo';
import type { Context as RequestContext } from 'hono';

export function clientAddress(c: RequestContext, trustedProxies: number): string {
  const peer = getConnInfo(c).remote.address ?? 'unknown';
  if (trustedProxies === 0) return peer;

  // Each proxy appends the address that it saw. Anything further left is the client's own word.
  const forwarded = c.req.header('x-forwarded-for')?.split(',').at(-trustedProxies)?.trim();
  return forwarded && isIP(forwarded) ? forwarded : peer;
}
