// Renders the picture at the top of the README.

import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { launchBrowser } from '../browser/launchBrowser';
import { openScenario } from '../browser/openScenario';
import { servePreview } from '../browser/servePreview';
import { writeContactSheet } from './contactSheets';

const OUTPUT_FILE = path.resolve(__dirname, '../../docs/screens.png');
const PHONE = { width: 390, height: 780, pixelRatio: 2, language: 'en' } as const;
const SCREENS = [
  { scenario: 'first-launch', theme: 'light' },
  { scenario: 'meter-occupied', theme: 'dark' },
  { scenario: 'card-approved', theme: 'light' },
  { scenario: 'trips', theme: 'dark' },
  { scenario: 'signature', theme: 'light' },
] as const;

async function main(): Promise<void> {
  const directory = await mkdtemp(path.join(tmpdir(), 'fiakr-readme-'));
  const server = await servePreview();
  const browser = await launchBrowser();
  const imageFiles = [];
  for (const { scenario, theme } of SCREENS) {
    const { page } = await openScenario(browser, server.url, scenario, { ...PHONE, theme });
    imageFiles.push(path.join(directory, `${scenario}.png`));
    await page.screenshot({ path: imageFiles.at(-1) });
    await page.close();
  }
  const layout = { imageWidth: PHONE.width, columnCount: SCREENS.length, hasCaptions: false };
  await writeContactSheet(browser, imageFiles, OUTPUT_FILE, layout);
  await browser.close();
  await server.close();
  await rm(directory, { recursive: true });
}

void main();
