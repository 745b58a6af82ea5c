// The streaming decoder over fragmented and corrupt input.

import fc from 'fast-check';
import {
  CHECKSUM_LENGTH,
  encodeFrame,
  HEADER_LENGTH,
  MAX_COMMAND_PAYLOAD_LENGTH,
  START_BYTE,
  type Frame,
} from '../../../src/services/meter/protocol/frame';
import { FrameDecoder } from '../../../src/services/meter/protocol/FrameDecoder';
import { checkProperty } from '../../support/checkProperty';

const MAX_PAYLOAD_LENGTH = 64;
const MAX_FRAME_LENGTH = HEADER_LENGTH + MAX_PAYLOAD_LENGTH + CHECKSUM_LENGTH;
/** Stands for the later traffic that completes a damaged frame's declared length. */
const PADDING = new Uint8Array(MAX_FRAME_LENGTH);
const FRAME = { sequence: 1, type: 0x80, payload: Uint8Array.of(1, 2, 3) };

/** Half of the bytes are the start byte. */
const byteArbitrary = fc.oneof(fc.constant(START_BYTE), fc.nat(255));
const createBytesArbitrary = (maxLength: number) =>
  fc.array(byteArbitrary, { maxLength, size: 'max' }).map(bytes => Uint8Array.from(bytes));
const frameArbitrary = fc
  .tuple(fc.nat(0xffff), byteArbitrary, createBytesArbitrary(MAX_PAYLOAD_LENGTH))
  .map(([sequence, type, payload]): Frame => ({ sequence, type, payload }));
const framesArbitrary = fc.array(frameArbitrary, { minLength: 1, maxLength: 5 });
const chunkLengthsArbitrary = fc.array(fc.integer({ min: 1, max: 100 }), { minLength: 1 });

function decodeStream(parts: Uint8Array[], chunkLengths = [20]): Frame[] {
  const stream = Uint8Array.from(parts.flatMap(part => [...part]));
  const decoder = new FrameDecoder(MAX_PAYLOAD_LENGTH);
  const frames: Frame[] = [];
  for (let offset = 0, index = 0; offset < stream.length; index++) {
    const end = offset + chunkLengths[index % chunkLengths.length];
    frames.push(...decoder.push(stream.subarray(offset, end)));
    offset = end;
  }
  return frames;
}

it('returns the same frames for any fragmentation', () => {
  checkProperty(
    fc.property(framesArbitrary, chunkLengthsArbitrary, (frames, chunkLengths) => {
      expect(decodeStream(frames.map(encodeFrame), chunkLengths)).toEqual(frames);
    }),
  );
});

it('skips noise between frames', () => {
  const noise = createBytesArbitrary(40);
  checkProperty(
    fc.property(framesArbitrary, noise, chunkLengthsArbitrary, (frames, bytes, chunkLengths) => {
      const parts = frames.flatMap(frame => [bytes, encodeFrame(frame)]);
      expect(decodeStream([...parts, PADDING], chunkLengths)).toEqual(frames);
    }),
  );
});

it('loses only the frame that has a corrupt byte', () => {
  const mask = fc.integer({ min: 1, max: 255 });
  checkProperty(
    fc.property(frameArbitrary, fc.nat(), mask, framesArbitrary, (frame, index, bits, frames) => {
      const damaged = encodeFrame(frame);
      damaged[index % damaged.length] ^= bits;
      expect(decodeStream([damaged, ...frames.map(encodeFrame), PADDING])).toEqual(frames);
    }),
  );
});

it('resynchronises after a truncated frame', () => {
  checkProperty(
    fc.property(frameArbitrary, fc.nat(), framesArbitrary, (frame, length, frames) => {
      const bytes = encodeFrame(frame);
      const truncated = bytes.subarray(0, length % (bytes.length - CHECKSUM_LENGTH));
      expect(decodeStream([truncated, ...frames.map(encodeFrame), PADDING])).toEqual(frames);
    }),
  );
});

it('never buffers as much as the longest frame', () => {
  const partialFrame = fc
    .tuple(frameArbitrary, fc.nat(MAX_FRAME_LENGTH))
    .map(([frame, length]) => encodeFrame(frame).subarray(0, length));
  checkProperty(
    fc.property(fc.array(fc.oneof(createBytesArbitrary(200), partialFrame)), chunks => {
      const decoder = new FrameDecoder(MAX_PAYLOAD_LENGTH);
      for (const chunk of chunks) {
        decoder.push(chunk);
        expect(decoder.bufferedByteCount).toBeLessThan(MAX_FRAME_LENGTH);
      }
    }),
  );
});

it('accepts a payload of exactly the maximum length', () => {
  const frame = { ...FRAME, payload: new Uint8Array(MAX_PAYLOAD_LENGTH) };
  expect(decodeStream([encodeFrame(frame)])).toEqual([frame]);
});

it('does not wait for a payload that exceeds the maximum length', () => {
  const oversized = encodeFrame({ ...FRAME, payload: new Uint8Array(MAX_PAYLOAD_LENGTH + 1) });
  const header = oversized.subarray(0, HEADER_LENGTH);
  expect(decodeStream([header, encodeFrame(FRAME)])).toEqual([FRAME]);
});

it('does not wait for the length in a corrupt header', () => {
  const damaged = encodeFrame(FRAME);
  damaged[2] = MAX_PAYLOAD_LENGTH;
  expect(decodeStream([damaged, encodeFrame(FRAME)])).toEqual([FRAME]);
});

it('treats a frame inside a payload as data', () => {
  const outer = { ...FRAME, payload: encodeFrame(FRAME) };
  expect(decodeStream([encodeFrame(outer)], [1])).toEqual([outer]);
});

it('refuses to encode a payload that the meter would not accept', () => {
  const payload = new Uint8Array(MAX_COMMAND_PAYLOAD_LENGTH + 1);
  expect(() => encodeFrame({ ...FRAME, payload })).toThrow(RangeError);
});
