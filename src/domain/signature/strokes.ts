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

interface Range {
  min: number;
  max: number;
}

/** In points of the pad. Strokes that span less than this in total are an accidental touch. */
const MIN_INK_SPAN = 24;

function getMidpoint(first: Point, second: Point): Point {
  return { x: (first.x + second.x) / 2, y: (first.y + second.y) / 2 };
}

function extendRange(range: Range, value: number): void {
  if (value < range.min) range.min = value;
  if (value > range.max) range.max = value;
}

/** A quadratic curve turns before it reaches a `control` that lies beyond both its ends. */
function extendRangeByCurve(range: Range, start: number, control: number, end: number): void {
  extendRange(range, end);
  if ((control - start) * (control - end) <= 0) return;
  const turnParameter = (control - start) / (2 * control - start - end);
  extendRange(range, start + (control - start) * turnParameter);
}

/** The bounding box of the smoothed strokes. */
function measureInk(strokes: Stroke[]): { center: Point } & Size {
  const x = { min: Infinity, max: -Infinity };
  const y = { min: Infinity, max: -Infinity };
  for (const stroke of strokes) {
    extendRange(x, stroke[0]!.x);
    extendRange(y, stroke[0]!.y);
    forEachCurve(stroke, (start, control, end) => {
      extendRangeByCurve(x, start.x, control.x, end.x);
      extendRangeByCurve(y, start.y, control.y, end.y);
    });
  }
  const center = { x: (x.min + x.max) / 2, y: (y.min + y.max) / 2 };
  return { center, width: x.max - x.min, height: y.max - y.min };
}

/** Measures spans, not path lengths, because the jitter of a resting finger adds up to a length. */
export function hasEnoughInk(strokes: Stroke[]): boolean {
  const boxes = strokes.map(stroke => measureInk([stroke]));
  return boxes.reduce((span, box) => span + Math.hypot(box.width, box.height), 0) >= MIN_INK_SPAN;
}

function isOnPad({ x, y }: Point, pad: Size): boolean {
  return x >= 0 && x <= pad.width && y >= 0 && y <= pad.height;
}

/** Returns the fraction of the way from `inside` to `outside` that lies within 0 to `limit`. */
function getInsideFraction(inside: number, outside: number, limit: number): number {
  const edge = Math.min(Math.max(outside, 0), limit);
  return edge === outside ? 1 : (edge - inside) / (outside - inside);
}

function getEdgeCrossing(inside: Point, outside: Point, pad: Size): Point {
  const fraction = Math.min(
    getInsideFraction(inside.x, outside.x, pad.width),
    getInsideFraction(inside.y, outside.y, pad.height),
  );
  return {
    x: inside.x + (outside.x - inside.x) * fraction,
    y: inside.y + (outside.y - inside.y) * fraction,
  };
}

/** Keeps the parts of `stroke` inside the pad, each cut where it crosses the edge. */
export function clipStroke(stroke: Stroke, pad: Size): Stroke[] {
  const parts: Stroke[] = [];
  stroke.forEach((point, index) => {
    const previous = stroke[index - 1];
    const isInside = isOnPad(point, pad);
    if (previous && isOnPad(previous, pad)) {
      parts.at(-1)?.push(isInside ? point : getEdgeCrossing(previous, point, pad));
    } else if (isInside) {
      parts.push(previous ? [getEdgeCrossing(point, previous, pad), point] : [point]);
    }
  });
  return parts;
}

/** Scales and centres the ink inside `area`, keeping its aspect ratio and a `margin`. */
export function fitStrokes(strokes: Stroke[], area: Size, margin: number): Stroke[] {
  const ink = measureInk(strokes);
  const scale = Math.min(
    (area.width - 2 * margin) / Math.max(ink.width, 1),
    (area.height - 2 * margin) / Math.max(ink.height, 1),
  );
  const offsetX = area.width / 2 - ink.center.x * scale;
  const offsetY = area.height / 2 - ink.center.y * scale;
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
