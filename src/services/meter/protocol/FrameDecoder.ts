// Extracts frames from a byte stream that may be fragmented or corrupt.

import {
  CHECKSUM_LENGTH,
  decodeFrame,
  HEADER_LENGTH,
  readPayloadLength,
  START_BYTE,
  type Frame,
} from './frame';

export class FrameDecoder {
  /** The start of an incomplete frame. Always shorter than the longest frame. */
  private remainder = new Uint8Array(0);

  constructor(private readonly maxPayloadLength: number) {}

  get bufferedByteCount(): number {
    return this.remainder.length;
  }

  /** Returns the frames that `chunk` completes. After a bad frame, resumes one byte further. */
  push(chunk: Uint8Array): Frame[] {
    const bytes = new Uint8Array(this.remainder.length + chunk.length);
    bytes.set(this.remainder);
    bytes.set(chunk, this.remainder.length);

    const frames: Frame[] = [];
    let start = bytes.indexOf(START_BYTE);
    while (start >= 0 && start + HEADER_LENGTH <= bytes.length) {
      let nextOffset = start + 1;
      const payloadLength = readPayloadLength(bytes.subarray(start, start + HEADER_LENGTH));
      if (payloadLength !== null && payloadLength <= this.maxPayloadLength) {
        const end = start + HEADER_LENGTH + payloadLength + CHECKSUM_LENGTH;
        if (end > bytes.length) break;
        const frame = decodeFrame(bytes.subarray(start, end));
        if (frame) {
          frames.push(frame);
          nextOffset = end;
        }
      }
      start = bytes.indexOf(START_BYTE, nextOffset);
    }
    this.remainder = bytes.slice(start < 0 ? bytes.length : start);
    return frames;
  }
}
