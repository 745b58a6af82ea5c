// From strokes on the pad to the 384×128 bitmap.

import fc from 'fast-check';
import { createSampleStrokes } from '../../../dev/sampleSignature';
import { createSignature, PEN_WIDTH, traceBitmap } from '../../../src/domain/signature/bitmap';
import { clipStroke, hasEnoughInk, type Stroke } from '../../../src/domain/signature/strokes';
import { checkProperty } from '../../support/checkProperty';

const WIDTH = 384;
const HEIGHT = 128;
const PAD = { width: 350, height: 200 };

const createStroke = (...points: number[][]): Stroke => points.map(([x, y]) => ({ x, y }));
const renderBytes = (strokes: Stroke[]) => Buffer.from(createSignature(strokes).bitmap, 'base64');

/** Returns the black pixels, row by row. */
function renderPixels(strokes: Stroke[]) {
  const bytes = renderBytes(strokes);
  const pixels = [];
  for (let index = 0; index < WIDTH * HEIGHT; index++) {
    const isBlack = bytes[index >> 3] & (0x80 >> (index % 8));
    if (isBlack) pixels.push({ x: index % WIDTH, y: Math.floor(index / WIDTH) });
  }
  return pixels;
}

function measureInk(strokes: Stroke[]) {
  const pixels = renderPixels(strokes);
  const columns = [...new Set(pixels.map(pixel => pixel.x))];
  const [left, right] = [Math.min(...columns), Math.max(...columns) + 1];
  const [top, bottom] = [pixels[0].y, pixels.at(-1)!.y + 1];
  const margins = { left, top, right: WIDTH - right, bottom: HEIGHT - bottom };
  return { width: right - left, height: bottom - top, margins };
}

function countConnectedShapes(strokes: Stroke[]): number {
  const remaining = new Set(renderPixels(strokes).map(({ x, y }) => y * WIDTH + x));
  let shapeCount = 0;
  for (const first of remaining) {
    shapeCount++;
    const queue = [first];
    for (const index of queue) {
      const neighbours = [index - 1, index + 1, index - WIDTH, index + WIDTH];
      queue.push(...neighbours.filter(neighbour => remaining.delete(neighbour)));
    }
  }
  return shapeCount;
}

function createScribble(pointCount: number): Stroke {
  return Array.from({ length: pointCount }, (_, index) => ({
    x: 175 + 170 * Math.sin(index * 0.031) * Math.cos(index * 0.0007),
    y: 100 + 55 * Math.sin(index * 0.047),
  }));
}

