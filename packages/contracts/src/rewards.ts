import { ACHIEVEMENT_CODES } from '@foiquanto/domain/achievements';
import { CHALLENGE_STATUSES, XP_REASONS } from '@foiquanto/domain/rewards';
import { z } from 'zod';
import { daySchema, idSchema, instantSchema } from './common.ts';

export const progressSchema = z.object({ xp: z.int(), level: z.int(), streakDays: z.int() });
export type Progress = z.infer<typeof progressSchema>;

const challengeSchema = z.object({
  id: idSchema,
  weekStart: daySchema,
  description: z.string(),
  /** The most that may be spent, in centavos. */
  targetValue: z.int(),
  /** What has been spent, in centavos. */
  progress: z.int(),
  status: z.enum(CHALLENGE_STATUSES),
});
export type Challenge = z.infer<typeof challengeSchema>;

const xpGainSchema = z.object({
  reason: z.enum(XP_REASONS),
  description: z.string(),
  xp: z.int(),
  day: daySchema,
});
export type XpGain = z.infer<typeof xpGainSchema>;

export const achievementCodeSchema = z.enum(ACHIEVEMENT_CODES);

export const rewardsSchema = progressSchema.extend({
  achievements: z.array(z.object({ code: achievementCodeSchema, unlockedAt: instantSchema })),
  /** The latest few, newest first; the history likewise. */
  challenges: z.array(challengeSchema),
  history: z.array(xpGainSchema),
});
export type Rewards = z.infer<typeof rewardsSchema>;
