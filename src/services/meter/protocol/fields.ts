// Codecs for the field types of a payload. Integers are big-endian.

import { decode, encode } from 'windows-1250';

interface Reader {
  bytes: Uint8Array;
  offset: number;
}

export interface Codec<Value> {
  write(output: number[], value: Value): void;
  /** Throws `RangeError` on a truncated or invalid value. */
  read(reader: Reader): Value;
}

export type ValueOf<FieldCodec> = FieldCodec extends Codec<infer Value> ? Value : never;

export function encodeValue<Value>(codec: Codec<Value>, value: Value): Uint8Array {
  const output: number[] = [];
  codec.write(output, value);
  return Uint8Array.from(output);
}

export function decodeValue<Value>(codec: Codec<Value>, bytes: Uint8Array): Value {
  return codec.read({ bytes, offset: 0 });
}

function readBytes(reader: Reader, byteCount: number): Uint8Array {
  const end = reader.offset + byteCount;
  if (end > reader.bytes.length) {
    throw new RangeError(`field ends at ${end}, after a payload of ${reader.bytes.length} bytes`);
  }
  const bytes = reader.bytes.subarray(reader.offset, end);
  reader.offset = end;
  return bytes;
}

function defineUnsigned(byteCount: number): Codec<number> {
  return {
    write(output, value) {
      if (!Number.isInteger(value) || value < 0 || value >= 256 ** byteCount) {
        throw new RangeError(`${value} does not fit an unsigned field of ${byteCount} bytes`);
      }
      for (let shift = 8 * (byteCount - 1); shift >= 0; shift -= 8) {
        output.push((value >>> shift) & 0xff);
      }
    },
    read: reader => readBytes(reader, byteCount).reduce((value, byte) => value * 256 + byte, 0),
  };
}

function mapCodec<Wire, Value>(
  codec: Codec<Wire>,
  toWire: (value: Value) => Wire,
  fromWire: (wire: Wire) => Value,
): Codec<Value> {
  return {
    write: (output, value) => codec.write(output, toWire(value)),
    read: reader => fromWire(codec.read(reader)),
  };
}

export const uint8 = defineUnsigned(1);
export const uint16 = defineUnsigned(2);
export const uint32 = defineUnsigned(4);
export const int32 = mapCodec(
  uint32,
  (value: number) => value >>> 0,
  wire => wire | 0,
);
export const flag = mapCodec(
  uint8,
  (value: boolean) => Number(value),
  wire => wire !== 0,
);

/** Unix seconds on the wire, milliseconds in the app. */
export const timestamp = mapCodec(
  uint32,
  (ms: number) => Math.floor(ms / 1000),
  s => s * 1000,
);

export const blob: Codec<Uint8Array> = {
  write(output, value) {
    uint16.write(output, value.length);
    value.forEach(byte => output.push(byte));
  },
  read: reader => readBytes(reader, uint16.read(reader)),
};

/** Writing throws on a character outside Windows-1250; see `toPrinterText`. */
export const text = mapCodec(
  blob,
  (value: string) => Uint8Array.from(encode(value)),
  bytes => decode(bytes),
);

/** One byte: the index in `values`. */
export function defineEnum<const Value extends string>(values: Value[]): Codec<Value> {
  return mapCodec(
    uint8,
    value => values.indexOf(value),
    index => {
      const value = values[index];
      if (value === undefined) throw new RangeError(`${index} is not an index of ${values.join()}`);
      return value;
    },
  );
}

export function defineOptional<Value>(codec: Codec<Value>): Codec<Value | null> {
  return {
    write(output, value) {
      flag.write(output, value !== null);
      if (value !== null) codec.write(output, value);
    },
    read: reader => (flag.read(reader) ? codec.read(reader) : null),
  };
}

export function defineList<Value>(codec: Codec<Value>): Codec<Value[]> {
  return {
    write(output, values) {
      uint8.write(output, values.length);
      for (const value of values) codec.write(output, value);
    },
    read: reader => Array.from({ length: uint8.read(reader) }, () => codec.read(reader)),
  };
}

/** The fields follow each other in the order of their declaration. */
export function defineStruct<Value extends object>(fields: {
  [Key in keyof Value]: Codec<Value[Key]>;
}): Codec<Value> {
  const keys = Object.keys(fields) as (keyof Value)[];
  return {
    write(output, value) {
      for (const key of keys) fields[key].write(output, value[key]);
    },
    read(reader) {
      const value = {} as Value;
      for (const key of keys) value[key] = fields[key].read(reader);
      return value;
    },
  };
}
