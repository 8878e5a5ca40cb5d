import { LIMITS } from '@foiquanto/domain/limits';
import { sql } from 'drizzle-orm';
import { Hono, type MiddlewareHandler } from 'hono';
import type { Context } from './context.ts';
import { accountRoutes } from './features/accounts/routes.ts';
import { alertRoutes } from './features/alerts/routes.ts';
import { chatRoutes } from './features/assistant/routes.ts';
import { requireSession } from './features/auth/guard.ts';
import { signInRoutes } from './features/auth/public-routes.ts';
import { sessionRoutes } from './features/auth/routes.ts';
import { bankWebhookRoutes } from './features/bank/public-routes.ts';
import { bankRoutes } from './features/bank/routes.ts';
import { billingRoutes } from './features/billing/routes.ts';
import { budgetRoutes } from './features/budgets/routes.ts';
import { calendarRoutes } from './features/calendar/routes.ts';
import { categoryRoutes } from './features/categories/routes.ts';
import { dashboardRoutes } from './features/dashboard/routes.ts';
import { forecastRoutes } from './features/forecast/routes.ts';
import { goalRoutes } from './features/goals/routes.ts';
import { privacyNoticeRoutes } from './features/privacy/public-routes.ts';
import { privacyRoutes } from './features/privacy/routes.ts';
import { receiptRoutes } from './features/receipts/routes.ts';
import { reportRoutes } from './features/reports/routes.ts';
import { rewardRoutes } from './features/rewards/routes.ts';
import { summaryRoutes } from './features/summary/routes.ts';
import { supportRoutes } from './features/support/routes.ts';
import { transactionRoutes } from './features/transactions/routes.ts';
import { userRoutes } from './features/users/routes.ts';
import { voiceRoutes } from './features/voice/routes.ts';
import { whatsAppWebhookRoutes } from './features/whatsapp/public-routes.ts';
import { whatsAppNumberRoutes } from './features/whatsapp/routes.ts';
import { answerErrors } from './http/errors.ts';
import { sizeLimit } from './http/size-limit.ts';
import { Refusal } from './refusal.ts';

const PUBLIC_ROUTES = [signInRoutes, privacyNoticeRoutes, whatsAppWebhookRoutes, bankWebhookRoutes];

const SIGNED_IN_ROUTES = [
  sessionRoutes,
  userRoutes,
  accountRoutes,
  categoryRoutes,
  transactionRoutes,
  dashboardRoutes,
  chatRoutes,
  whatsAppNumberRoutes,
  receiptRoutes,
  voiceRoutes,
  budgetRoutes,
  alertRoutes,
  forecastRoutes,
  goalRoutes,
  calendarRoutes,
  rewardRoutes,
  summaryRoutes,
  bankRoutes,
  reportRoutes,
  billingRoutes,
  privacyRoutes,
  supportRoutes,
];

/** These take more than a JSON body, and set their own limits. */
const LARGE_BODY_PATHS = new Set(['/webhooks/whatsapp', '/receipts', '/dictations']);

const jsonLimit = sizeLimit(LIMITS.jsonBytes, 'O pedido passa do limite de 64 KB.');
const limitBody: MiddlewareHandler = (c, next) =>
  LARGE_BODY_PATHS.has(c.req.path) ? next() : jsonLimit(c, next);

export function createApi(ctx: Context): Hono {
  const api = new Hono().onError(answerErrors(ctx));
  api.use(limitBody);

  api.get('/health', (c) => {
    ctx.db.get(sql`select count(*) from sqlite_schema`);
    return c.json({ status: 'ok' });
  });
  for (const routes of PUBLIC_ROUTES) api.route('/', routes(ctx));

  api.use(requireSession(ctx));
  for (const routes of SIGNED_IN_ROUTES) api.route('/', routes(ctx));

  return api.all('*', () => {
    throw new Refusal('notFound', 'Esse endereço não existe.');
  });
}
