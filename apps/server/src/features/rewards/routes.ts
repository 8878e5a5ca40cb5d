import { Hono } from 'hono';
import type { Context } from '../../context.ts';
import type { SignedIn } from '../auth/guard.ts';
import { rewardsOf } from './rewards.ts';

export function rewardRoutes(ctx: Context): Hono<SignedIn> {
  return new Hono<SignedIn>().get('/rewards', (c) => c.json(rewardsOf(ctx, c.var.user)));
}