describe('bitmap', () => {
  it('has 48 bytes in each of 128 rows', () => {
    expect(renderBytes(createSampleStrokes())).toHaveLength(48 * 128);
  });

  it('is the same for a small signature in a corner as for a large one', () => {
    const large = createSampleStrokes();
    const small = large.map(stroke => stroke.map(({ x, y }) => ({ x: x / 8, y: y / 8 })));
    expect(renderBytes(small)).toEqual(renderBytes(large));
  });

  it('fills the height with a tall signature', () => {
    expect(measureInk([createStroke([5, 5], [15, 35])]).height).toBeGreaterThan(0.9 * HEIGHT);
  });

  it('fills the width with a wide signature', () => {
    expect(measureInk([createStroke([5, 5], [45, 7])]).width).toBeGreaterThan(0.95 * WIDTH);
  });

  it('keeps the aspect ratio', () => {
    const { width, height } = measureInk([createStroke([10, 10], [210, 110])]);
    expect((width - PEN_WIDTH) / (height - PEN_WIDTH)).toBeCloseTo(2, 1);
  });

  it('centres the ink', () => {
    const { margins } = measureInk([createStroke([300, 150], [340, 190])]);
    expect(margins).toMatchObject({ left: margins.right, top: margins.bottom });
  });

  it('centres a sharp peak as it is drawn, after smoothing', () => {
    const { margins } = measureInk([createStroke([0, 100], [50, 0], [100, 100])]);
    expect(Math.abs(margins.top - margins.bottom)).toBeLessThanOrEqual(1);
  });

  it('keeps the orientation', () => {
    const pixels = renderPixels([createStroke([0, 0], [100, 100])]);
    expect(pixels[0].x).toBeLessThan(pixels.at(-1)!.x);
  });

  it('keeps the dots over letters apart from them', () => {
    const letters = [createStroke([50, 60], [50, 120]), createStroke([90, 60], [90, 120])];
    const dots = [createStroke([50, 40]), createStroke([90, 40], [90, 40])];
    expect(countConnectedShapes([...letters, ...dots])).toBe(4);
  });

  it.each([30, 300])('draws a horizontal line of %d points at the pen width', length => {
    expect(measureInk([createStroke([10, 50], [10 + length, 50])]).height).toBe(PEN_WIDTH);
  });

  it.each([0, 20, 45, 70, 90, 135])('keeps the pen width at %d degrees', degrees => {
    const angle = (degrees * Math.PI) / 180;
    const strokes = [createStroke([0, 0], [100 * Math.cos(angle), 100 * Math.sin(angle)])];
    const { width, height } = measureInk(strokes);
    const length = Math.hypot(width - PEN_WIDTH, height - PEN_WIDTH) + PEN_WIDTH;
    expect(Math.abs(renderPixels(strokes).length / length - PEN_WIDTH)).toBeLessThan(0.7);
  });

  it('draws any stroke without a gap, clear of the edges', () => {
    const point = fc.record({ x: fc.nat(PAD.width), y: fc.nat(PAD.height) });
    checkProperty(
      fc.property(fc.array(point, { minLength: 1 }), stroke => {
        expect(countConnectedShapes([stroke])).toBe(1);
        expect(Math.min(...Object.values(measureInk([stroke]).margins))).toBeGreaterThan(0);
      }),
      40,
    );
  });

  it('draws a 5,000-point scribble as one shape across the bitmap', () => {
    const strokes = [createScribble(5_000)];
    expect(countConnectedShapes(strokes)).toBe(1);
    expect(measureInk(strokes).width).toBeGreaterThan(0.9 * WIDTH);
  });

  it('is traced for the screen pixel for pixel', () => {
    const strokes = createSampleStrokes();
    const runs = [...traceBitmap(renderBytes(strokes)).matchAll(/M(\d+) (\d+)\.5H(\d+)/g)];
    const tracedPixels = runs.flatMap(([, start, y, end]) =>
      Array.from({ length: +end - +start }, (_, offset) => ({ x: +start + offset, y: +y })),
    );
    expect(tracedPixels).toEqual(renderPixels(strokes));
  });
});

describe('SVG path', () => {
  it('has one subpath of finite numbers for each stroke, dots included', () => {
    const strokes = [...createSampleStrokes(), createStroke([200, 20])];
    const { path } = createSignature(strokes);
    expect(path).toMatch(new RegExp(`^(M[-\\d. Qh]+){${strokes.length}}$`));
  });
});

describe('pad', () => {
  it.each([
    ['nothing', []],
    ['a lone dot', [createStroke([40, 40])]],
    ['a trembling touch', [createStroke([40, 40], [42, 41], [41, 43])]],
    [
      'a finger resting for seconds',
      [Array.from({ length: 200 }, (_, index) => ({ x: 40 + (index % 2), y: 40 }))],
    ],
    ['two distant dots', [createStroke([40, 40]), createStroke([300, 150])]],
  ])('does not accept %s as a signature', (_description, strokes) => {
    expect(hasEnoughInk(strokes)).toBe(false);
  });

  it('accepts small initials', () => {
    const initials = [createStroke([5, 5], [5, 22], [0, 24]), createStroke([12, 24], [20, 5])];
    expect(hasEnoughInk(initials)).toBe(true);
  });

  it('keeps a stroke inside it unchanged', () => {
    const stroke = createStroke([0, 0], [100, 50], [350, 200]);
    expect(clipStroke(stroke, PAD)).toEqual([stroke]);
  });

  it('ends a stroke where it crosses the edge', () => {
    const parts = clipStroke(createStroke([300, 100], [400, 140], [900, 140]), PAD);
    expect(parts).toEqual([createStroke([300, 100], [350, 120])]);
  });

  it('continues a stroke from where it returns, with no line along the edge', () => {
    expect(clipStroke(createStroke([100, 20], [120, -20], [200, -20], [220, 20]), PAD)).toEqual([
      createStroke([100, 20], [110, 0]),
      createStroke([210, 0], [220, 20]),
    ]);
  });

  it('drops a stroke that lies outside it', () => {
    expect(clipStroke(createStroke([-5, -5], [-50, 80]), PAD)).toEqual([]);
  });
});
