// The frame layout. docs/meter-protocol.md describes it.

import crc8 from 'crc/calculators/crc8';
import crc16ccitt from 'crc/calculators/crc16ccitt';

export interface Frame {
  sequence: number;
  type: number;
  payload: Uint8Array;
}

export const START_BYTE = 0xa5;
export const HEADER_LENGTH = 7;
export const CHECKSUM_LENGTH = 2;
export const MAX_SEQUENCE = 0xffff;
/** Limits on a payload that the phone sends and receives. */
export const MAX_COMMAND_PAYLOAD_LENGTH = 8192;
export const MAX_REPLY_PAYLOAD_LENGTH = 512;

const LENGTH_OFFSET = 1;
const SEQUENCE_OFFSET = 3;
const TYPE_OFFSET = 5;
const HEADER_CHECKSUM_OFFSET = 6;

function createView(bytes: Uint8Array): DataView {
  return new DataView(bytes.buffer, bytes.byteOffset, bytes.byteLength);
}

export function encodeFrame({ sequence, type, payload }: Frame): Uint8Array {
  if (payload.length > MAX_COMMAND_PAYLOAD_LENGTH) {
    throw new RangeError(
      `payload of ${payload.length} bytes exceeds ${MAX_COMMAND_PAYLOAD_LENGTH}`,
    );
  }
  const checksumOffset = HEADER_LENGTH + payload.length;
  const bytes = new Uint8Array(checksumOffset + CHECKSUM_LENGTH);
  const view = createView(bytes);
  view.setUint8(0, START_BYTE);
  view.setUint16(LENGTH_OFFSET, payload.length);
  view.setUint16(SEQUENCE_OFFSET, sequence);
  view.setUint8(TYPE_OFFSET, type);
  view.setUint8(HEADER_CHECKSUM_OFFSET, crc8(bytes.subarray(0, HEADER_CHECKSUM_OFFSET)));
  bytes.set(payload, HEADER_LENGTH);
  view.setUint16(checksumOffset, crc16ccitt(bytes.subarray(0, checksumOffset)));
  return bytes;
}

/** Returns the payload length that `header` declares, or null when its checksum is wrong. */
export function readPayloadLength(header: Uint8Array): number | null {
  const checksum = crc8(header.subarray(0, HEADER_CHECKSUM_OFFSET));
  if (checksum !== header[HEADER_CHECKSUM_OFFSET]) return null;
  return createView(header).getUint16(LENGTH_OFFSET);
}

/** Decodes exactly one frame, or returns null when its checksum is wrong. */
export function decodeFrame(bytes: Uint8Array): Frame | null {
  const view = createView(bytes);
  const checksumOffset = bytes.length - CHECKSUM_LENGTH;
  if (crc16ccitt(bytes.subarray(0, checksumOffset)) !== view.getUint16(checksumOffset)) return null;
  return {
    sequence: view.getUint16(SEQUENCE_OFFSET),
    type: view.getUint8(TYPE_OFFSET),
    payload: bytes.slice(HEADER_LENGTH, checksumOffset),
  };
}
