import {
  linkRequestSchema,
  linkSchema,
  signInSchema,
  signUpSchema,
  type Session,
} from '@foiquanto/contracts/auth';
import { Hono, type Context as RequestContext, type Next } from 'hono';
import type { Context } from '../../context.ts';
import { clientAddress } from '../../http/client-address.ts';
import { readBody, readQuery } from '../../http/request.ts';
import { createRateLimit } from '../../rate-limit.ts';
import { recordAccess } from '../privacy/access-records.ts';
import { presentUser } from '../users/present.ts';
import { CALLS_PER_ADDRESS, LINKS_PER_EMAIL, PASSWORD_GUESSES } from './limits.ts';
import { linkPage } from './link-page.ts';
import { signInByLink } from './link-sign-in.ts';
import { mailSignInLink } from './links.ts';
import { signIn, signUp } from './passwords.ts';
import type { Admission } from './sessions.ts';
import { bearerToken } from './tokens.ts';

export function signInRoutes(ctx: Context): Hono {
  const { appUrl, trustedProxies } = ctx.config;
  const calls = createRateLimit(CALLS_PER_ADDRESS);
  const guesses = createRateLimit(PASSWORD_GUESSES);
  const links = createRateLimit(LINKS_PER_EMAIL);

  async function limitByAddress(c: RequestContext, next: Next): Promise<void> {
    await calls.count(clientAddress(c, trustedProxies));
    await next();
  }

  function welcome(c: RequestContext, { user, token }: Admission): Session {
    recordAccess(ctx, user, clientAddress(c, trustedProxies));
    return { token, user: presentUser(ctx, user) };
  }

  return new Hono()
    .use('/auth/*', limitByAddress)
    .post('/auth/signup', async (c) => {
      const admission = await signUp(ctx, await readBody(c.req, signUpSchema));
      return c.json(welcome(c, admission), 201);
    })
    .post('/auth/signin', async (c) => {
      const credentials = await readBody(c.req, signInSchema);
      await guesses.count(credentials.email);
      const admission = await signIn(ctx, credentials);
      await guesses.reset(credentials.email);
      return c.json(welcome(c, admission));
    })
    .post('/auth/magic-link', async (c) => {
      const { email } = await readBody(c.req, linkRequestSchema);
      await links.count(email);
      await mailSignInLink(ctx, email);
      return c.body(null, 204);
    })
    .get('/auth/link', (c) => {
      const { token } = readQuery(c.req, linkSchema);
      c.header('cache-control', 'no-store');
      return c.html(linkPage(`${appUrl}verify?token=${token}`));
    })
    .post('/auth/verify', async (c) => {
      const { token } = await readBody(c.req, linkSchema);
      const bearer = bearerToken(c.req.header('authorization'));
      return c.json(welcome(c, signInByLink(ctx, token, bearer)));
    });
}
