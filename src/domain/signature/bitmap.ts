// The printable form of a signature: 384×128 pixels, most significant bit leftmost, 1 = black.

import { fromByteArray } from 'base64-js';
import type { Signature } from '../types';
import { createSvgPath, fitStrokes, forEachCurve, type Point, type Stroke } from './strokes';

export const BITMAP_SIZE = { width: 384, height: 128 };
const ROW_BYTE_COUNT = BITMAP_SIZE.width / 8;
const INK_MARGIN = 6;

/** A round pen 4 pixels wide, which is 0.5 mm on a 203 dpi printer. One bit mask per row. */
const PEN_ROWS = [0b0110, 0b1111, 0b1111, 0b0110];
export const PEN_WIDTH = PEN_ROWS.length;

function drawPen(bitmap: Uint8Array, centerX: number, centerY: number): void {
  const left = centerX - PEN_WIDTH / 2;
  const shift = 16 - PEN_WIDTH - (left & 7);
  let offset = (centerY - PEN_WIDTH / 2) * ROW_BYTE_COUNT + (left >> 3);
  for (let row = 0; row < PEN_WIDTH; row++, offset += ROW_BYTE_COUNT) {
    const mask = PEN_ROWS[row]! << shift;
    bitmap[offset]! |= mask >> 8;
    bitmap[offset + 1]! |= mask;
  }
}

function getChebyshevDistance(first: Point, second: Point): number {
  return Math.max(Math.abs(first.x - second.x), Math.abs(first.y - second.y));
}

function renderBitmap(strokes: Stroke[]): Uint8Array {
  const bitmap = new Uint8Array(ROW_BYTE_COUNT * BITMAP_SIZE.height);
  const isDrawn = new Uint8Array(BITMAP_SIZE.width * BITMAP_SIZE.height);

  function drawCurve(start: Point, control: Point, end: Point): void {
    // A quadratic curve is never faster than twice its longer leg, so no step skips a pixel.
    const longerLeg = Math.max(
      getChebyshevDistance(start, control),
      getChebyshevDistance(control, end),
    );
    const stepCount = Math.max(Math.ceil(2 * longerLeg), 1);
    for (let step = 1; step <= stepCount; step++) {
      const t = step / stepCount;
      const u = 1 - t;
      const x = (u * u * start.x + 2 * u * t * control.x + t * t * end.x + 0.5) | 0;
      const y = (u * u * start.y + 2 * u * t * control.y + t * t * end.y + 0.5) | 0;
      const index = y * BITMAP_SIZE.width + x;
      if (isDrawn[index]) continue;
      isDrawn[index] = 1;
      drawPen(bitmap, x, y);
    }
  }

  for (const stroke of strokes) forEachCurve(stroke, drawCurve);
  return bitmap;
}

export function createSignature(strokes: Stroke[]): Signature {
  const fitted = fitStrokes(strokes, BITMAP_SIZE, INK_MARGIN);
  return { path: createSvgPath(fitted), bitmap: fromByteArray(renderBitmap(fitted)) };
}

/** Returns a path of one-pixel horizontal lines which, stroked, shows exactly the black pixels. */
export function traceBitmap(bitmap: Uint8Array): string {
  let path = '';
  for (let y = 0; y < BITMAP_SIZE.height; y++) {
    let runStart = -1;
    for (let column = 0; column <= ROW_BYTE_COUNT; column++) {
      const byte = column < ROW_BYTE_COUNT ? bitmap[y * ROW_BYTE_COUNT + column]! : 0;
      if (byte === (runStart < 0 ? 0x00 : 0xff)) continue;
      for (let bit = 0; bit < 8; bit++) {
        const x = column * 8 + bit;
        const isBlack = (byte & (0x80 >> bit)) !== 0;
        if (isBlack && runStart < 0) runStart = x;
        if (!isBlack && runStart >= 0) {
          path += `M${runStart} ${y}.5H${x}`;
          runStart = -1;
        }
      }
    }
  }
  return path;
}
