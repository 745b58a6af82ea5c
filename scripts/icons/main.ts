// Renders the launcher, notification and splash images of both platforms from src/assets/icon.svg.

import { mkdirSync, readFileSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { Resvg, type RenderedImage } from '@resvg/resvg-js';
import { encodeOpaquePng } from './encodeOpaquePng';

const SOURCE_SVG = readFileSync('src/assets/icon.svg', 'utf8');
const SOURCE_SIZE = 1024;
const ANDROID_DIRECTORY = 'android/app/src/main/res';
const IOS_DIRECTORY = 'ios/Fiakr/Images.xcassets';
const ANDROID_DENSITIES = { mdpi: 1, hdpi: 1.5, xhdpi: 2, xxhdpi: 3, xxxhdpi: 4 };
const SPLASH_TILE_DP = 120;

const BACKGROUND = '<use href="#background"/>';
const BLACK_BACKGROUND = `<rect width="${SOURCE_SIZE}" height="${SOURCE_SIZE}"/>`;
const MARK = '<use href="#mark"/>';
const TILE = `
  <clipPath id="tile"><rect width="${SOURCE_SIZE}" height="${SOURCE_SIZE}" rx="230"/></clipPath>
  <g clip-path="url(#tile)">${BACKGROUND}${MARK}</g>`;

/** `canvasDp` is the image's size, and `iconDp` the size of the source's view box within it. */
const ANDROID_IMAGES = [
  { type: 'mipmap', name: 'ic_launcher', content: TILE, canvasDp: 48, iconDp: 44 },
  {
    type: 'mipmap',
    name: 'ic_launcher_background',
    content: BACKGROUND,
    canvasDp: 108,
    iconDp: 72,
  },
  // Also the monochrome layer, of which Android uses only the alpha channel.
  { type: 'mipmap', name: 'ic_launcher_foreground', content: MARK, canvasDp: 108, iconDp: 68 },
  { type: 'drawable', name: 'ic_notification', content: MARK, canvasDp: 24, iconDp: 36 },
  { type: 'drawable', name: 'splash_icon', content: TILE, canvasDp: 288, iconDp: SPLASH_TILE_DP },
];

/** Renders `content` centred, with the source's view box taking `iconScale` of the image. */
function renderImage(content: string, sizePx: number, iconScale = 1): RenderedImage {
  const viewSize = SOURCE_SIZE / iconScale;
  const origin = (SOURCE_SIZE - viewSize) / 2;
  const svg = `
    <svg xmlns="http://www.w3.org/2000/svg" viewBox="${origin} ${origin} ${viewSize} ${viewSize}">
      <defs>${SOURCE_SVG}</defs>${content}
    </svg>`;
  return new Resvg(svg, {
    fitTo: { mode: 'width', value: sizePx },
    font: { loadSystemFonts: false },
  }).render();
}

function writeImage(filePath: string, png: Buffer): void {
  mkdirSync(path.dirname(filePath), { recursive: true });
  writeFileSync(filePath, png);
  console.log(filePath);
}

for (const [density, scale] of Object.entries(ANDROID_DENSITIES)) {
  for (const { type, name, content, canvasDp, iconDp } of ANDROID_IMAGES) {
    const image = renderImage(content, canvasDp * scale, iconDp / canvasDp);
    writeImage(`${ANDROID_DIRECTORY}/${type}-${density}/${name}.png`, image.asPng());
  }
}

const iconSet = `${IOS_DIRECTORY}/AppIcon.appiconset`;
writeImage(`${iconSet}/icon.png`, encodeOpaquePng(renderImage(BACKGROUND + MARK, SOURCE_SIZE)));
writeImage(`${iconSet}/icon-dark.png`, renderImage(MARK, SOURCE_SIZE).asPng());
writeImage(
  `${iconSet}/icon-tinted.png`,
  encodeOpaquePng(renderImage(BLACK_BACKGROUND + MARK, SOURCE_SIZE)),
);

for (const scale of [2, 3]) {
  const image = renderImage(TILE, SPLASH_TILE_DP * scale);
  writeImage(`${IOS_DIRECTORY}/SplashIcon.imageset/splash-icon@${scale}x.png`, image.asPng());
}
