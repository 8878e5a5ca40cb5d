import { setTimeout as sleep } from 'node:timers/promises';
import type { Page } from 'playwright-core';
import type { Stage } from './scene.ts';

const QUIET_MS = 400;
const MOST_ROUNDS = 40;

/** Gives the function that waits until the page has stopped making requests. */
export function watchRequests(page: Page): () => Promise<void> {
  let started = 0;
  let ended = 0;
  page.on('request', () => started++);
  page.on('requestfinished', () => ended++);
  page.on('requestfailed', () => ended++);

  return async () => {
    for (let round = 0; round < MOST_ROUNDS; round++) {
      const before = ended;
      await page.evaluate('new Promise((idle) => requestIdleCallback(idle, { timeout: 2000 }))');
      await sleep(QUIET_MS);
      if (started === before) return;
    }
    throw new Error('The page never stopped making requests.');
  };
}

export function createStage(page: Page): Stage {
  const exact = { exact: true };
  return {
    page,
    // The last match is the topmost, in a sheet or on the screen in front.
    tap: (name) =>
      page
        .getByLabel(name, exact)
        .or(page.getByText(name, exact))
        .filter({ visible: true })
        .last()
        .click(),
    fill: (label, text) => page.getByLabel(label, exact).last().fill(text),
    scrollTo: (text) => page.getByText(text).last().scrollIntoViewIfNeeded(),
    goOffline: () => page.evaluate('phone.network.setOnline(false)'),
  };
}
