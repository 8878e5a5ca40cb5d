// SKELETON
import { Hono } from 'hono';
import type { Context } from '../../context.ts';
export function signInRoutes(ctx: Context): Hono {
  return new Hono();
}
