// SKELETON
import { Hono } from 'hono';
import type { Context } from '../../context.ts';
import type { SignedIn } from '../auth/guard.ts';
export function billingRoutes(ctx: Context): Hono<SignedIn> {
  return new Hono<SignedIn>();
}
