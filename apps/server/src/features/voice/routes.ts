import { LIMITS } from '@foiquanto/domain/limits';
import { Hono } from 'hono';
import type { Context } from '../../context.ts';
import { readUpload, uploadLimit } from '../../http/upload.ts';
import type { SignedIn } from '../auth/guard.ts';
import { readDictation } from './dictation.ts';
import { AUDIO_TOO_LARGE, transcribe } from './transcribe.ts';

export function voiceRoutes(ctx: Context): Hono<SignedIn> {
  const limit = uploadLimit(LIMITS.audioBytes, AUDIO_TOO_LARGE);
  return new Hono<SignedIn>().post('/dictations', limit, async (c) => {
    const transcript = await transcribe(ctx, await readUpload(c.req));
    return c.json(readDictation(ctx, c.var.user, transcript));
  });
}
