// Every scenario reaches its state with a clean console, fits the screen and is accessible.

import assert from 'node:assert/strict';
import { after, before, describe, test } from 'node:test';
import { SCENARIOS } from '../../dev/scenarios';
import { launchBrowser } from '../../scripts/browser/launchBrowser';
import { openScenario, type Variant } from '../../scripts/browser/openScenario';
import { servePreview } from '../../scripts/browser/servePreview';
import { findAxeViolations, findHorizontalOverflow, findSmallTargets } from './pageChecks';

const VARIANTS: Variant[] = [
  { theme: 'light', language: 'en', width: 390, height: 844 },
  { theme: 'dark', language: 'cs', width: 320, height: 568 },
];

let server;
let browser;

before(async () => {
  server = await servePreview();
  browser = await launchBrowser();
});

after(async () => {
  await browser.close();
  await server.close();
});

for (const variant of VARIANTS) {
  describe(`${variant.width} px, ${variant.theme}, ${variant.language}`, { concurrency: 2 }, () => {
    for (const name of Object.keys(SCENARIOS)) {
      test(name, async () => {
        const { page, problems } = await openScenario(browser, server.url, name, variant);
        const findings = [
          ...(await findHorizontalOverflow(page)).map(text => `overflow: ${text}`),
          ...(await findSmallTargets(page)).map(text => `under 48 px: ${text}`),
          ...(await findAxeViolations(page)),
          ...problems,
        ];
        await page.close();
        assert.deepEqual(findings, []);
      });
    }
  });
}
