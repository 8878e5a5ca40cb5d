import type { Context } from '../../context.ts';
import { disconnectBanks } from '../bank/disconnect.ts';
import type { UserRow } from '../users/tables.ts';
import { updateUser } from '../users/users.ts';
import { unlinkNumbers } from '../whatsapp/numbers.ts';
import { spendLink } from './links.ts';
import {
  endAllSessions,
  findSession,
  markOpenedByLink,
  openSession,
  type Admission,
} from './sessions.ts';

/** Anyone can sign up with someone else's address. Its owner's first link shuts them out. */
function claimAccount(ctx: Context, user: UserRow): void {
  updateUser(ctx, user.id, { passwordHash: null });
  endAllSessions(ctx, user);
  unlinkNumbers(ctx, user);
  disconnectBanks(ctx, user);
}

function confirmAddress(ctx: Context, user: UserRow, bearer: string): UserRow {
  if (user.emailConfirmedAt) return user;
  const current = findSession(ctx, bearer)?.session;
  const signedUpHere = current?.userId === user.id && current.openedBy === 'signUp';
  if (!signedUpHere) claimAccount(ctx, user);
  return updateUser(ctx, user.id, { emailConfirmedAt: ctx.clock.now() });
}

/** `bearer` is the session in which the link was opened, if any. One of this account's is kept. */
export function signInByLink(ctx: Context, linkToken: string, bearer: string): Admission {
  return ctx.commit(() => {
    const user = confirmAddress(ctx, spendLink(ctx, linkToken), bearer);
    const current = findSession(ctx, bearer)?.session;
    if (current?.userId !== user.id) return { user, token: openSession(ctx, user.id, 'link') };
    markOpenedByLink(ctx, current);
    return { user, token: bearer };
  });
}
