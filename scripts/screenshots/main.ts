// Renders scenarios into screenshots/, with contact sheets.
// Usage: npm run screenshots -- [--scenario <regex>] [--variant <regex>]

import path from 'node:path';
import { parseArgs } from 'node:util';
import { SCENARIOS } from '../../dev/scenarios';
import { launchBrowser } from '../browser/launchBrowser';
import { openScenario, type Variant } from '../browser/openScenario';
import { servePreview } from '../browser/servePreview';
import { writeContactSheet } from './contactSheets';

const OUTPUT_DIRECTORY = path.resolve(__dirname, '../../screenshots');
const PAGE_COUNT = 3;
const SHEET_COLUMN_COUNT = 6;
const IMAGES_PER_SHEET = 12;

const VARIANTS: Variant[] = [
  { width: 390, height: 844 },
  { width: 320, height: 568 },
].flatMap(size =>
  (['light', 'dark'] as const).flatMap(theme =>
    (['en', 'cs'] as const).map(language => ({ ...size, theme, language })),
  ),
);

function getVariantName({ width, theme, language }: Variant): string {
  return `${width}-${theme}-${language}`;
}

async function main(): Promise<void> {
  const pattern = { type: 'string', default: '' } as const;
  const { values } = parseArgs({ options: { scenario: pattern, variant: pattern } });
  const names = Object.keys(SCENARIOS).filter(name => name.match(values.scenario));
  const variants = VARIANTS.filter(variant => getVariantName(variant).match(values.variant));
  const server = await servePreview();
  const browser = await launchBrowser();

  for (const variant of variants) {
    const variantName = getVariantName(variant);
    const getImageFile = (name: string) => path.join(OUTPUT_DIRECTORY, variantName, `${name}.png`);
    const queue = [...names];
    const capturedNames = new Set<string>();
    const captureQueue = async () => {
      for (let name = queue.shift(); name; name = queue.shift()) {
        try {
          const { page, problems } = await openScenario(browser, server.url, name, variant);
          await page.screenshot({ path: getImageFile(name) });
          await page.close();
          capturedNames.add(name);
          if (problems.length > 0) throw new Error(problems.join('; '));
        } catch (error) {
          console.error(`${variantName} ${name}: ${String(error).split('\n')[0]}`);
          process.exitCode = 1;
        }
      }
    };
    await Promise.all(Array.from({ length: PAGE_COUNT }, captureQueue));

    const imageFiles = names.filter(name => capturedNames.has(name)).map(getImageFile);
    for (let index = 0; index * IMAGES_PER_SHEET < imageFiles.length; index++) {
      await writeContactSheet(
        browser,
        imageFiles.slice(index * IMAGES_PER_SHEET, (index + 1) * IMAGES_PER_SHEET),
        path.join(OUTPUT_DIRECTORY, `sheet-${variantName}-${index + 1}.png`),
        { imageWidth: variant.width, columnCount: SHEET_COLUMN_COUNT, hasCaptions: true },
      );
    }
    console.log(`${variantName}: ${imageFiles.length} screenshots`);
  }
  await browser.close();
  await server.close();
}

void main();
