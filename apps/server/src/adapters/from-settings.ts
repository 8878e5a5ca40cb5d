import { z } from 'zod';
import type { Mailer } from '../features/auth/mailer.ts';
import type { Store } from '../features/billing/stores.ts';
import type { Speech } from '../features/voice/speech.ts';
import type { WhatsAppGateway } from '../features/whatsapp/gateway.ts';
import type { Services } from '../services.ts';
import {
  fileSetting,
  readSettings,
  textSetting,
  webAddressSetting,
  wholeNumberSetting,
  type Environment,
} from '../settings.ts';
import { ownReader } from './own-reader.ts';
import { systemClock } from './system-clock.ts';
import { tesseractOcr } from './tesseract.ts';
import { createWhatsAppCloud, GRAPH_API_URL } from './whatsapp-cloud.ts';
import { createWhisper } from './whisper.ts';

const mailSchema = z.object({
  SMTP_URL: z.url({ protocol: /^smtps?$/, error: 'must be an smtp or smtps address' }),
  MAIL_FROM: textSetting.optional(),
});

const whatsAppSchema = z.object({
  WHATSAPP_API_URL: webAddressSetting.default(GRAPH_API_URL),
  WHATSAPP_PHONE_NUMBER_ID: textSetting,
  WHATSAPP_ACCESS_TOKEN: textSetting,
  WHATSAPP_APP_SECRET: textSetting,
  WHATSAPP_VERIFY_TOKEN: textSetting,
});

const speechSchema = z.object({ WHISPER_URL: webAddressSetting });

const appStoreSchema = z.object({
  APP_STORE_BUNDLE_ID: textSetting,
  APP_STORE_APP_ID: wholeNumberSetting,
  APP_STORE_ISSUER_ID: textSetting,
  APP_STORE_KEY_ID: textSetting,
  APP_STORE_KEY_FILE: fileSetting,
  APP_STORE_ROOT_CERTIFICATE_FILE: fileSetting,
});

const googlePlaySchema = z.object({
  GOOGLE_PLAY_PACKAGE_NAME: textSetting,
  GOOGLE_PLAY_ACCOUNT_EMAIL: textSetting,
  GOOGLE_PLAY_KEY_FILE: fileSetting,
});

/** A service with none of its settings is off. One with only some of them is a mistake. */
function settingsOf<Schema extends z.ZodObject>(
  schema: Schema,
  env: Environment,
): z.output<Schema> | null {
  const isWanted = Object.keys(schema.shape).some((name) => env[name]);
  return isWanted ? readSettings(schema, env) : null;
}

// The mail and store libraries are large, so each is loaded only once it is set up.

async function mailerFrom(env: Environment, publicUrl: string): Promise<Mailer | null> {
  const settings = settingsOf(mailSchema, env);
  if (!settings) return null;
  const from = settings.MAIL_FROM ?? `Foi Quanto <nao-responda@${new URL(publicUrl).hostname}>`;
  const { createSmtpMailer } = await import('./smtp.ts');
  return createSmtpMailer({ url: settings.SMTP_URL, from });
}

function whatsAppFrom(env: Environment): WhatsAppGateway | null {
  const settings = settingsOf(whatsAppSchema, env);
  if (!settings) return null;
  return createWhatsAppCloud({
    apiUrl: settings.WHATSAPP_API_URL,
    phoneNumberId: settings.WHATSAPP_PHONE_NUMBER_ID,
    accessToken: settings.WHATSAPP_ACCESS_TOKEN,
    appSecret: settings.WHATSAPP_APP_SECRET,
    verifyToken: settings.WHATSAPP_VERIFY_TOKEN,
  });
}

function speechFrom(env: Environment): Speech | null {
  const settings = settingsOf(speechSchema, env);
  return settings && createWhisper(settings.WHISPER_URL);
}

async function appStoreFrom(env: Environment): Promise<Store | null> {
  const settings = settingsOf(appStoreSchema, env);
  if (!settings) return null;
  const { createAppStore } = await import('./app-store.ts');
  return createAppStore({
    bundleId: settings.APP_STORE_BUNDLE_ID,
    appId: settings.APP_STORE_APP_ID,
    issuerId: settings.APP_STORE_ISSUER_ID,
    keyId: settings.APP_STORE_KEY_ID,
    signingKey: settings.APP_STORE_KEY_FILE.toString(),
    rootCertificate: settings.APP_STORE_ROOT_CERTIFICATE_FILE,
  });
}

async function googlePlayFrom(env: Environment): Promise<Store | null> {
  const settings = settingsOf(googlePlaySchema, env);
  if (!settings) return null;
  const { createGooglePlay } = await import('./google-play.ts');
  return createGooglePlay({
    packageName: settings.GOOGLE_PLAY_PACKAGE_NAME,
    accountEmail: settings.GOOGLE_PLAY_ACCOUNT_EMAIL,
    privateKey: settings.GOOGLE_PLAY_KEY_FILE.toString(),
  });
}

export async function servicesFromSettings(env: Environment, publicUrl: string): Promise<Services> {
  const apple = await appStoreFrom(env);
  const google = await googlePlayFrom(env);
  return {
    clock: systemClock,
    reader: ownReader,
    ocr: tesseractOcr,
    mailer: await mailerFrom(env, publicUrl),
    whatsapp: whatsAppFrom(env),
    speech: speechFrom(env),
    // Banks can only be reached through a licensed aggregator, and no adapter for one is included.
    bank: null,
    stores: apple || google ? { apple, google } : null,
  };
}
