import { expect, test } from 'vitest';
import { servicesFromSettings } from './adapters/from-settings.ts';
import { readConfig } from './settings.ts';

const DATA_KEY = 'ab'.repeat(32);

async function setUp(env) {
  return servicesFromSettings(env, readConfig(env).publicUrl);
}

test('with only a key, every outside service is off', async () => {
  expect(await setUp({ DATA_KEY, SMTP_URL: '' })).toMatchObject({
    mailer: null,
    whatsapp: null,
    speech: null,
    bank: null,
    stores: null,
  });
});

test.each([
  ['DATA_KEY', undefined],
  ['DATA_KEY', 'segredo'],
  ['PORT', '80a'],
  ['PORT', '70000'],
  ['PUBLIC_URL', 'foiquanto.example'],
  ['TRUSTED_PROXIES', 'true'],
  ['SMTP_URL', 'https://mail.example'],
  ['WHISPER_URL', 'localhost:8080'],
  ['GOOGLE_PLAY_KEY_FILE', 'missing.pem'],
])('%s set to %s is refused by name', async (name, value) => {
  await expect(setUp({ DATA_KEY, [name]: value })).rejects.toThrow(`${name} must`);
});

test('a service that is half set up names what it lacks', async () => {
  await expect(setUp({ DATA_KEY, WHATSAPP_ACCESS_TOKEN: 'token' })).rejects.toThrow(
    'WHATSAPP_APP_SECRET must be set.',
  );
});
