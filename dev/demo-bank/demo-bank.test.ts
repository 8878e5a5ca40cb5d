import { createFakeClock } from '@foiquanto/test/fakes/clock';
import { expect, test } from 'vitest';
import { createDemoBank } from './demo-bank.ts';

test.each([
  ['authorise', 'authorised'],
  ['refuse', 'refused'],
])('answering "%s" on the consent page leaves it %s, with a way back', async (answer, status) => {
  const { gateway, routes } = createDemoBank(createFakeClock(), 'https://foiquanto.example');
  const { id, url } = await gateway.startConsent('demo', 'foiquanto://bank/1');

  const page = await routes.request(url, { method: 'POST', body: new URLSearchParams({ answer }) });

  expect(await gateway.getConsent(id)).toBe(status);
  expect(await page.text()).toContain('href="foiquanto://bank/1"');
});
