// Encodes a PNG without an alpha channel, which the App Store requires and resvg cannot write.

import { deflateSync, crc32 } from 'node:zlib';
import type { RenderedImage } from '@resvg/resvg-js';

const SIGNATURE = Buffer.from([0x89, 0x50, 0x4e, 0x47, 0x0d, 0x0a, 0x1a, 0x0a]);
const BIT_DEPTH = 8;
const RGB_COLOUR_TYPE = 2;
const NO_FILTER = Buffer.from([0]);

export function encodeOpaquePng({ width, height, pixels }: RenderedImage): Buffer {
  const rgb = pixels.filter((_value, index) => index % 4 !== 3);
  const rowLength = width * 3;
  const scanlines = Array.from({ length: height }, (_value, row) => [
    NO_FILTER,
    rgb.subarray(row * rowLength, (row + 1) * rowLength),
  ]);
  const format = Buffer.from([BIT_DEPTH, RGB_COLOUR_TYPE, 0, 0, 0]);

  return Buffer.concat([
    SIGNATURE,
    encodeChunk('IHDR', Buffer.concat([encodeUint32(width), encodeUint32(height), format])),
    encodeChunk('IDAT', deflateSync(Buffer.concat(scanlines.flat()))),
    encodeChunk('IEND', Buffer.alloc(0)),
  ]);
}

function encodeChunk(type: string, data: Buffer): Buffer {
  const body = Buffer.concat([Buffer.from(type), data]);
  return Buffer.concat([encodeUint32(data.length), body, encodeUint32(crc32(body))]);
}

function encodeUint32(value: number): Buffer {
  const bytes = Buffer.alloc(4);
  bytes.writeUInt32BE(value);
  return bytes;
}
