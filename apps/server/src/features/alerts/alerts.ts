import { randomUUID } from 'node:crypto';
import type { Alert } from '@foiquanto/contracts/alerts';
import { and, desc, eq, isNull, type SQL } from 'drizzle-orm';
import type { Context } from '../../context.ts';
import { emit } from '../../realtime.ts';
import { found } from '../../refusal.ts';
import type { UserRow } from '../users/tables.ts';
import { sendNotice } from '../whatsapp/notices.ts';
import { alerts, type AlertRow } from './tables.ts';

const SHOWN_ON_DASHBOARD = 2;

type NewAlert = Pick<Alert, 'kind' | 'title' | 'detail'>;

function presentAlert({ seq, userId, createdAt, readAt, ...shown }: AlertRow): Alert {
  return {
    ...shown,
    message: `${shown.title}. ${shown.detail}`,
    createdAt: createdAt.toISOString(),
    readAt: readAt?.toISOString() ?? null,
  };
}

/** An alert always shows in the app; the user's switch decides only whether it also goes out. */
export function raiseAlert(ctx: Context, user: UserRow, input: NewAlert): Alert {
  const row = { ...input, id: randomUUID(), userId: user.id, createdAt: ctx.clock.now() };
  const alert = presentAlert(ctx.db.insert(alerts).values(row).returning().get());
  emit(ctx, user.id, 'alert:new', alert);
  if (user.alertsEnabled) sendNotice(ctx, user, { kind: 'alert', text: alert.message });
  return alert;
}

/** Newest first. */
export function listAlerts(ctx: Context, user: UserRow, condition?: SQL): Alert[] {
  return ctx.db
    .select()
    .from(alerts)
    .where(and(eq(alerts.userId, user.id), condition))
    .orderBy(desc(alerts.seq))
    .all()
    .map(presentAlert);
}

export function unreadAlerts(ctx: Context, user: UserRow): Alert[] {
  return listAlerts(ctx, user, isNull(alerts.readAt)).slice(0, SHOWN_ON_DASHBOARD);
}

export function getAlert(ctx: Context, user: UserRow, id: string): Alert {
  const [alert] = listAlerts(ctx, user, eq(alerts.id, id));
  return found(alert, 'Alerta não encontrado.');
}

export function markAlert(ctx: Context, alert: Alert, readAt: Date | null): Alert {
  return presentAlert(
    ctx.db.update(alerts).set({ readAt }).where(eq(alerts.id, alert.id)).returning().get(),
  );
}

export function markAllAlertsRead(ctx: Context, user: UserRow): void {
  ctx.db
    .update(alerts)
    .set({ readAt: ctx.clock.now() })
    .where(and(eq(alerts.userId, user.id), isNull(alerts.readAt)))
    .run();
}

export function removeAlert(ctx: Context, alert: Alert): void {
  ctx.db.delete(alerts).where(eq(alerts.id, alert.id)).run();
}
