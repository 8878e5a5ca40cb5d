import { existsSync, readFileSync } from 'node:fs';
import { join, resolve } from 'node:path';
import { z } from 'zod';
import type { Config } from './context.ts';
import { KEY_PATTERN } from './database/open.ts';
import { SetupError } from './setup-error.ts';

export type Environment = Record<string, string | undefined>;

export const textSetting = z.string('must be set');

export const webAddressSetting = z
  .url({ protocol: /^https?$/, error: 'must be an http or https address' })
  .transform((url) => url.replace(/\/+$/, ''));

export const fileSetting = textSetting
  .refine(existsSync, 'must be the path of a file')
  .transform((path) => readFileSync(path));

export const wholeNumberSetting = textSetting
  .regex(/^\d+$/, 'must be a whole number')
  .transform(Number);

const KEY_ADVICE = 'must be 64 hex digits; make one with `openssl rand -hex 32`';

const coreSchema = z.object({
  DATA_KEY: z.string(KEY_ADVICE).regex(KEY_PATTERN, KEY_ADVICE),
  DATA_DIR: textSetting.default('data'),
  BACKUP_DIR: textSetting.optional(),
  HOST: textSetting.default('127.0.0.1'),
  PORT: wholeNumberSetting.refine((port) => port <= 65_535, 'must be at most 65535').default(3000),
  PUBLIC_URL: webAddressSetting.optional(),
  TRUSTED_PROXIES: wholeNumberSetting.default(0),
  CONTROLLER_NAME: textSetting.default('Foi Quanto'),
  CONTROLLER_EMAIL: z.email('must be an e-mail address').optional(),
});

/** Throws a message that names every setting at fault. An empty setting counts as unset. */
export function readSettings<Schema extends z.ZodObject>(
  schema: Schema,
  env: Environment,
): z.output<Schema> {
  const given = Object.entries(env).filter(([, value]) => value !== '');
  const result = schema.safeParse(Object.fromEntries(given));
  if (result.success) return result.data;
  const faults = result.error.issues.map(({ path, message }) => `${String(path[0])} ${message}.`);
  throw new SetupError(faults.join('\n'));
}

export function readConfig(env: Environment): Config {
  const settings = readSettings(coreSchema, env);
  return {
    dataKey: settings.DATA_KEY,
    dataDir: resolve(settings.DATA_DIR),
    backupDir: resolve(settings.BACKUP_DIR ?? join(settings.DATA_DIR, 'backups')),
    host: settings.HOST,
    port: settings.PORT,
    publicUrl: settings.PUBLIC_URL ?? `http://localhost:${settings.PORT}`,
    appUrl: 'foiquanto://',
    trustedProxies: settings.TRUSTED_PROXIES,
    controller: { name: settings.CONTROLLER_NAME, email: settings.CONTROLLER_EMAIL ?? null },
  };
}
