// Opens a scenario of the preview and waits until it has been played.

import type { Browser, Page } from 'playwright-core';

export interface Variant {
  theme: 'light' | 'dark';
  language: 'en' | 'cs';
  width: number;
  height: number;
  pixelRatio?: number;
}

const START_TIME = '2027-01-11T14:32:10';
const SETTLE_MS = 350;

/** `problems` collects the page's errors and warnings for as long as it is open. */
export async function openPage(
  browser: Browser,
  url: string,
  { width, height, pixelRatio }: Omit<Variant, 'theme' | 'language'>,
) {
  const page = await browser.newPage({
    viewport: { width, height },
    deviceScaleFactor: pixelRatio,
    locale: 'en-GB',
    timezoneId: 'Europe/Prague',
  });
  const problems: string[] = [];
  page.on('pageerror', error => problems.push(error.message));
  page.on('console', message => {
    if (message.type() === 'error' || message.type() === 'warning') problems.push(message.text());
  });
  await page.goto(url);
  await page.waitForSelector('body[data-ready]', { timeout: 60_000 }).catch(async () => {
    await page.close();
    throw new Error(`${url} did not become ready: ${problems.join('; ')}`);
  });
  return { page, problems };
}

export async function openScenario(
  browser: Browser,
  baseUrl: string,
  scenario: string,
  variant: Variant,
) {
  const query = new URLSearchParams({
    scenario,
    theme: variant.theme,
    language: variant.language,
    time: START_TIME,
  });
  const opened = await openPage(browser, `${baseUrl}?${query}`, variant);
  await waitUntilSettled(opened.page);
  return opened;
}

export async function waitUntilSettled(page: Page): Promise<void> {
  await page.evaluate('document.fonts.ready');
  await page.waitForTimeout(SETTLE_MS);
}
