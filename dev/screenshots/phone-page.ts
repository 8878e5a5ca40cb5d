import { join } from 'node:path';
import { fileURLToPath } from 'node:url';
import type { Browser, Page, Route } from 'playwright-core';

const FONTS = { 400: 'Regular', 500: 'Medium', 600: 'SemiBold', 700: 'Bold' };
const BUNDLE_FOLDERS = /^\/(_expo|assets)\//;

/** Undoes what a browser adds to controls and a phone does not. */
const PHONE_CONTROLS = `
  * { outline: none }
  input, textarea { min-width: 0 }
  textarea { field-sizing: content }
  [type=checkbox]:not(:checked) + div { background: none }`;

/** Serves the bundle on the server's own origin, and lets the API's requests through. */
async function serveBundle(route: Route, bundleDir: string): Promise<void> {
  const { pathname } = new URL(route.request().url());
  if (route.request().isNavigationRequest()) {
    await route.fulfill({ path: join(bundleDir, 'index.html') });
  } else if (BUNDLE_FOLDERS.test(pathname)) {
    await route.fulfill({ path: join(bundleDir, decodeURIComponent(pathname)) });
  } else {
    await route.fallback();
  }
}

/** Inter stands in for the phone's typeface, under a name that react-native-web asks for. */
export async function dressAsPhone(page: Page): Promise<void> {
  const rules = [PHONE_CONTROLS];
  for (const [weight, style] of Object.entries(FONTS)) {
    const file = `@expo-google-fonts/inter/${weight}${style}/Inter_${weight}${style}.ttf`;
    const path = fileURLToPath(import.meta.resolve(file));
    await page.route(`**/fonts/${weight}`, (route) => route.fulfill({ path }));
    rules.push(
      `@font-face { font-family: "Segoe UI"; font-weight: ${weight}; src: url(/fonts/${weight}); size-adjust: 94% }`,
    );
  }
  await page.addStyleTag({ content: rules.join('\n') });
}

/** A page with a phone's size and safe areas. */
export async function openPhonePage(
  browser: Browser,
  bundleDir: string,
  width: number,
): Promise<Page> {
  const page = await browser.newPage({
    viewport: { width, height: Math.round((width * 844) / 390) },
    deviceScaleFactor: 2,
    reducedMotion: 'reduce',
    locale: 'pt-BR',
    permissions: ['local-network-access'],
  });
  page.setDefaultTimeout(15_000);
  const devTools = await page.context().newCDPSession(page);
  await devTools.send('Emulation.setSafeAreaInsetsOverride', { insets: { top: 47, bottom: 34 } });
  await page.route('**/*', (route) => serveBundle(route, bundleDir));
  return page;
}
