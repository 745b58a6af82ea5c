// A handwritten-looking signature for demo drivers, tests and benchmarks.

import type { Point, Stroke } from '../src/domain/signature/strokes';

/** The points that the pen passes through, as `x,y` on a pad of 350×200 points. */
const PEN_PATHS = [
  '34,84 52,62 72,56 72,84 58,132 40,160 26,152 36,130 66,116 84,112',
  '88,134 100,96 114,56 118,62 120,98 126,132 132,124 146,80 160,50',
  '176,106 163,108 156,124 164,132 176,120 176,107 184,111 192,106 194,120 198,132 208,116 ' +
    '212,104 220,109 238,105 225,111 220,127 229,130 240,108 239,128 248,128 266,94 276,60 ' +
    '268,66 260,100 255,132 262,114 278,104 278,113 265,119 276,132 298,124 326,98',
  '234,90 246,78',
  '92,158 150,149 230,145 306,148',
];

function parsePenPath(path: string): Point[] {
  return path.split(' ').map(pair => {
    const [x = 0, y = 0] = pair.split(',').map(Number);
    return { x, y };
  });
}

/** Evaluates the Catmull-Rom spline through `anchors` at a fractional index. */
function interpolate(anchors: Point[], position: number): Point {
  const index = Math.floor(position);
  const t = position - index;
  const getAnchor = (offset: number) =>
    anchors[Math.min(Math.max(index + offset, 0), anchors.length - 1)]!;
  const getCoordinate = (axis: 'x' | 'y') => {
    const [a, b, c, d] = [
      getAnchor(-1)[axis],
      getAnchor(0)[axis],
      getAnchor(1)[axis],
      getAnchor(2)[axis],
    ];
    return b + (t / 2) * (c - a + t * (2 * a - 5 * b + 4 * c - d + t * (3 * (b - c) + d - a)));
  };
  return { x: getCoordinate('x'), y: getCoordinate('y') };
}

/** The strokes hold at least `pointCount` points in all, and only a few more. */
export function createSampleStrokes(pointCount = 300): Stroke[] {
  const penPaths = PEN_PATHS.map(parsePenPath);
  const anchorCount = penPaths.flat().length;
  return penPaths.map(anchors => {
    const length = Math.max(Math.ceil((pointCount * anchors.length) / anchorCount), 2);
    return Array.from({ length }, (_, index) =>
      interpolate(anchors, (index * (anchors.length - 1)) / (length - 1)),
    );
  });
}
