// Whole jobs, done with a mouse in real time on the dev server that `npm run dev` starts.

import assert from 'node:assert/strict';
import path from 'node:path';
import { after, afterEach, before, test } from 'node:test';
import { createSampleStrokes } from '../../dev/sampleSignature';
import { JANA, PETR } from '../../dev/testLogins';
import { launchBrowser } from '../../scripts/browser/launchBrowser';
import { openPage } from '../../scripts/browser/openScenario';
import { getControlPositions } from './pageChecks';

let server;
let browser;
let page;
let problems;

before(async () => {
  const { createServer } = await import('vite');
  const configFile = path.resolve(__dirname, '../../dev/preview/vite.config.mts');
  server = await createServer({
    configFile,
    logLevel: 'warn',
    server: { port: 0 },
  });
  await server.listen();
  browser = await launchBrowser();
});

afterEach(async () => {
  await page.close();
  assert.deepEqual(problems, []);
});

after(async () => {
  await browser.close();
  await server.close();
});

async function openPreview(query = '') {
  const url = `${server.resolvedUrls.local[0]}?${query}`;
  ({ page, problems } = await openPage(browser, url, { width: 1280, height: 900 }));
}

async function tap(name, role = 'button') {
  await page.locator('#app').getByRole(role, { name, exact: true }).click();
}

function pressOnPanel(name) {
  return page.locator('#panel').getByRole('button', { name }).click();
}

function see(text) {
  return page.locator('#app').getByText(text).filter({ visible: true }).first().waitFor();
}

async function logIn({ name, pin }) {
  await tap(new RegExp(name), 'radio');
  for (const digit of pin) await tap(digit);
  await tap('Log in');
}

async function drawSignature() {
  const pad = await page.getByRole('img', { name: 'Signature pad' }).boundingBox();
  for (const [first, ...rest] of createSampleStrokes(120)) {
    await page.mouse.move(pad.x + first.x, pad.y + first.y);
    await page.mouse.down();
    for (const { x, y } of rest) await page.mouse.move(pad.x + x, pad.y + y);
    await page.mouse.up();
  }
}

test('a new user pairs, logs in, drives through a drop, takes cash and logs out', async () => {
  await openPreview();
  await tap(/Meter 4F21/);
  await logIn(JANA);
  await tap('Start trip');
  await see('Staroměstské náměstí');
  await pressOnPanel('Drop for 10 s');
  await see('Connection lost. Reconnecting…');
  await see('Connected');
  await tap('Stop');
  await tap('Cash');
  await see('Cash · not printed');
  await tap('Log out');
  await see('1 trip');

  await page.getByTestId('meter-display').getByText('NO ID').waitFor();
});

test('an installer gets from an empty phone to a receipt with the drawn signature', async () => {
  await openPreview('scenario=first-launch');
  await tap(/Meter 9C07/);
  await tap('Add driver');
  await page.getByRole('textbox', { name: 'Name' }).fill(PETR.name);
  await page.getByRole('textbox', { name: 'Meter driver ID' }).fill(String(PETR.meterDriverId));
  await tap('Save');
  await drawSignature();
  const previewedPixels = await page
    .getByRole('img', { name: 'Signature', exact: true })
    .locator('path')
    .getAttribute('d');
  await tap('Save');
  await logIn(PETR);
  await tap('Start trip');
  await tap('Stop');
  await tap('Card');

  const paper = page.getByTestId('paper');
  assert.match(await paper.innerText(), /A1B2C3.*Řidič: Petr Dvořák/s);
  assert.ok(previewedPixels.length > 1_000);
  assert.equal(await paper.locator('path').getAttribute('d'), previewedPixels);
});

test('a reload during a card payment asks the driver and then prints one receipt', async () => {
  await openPreview();
  await tap(/Meter 4F21/);
  await logIn(JANA);
  await tap('Start trip');
  await tap('Stop');
  await page.getByLabel('Next card result').selectOption('chargedNoResult');
  await tap('Card');
  await see('Finish the payment in the payment app');
  await page.reload();
  await tap('Yes, approved');
  await see('Receipt printed');

  assert.equal(await page.getByTestId('paper').count(), 1);
});

test('a declined card is followed by cash', async () => {
  await openPreview('scenario=card-declined');
  await tap('Card');
  await see('Card declined');
  await tap('Cash');
  await tap('Print receipt');

  assert.match(await page.getByTestId('paper').innerText(), /250,00 Kč\s+Placeno\s+hotově/);
});

test('a sheet closes on a swipe down', async () => {
  await openPreview('scenario=settings-language');
  const title = page.getByRole('dialog').getByRole('heading');
  await title.hover();
  const { x, y } = await title.boundingBox();
  await page.mouse.move(x + 175, y - 20);
  await page.mouse.down();
  await page.mouse.move(x + 175, y + 220, { steps: 10 });
  await page.mouse.up();

  await page.getByRole('dialog').waitFor({ state: 'detached' });
});

for (const scenario of ['meter-free', 'meter-occupied', 'card-approved', 'trips', 'login']) {
  test(`the connection banner moves no button in ${scenario}`, async () => {
    await openPreview(`scenario=${scenario}`);
    const positions = await getControlPositions(page);
    await pressOnPanel('Out of reach');
    await see(/Reconnecting…|Searching…/);

    assert.deepEqual(await getControlPositions(page), positions);
  });
}
