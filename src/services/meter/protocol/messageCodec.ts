// Converts between messages and frames.

import { decodeValue, encodeValue, type Codec } from './fields';
import { encodeFrame, type Frame } from './frame';
import { COMMANDS, REPLIES, type Command, type Reply, type ResultOf } from './messages';

type MessageTable = Record<string, { type: number; fields: Codec<object> }>;

function createMessageCodec<Message extends { name: string }>(table: MessageTable) {
  const nameByType = new Map(Object.entries(table).map(([name, { type }]) => [type, name]));
  return {
    encode(message: Message, sequence: number): Uint8Array {
      const { type, fields } = table[message.name]!;
      return encodeFrame({ sequence, type, payload: encodeValue(fields, message) });
    },
    /** Returns null for an unknown type or a malformed payload. */
    decode(frame: Frame): Message | null {
      const name = nameByType.get(frame.type);
      if (name === undefined) return null;
      try {
        return { name, ...decodeValue(table[name]!.fields, frame.payload) } as Message;
      } catch {
        return null;
      }
    },
  };
}

export const commandCodec = createMessageCodec<Command>(COMMANDS);
export const replyCodec = createMessageCodec<Reply>(REPLIES);

export function decodeResult<Sent extends Command>(command: Sent, bytes: Uint8Array) {
  return decodeValue<unknown>(COMMANDS[command.name].result, bytes) as ResultOf<Sent>;
}
