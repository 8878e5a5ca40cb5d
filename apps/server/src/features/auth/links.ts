import { MINUTE_MS } from '@foiquanto/domain/time';
import { and, eq, gt, lte } from 'drizzle-orm';
import type { Context } from '../../context.ts';
import { Refusal } from '../../refusal.ts';
import type { UserRow } from '../users/tables.ts';
import { findUserByEmail, getUser } from '../users/users.ts';
import { confirmationMail, noAccountMail, signInMail, type Link } from './mails.ts';
import { signInLinks } from './tables.ts';
import { hashToken, newToken } from './tokens.ts';

export const LINK_MINUTES = 15;

function issueLink(ctx: Context, user: UserRow): Link {
  const token = newToken();
  const expiresAt = new Date(ctx.clock.now().getTime() + LINK_MINUTES * MINUTE_MS);
  const link = { tokenHash: hashToken(token), userId: user.id, expiresAt };
  ctx.db.insert(signInLinks).values(link).run();
  return { url: `${ctx.config.publicUrl}/auth/link?token=${token}`, minutes: LINK_MINUTES };
}

/** Sign-up does not wait for the mail: the user can ask for another link at any time. */
export function mailConfirmationLink(ctx: Context, user: UserRow): void {
  const { mailer } = ctx;
  if (!mailer) return;
  const mail = confirmationMail(user.email, issueLink(ctx, user));
  ctx.afterCommit(() => {
    mailer.send(mail).catch((err: unknown) => ctx.log.error({ err }, 'confirmation not mailed'));
  });
}

/** An unknown address is mailed too, so that neither the answer nor its delay tells who has an account. */
export async function mailSignInLink(ctx: Context, email: string): Promise<void> {
  if (!ctx.mailer) {
    throw new Refusal('unavailable', 'O envio de links está indisponível no momento.');
  }
  const user = findUserByEmail(ctx, email);
  const mail = user ? signInMail(email, issueLink(ctx, user)) : noAccountMail(email);
  try {
    await ctx.mailer.send(mail);
  } catch (err) {
    ctx.log.error({ err }, 'sign-in link not mailed');
    throw new Refusal('unavailable', 'Não deu para enviar o e-mail. Tente de novo em instantes.');
  }
}

/** Uses a link up, and returns the user it was mailed to. */
export function spendLink(ctx: Context, token: string): UserRow {
  const { tokenHash, expiresAt } = signInLinks;
  const link = ctx.db
    .delete(signInLinks)
    .where(and(eq(tokenHash, hashToken(token)), gt(expiresAt, ctx.clock.now())))
    .returning()
    .get();
  if (!link) throw new Refusal('invalid', 'Esse link não vale mais. Peça um novo.');
  return getUser(ctx, link.userId);
}

export function purgeExpiredLinks(ctx: Context): void {
  ctx.db.delete(signInLinks).where(lte(signInLinks.expiresAt, ctx.clock.now())).run();
}
