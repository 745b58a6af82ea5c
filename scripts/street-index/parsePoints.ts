// Parses the `<lat,lon>` arguments of the geocode command.

import type { Coordinates } from '../../src/domain/types';

const POINT_PATTERN = /^([-+]?\d+(?:\.\d+)?),([-+]?\d+(?:\.\d+)?)$/;

function parsePoint(text: string): Coordinates {
  const match = POINT_PATTERN.exec(text);
  if (match === null) {
    throw new Error(
      `Invalid point "${text}": expected <lat,lon> in degrees with decimal points, ` +
        'such as 50.087,14.421',
    );
  }
  const latitude = Number(match[1]);
  const longitude = Number(match[2]);
  if (Math.abs(latitude) > 90 || Math.abs(longitude) > 180) {
    throw new Error(
      `Invalid point "${text}": latitude must be within ±90 and longitude within ±180`,
    );
  }
  return { latitude, longitude };
}

/** The shell splits an unquoted `50.087, 14.421` in two, so the arguments are joined first. */
export function parsePoints(args: string[]): Coordinates[] {
  const text = args.join(' ').replace(/\s*,\s*/g, ',');
  return text.trim().split(/\s+/).map(parsePoint);
}
