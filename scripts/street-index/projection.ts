// Converts the register's S-JTSK coordinates to WGS84.

import proj4 from 'proj4';
import type { Coordinates } from '../../src/domain/types';

// The seven-parameter shift is accurate to 0.5 m. The common `589,76,480` is off by up to 14 m.
const S_JTSK =
  '+proj=krovak +lat_0=49.5 +lon_0=24.8333333333333 +alpha=30.2881397527778 +k=0.9999 ' +
  '+x_0=0 +y_0=0 +ellps=bessel +towgs84=570.8,85.7,462.8,4.998,1.587,5.261,3.56 ' +
  '+units=m +no_defs';

const converter = proj4(S_JTSK, 'WGS84');

/** `y` grows westwards and `x` southwards. Both are positive metres, as the register has them. */
export function convertToWgs84(y: number, x: number): Coordinates {
  const position = converter.forward({ x: -y, y: -x });
  return { latitude: position.y, longitude: position.x };
}
