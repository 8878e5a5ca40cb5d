import type { Credentials, PasswordChange } from '@foiquanto/contracts/auth';
import { MINUTE_MS } from '@foiquanto/domain/time';
import { hash, verify } from '@node-rs/argon2';
import type { Context } from '../../context.ts';
import { Refusal } from '../../refusal.ts';
import { recordConsent } from '../privacy/consents.ts';
import { createUser, findUserByEmail, updateUser } from '../users/users.ts';
import { LINK_MINUTES, mailConfirmationLink } from './links.ts';
import {
  endOtherSessions,
  isStillOpen,
  openSession,
  SESSION_ENDED,
  type ActiveSession,
  type Admission,
} from './sessions.ts';

async function matches(passwordHash: string | null, password: string): Promise<boolean> {
  if (passwordHash !== null) return verify(passwordHash, password);
  // Having no password to check takes as long as checking a wrong one.
  await hash(password);
  return false;
}

export async function signUp(ctx: Context, { email, password }: Credentials): Promise<Admission> {
  const passwordHash = await hash(password);
  return ctx.commit(() => {
    if (findUserByEmail(ctx, email)) {
      throw new Refusal('conflict', 'Já existe uma conta com esse e-mail.', 'email');
    }
    const user = createUser(ctx, email, passwordHash);
    recordConsent(ctx, user, { purpose: 'service', given: true });
    mailConfirmationLink(ctx, user);
    return { user, token: openSession(ctx, user.id, 'signUp') };
  });
}

export async function signIn(ctx: Context, { email, password }: Credentials): Promise<Admission> {
  const user = findUserByEmail(ctx, email);
  const isRight = await matches(user?.passwordHash ?? null, password);
  // The password may have been replaced, or the account deleted, during the check.
  if (!user || !isRight || findUserByEmail(ctx, email)?.passwordHash !== user.passwordHash) {
    throw new Refusal('unauthorized', 'E-mail ou senha incorretos.');
  }
  return { user, token: openSession(ctx, user.id, 'password') };
}

export function asksForCurrentPassword(ctx: Context, { user, session }: ActiveSession): boolean {
  const ageMs = ctx.clock.now().getTime() - session.createdAt.getTime();
  const justUsedLink = session.openedBy === 'link' && ageMs < LINK_MINUTES * MINUTE_MS;
  return user.passwordHash !== null && !justUsedLink;
}

export async function changePassword(
  ctx: Context,
  active: ActiveSession,
  { currentPassword = '', password }: PasswordChange,
): Promise<void> {
  const { user, session } = active;
  if (asksForCurrentPassword(ctx, active) && !(await matches(user.passwordHash, currentPassword))) {
    throw new Refusal('invalid', 'A senha atual não confere.', 'currentPassword');
  }
  const passwordHash = await hash(password);
  ctx.commit(() => {
    // The account may have been taken back from this session while the request was under way.
    if (!isStillOpen(ctx, session)) throw new Refusal('unauthorized', SESSION_ENDED);
    updateUser(ctx, user.id, { passwordHash });
    endOtherSessions(ctx, session);
  });
}
