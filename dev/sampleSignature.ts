// A handwritten-looking signature for demo drivers, tests and benchmarks.

import type { Stroke } from '../src/domain/signature/strokes';

function createStroke(pointCount: number, getPoint: (t: number) => [number, number]): Stroke {
  return Array.from({ length: pointCount }, (_, index) => {
    const [x, y] = getPoint(index / (pointCount - 1));
    return { x, y };
  });
}

/** An initial, a row of loops and an underline, on a pad of 350×200 points. */
export function createSampleStrokes(pointCount = 300): Stroke[] {
  const initial = createStroke(Math.ceil(pointCount * 0.3), t => {
    const height = 46 * Math.sin(t * 3.4 * Math.PI - 0.6);
    return [34 + 72 * t + 15 * Math.cos(t * 3.4 * Math.PI) + 0.3 * height, 98 - height];
  });
  const loops = createStroke(Math.floor(pointCount * 0.6), t => {
    const angle = t * 11 * Math.PI;
    const height = (13 + 36 * Math.exp(-(((t - 0.82) * 13) ** 2))) * (1 - Math.cos(angle));
    return [124 + 176 * t + 11 * Math.sin(angle) + 0.25 * height, 130 - height * 0.85];
  });
  const underline = createStroke(Math.max(pointCount - initial.length - loops.length, 2), t => [
    84 + 232 * t,
    156 - 22 * t + 13 * t * t,
  ]);
  return [initial, loops, underline];
}
