// SKELETON
import { Hono } from 'hono';
import type { Context } from '../../context.ts';
export function storeWebhookRoutes(ctx: Context): Hono {
  return new Hono();
}
