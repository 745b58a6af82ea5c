// Lays screenshots out side by side, for review.

import { rm, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { pathToFileURL } from 'node:url';
import type { Browser } from 'playwright-core';

const GAP = 16;

interface SheetLayout {
  imageWidth: number;
  columnCount: number;
  hasCaptions: boolean;
}

export async function writeContactSheet(
  browser: Browser,
  imageFiles: string[],
  outputFile: string,
  layout: SheetLayout,
) {
  const { imageWidth, columnCount, hasCaptions } = layout;
  const figures = imageFiles.map(file => {
    const caption = hasCaptions ? path.basename(file, '.png') : '';
    return `<div><img src="${pathToFileURL(file)}" width="${imageWidth}" style="display:block;border-radius:24px">${caption}</div>`;
  });
  const style = `display:grid;grid-template-columns:repeat(${columnCount},${imageWidth}px);gap:${GAP}px;margin:${GAP}px;background:#d8d8de;font:16px/1.8 sans-serif;text-align:center`;
  const htmlFile = `${outputFile}.html`;
  await writeFile(htmlFile, `<!doctype html><body style="${style}">${figures.join('')}</body>`);
  const page = await browser.newPage({
    viewport: { width: columnCount * (imageWidth + GAP) + GAP, height: 100 },
  });
  await page.goto(pathToFileURL(htmlFile).href);
  await page.screenshot({ path: outputFile, fullPage: true });
  await page.close();
  await rm(htmlFile);
}
