// Geometry of the strokes drawn on the signature pad.

export interface Point {
  x: number;
  y: number;
}

export interface Size {
  width: number;
  height: number;
}

/** At least one point. A single point is a dot. */
export type Stroke = Point[];

/** In points of the pad. Less ink than this is an accidental touch. */
const MIN_INK_LENGTH = 24;

function getMidpoint(first: Point, second: Point): Point {
  return { x: (first.x + second.x) / 2, y: (first.y + second.y) / 2 };
}

function getStrokeLength(stroke: Stroke): number {
  return stroke.reduce((length, point, index) => {
    const previous = stroke[index - 1] ?? point;
    return length + Math.hypot(point.x - previous.x, point.y - previous.y);
  }, 0);
}

export function hasEnoughInk(strokes: Stroke[]): boolean {
  return strokes.reduce((length, stroke) => length + getStrokeLength(stroke), 0) >= MIN_INK_LENGTH;
}

/** Keeps the parts of `stroke` inside the pad. Each part ends on the edge where it left. */
export function clipStroke(stroke: Stroke, pad: Size): Stroke[] {
  const parts: Stroke[] = [];
  let wasInside = false;
  for (const point of stroke) {
    const x = Math.min(Math.max(point.x, 0), pad.width);
    const y = Math.min(Math.max(point.y, 0), pad.height);
    const isInside = x === point.x && y === point.y;
    if (isInside && !wasInside) parts.push([]);
    if (isInside || wasInside) parts.at(-1)?.push({ x, y });
    wasInside = isInside;
  }
  return parts;
}

/** Scales and centres the ink inside `area`, keeping its aspect ratio and a `margin`. */
export function fitStrokes(strokes: Stroke[], area: Size, margin: number): Stroke[] {
  let [left, top, right, bottom] = [Infinity, Infinity, -Infinity, -Infinity];
  for (const { x, y } of strokes.flat()) {
    if (x < left) left = x;
    if (x > right) right = x;
    if (y < top) top = y;
    if (y > bottom) bottom = y;
  }
  const scale = Math.min(
    (area.width - 2 * margin) / Math.max(right - left, 1),
    (area.height - 2 * margin) / Math.max(bottom - top, 1),
  );
  const offsetX = (area.width - (left + right) * scale) / 2;
  const offsetY = (area.height - (top + bottom) * scale) / 2;
  return strokes.map(stroke =>
    stroke.map(({ x, y }) => ({ x: x * scale + offsetX, y: y * scale + offsetY })),
  );
}

/**
 * Smooths a stroke into quadratic curves that join at the midpoints between its samples.
 * A dot yields one curve of zero length.
 */
export function forEachCurve(
  stroke: Stroke,
  visit: (start: Point, control: Point, end: Point) => void,
): void {
  let start = stroke[0]!;
  stroke.forEach((control, index) => {
    const end = getMidpoint(control, stroke[index + 1] ?? control);
    visit(start, control, end);
    start = end;
  });
}

function formatPoint({ x, y }: Point): string {
  return `${Math.round(x * 10) / 10} ${Math.round(y * 10) / 10}`;
}

export function createSvgPath(strokes: Stroke[]): string {
  let path = '';
  for (const stroke of strokes) {
    path += `M${formatPoint(stroke[0]!)}`;
    forEachCurve(stroke, (_start, control, end) => {
      path += `Q${formatPoint(control)} ${formatPoint(end)}`;
    });
    // Some renderers draw no round cap on a subpath of zero length.
    path += 'h0.1';
  }
  return path;
}
