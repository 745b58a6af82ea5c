// Frames as header, payload and CRC-16 in hex, computed with Python's `struct` and `binascii`.

import { JANA } from '../../../dev/testLogins';
import { decodeFrame } from '../../../src/services/meter/protocol/frame';
import {
  commandCodec,
  decodeResult,
  replyCodec,
} from '../../../src/services/meter/protocol/messageCodec';
import type { Command } from '../../../src/services/meter/protocol/messages';

const SEQUENCE = 0x0102;
const START_TIME = 1_800_000_000_000;
const trip = { tripNo: 1033, startedAt: START_TIME };
const revision = 7;

const parseHex = (hex: string) => Uint8Array.from(Buffer.from(hex.replaceAll(' ', ''), 'hex'));
const decodeReply = (hex: string) => replyCodec.decode(decodeFrame(parseHex(hex))!);

const COMMAND_TRANSCRIPTS: [Command, string][] = [
  [{ name: 'readFirmware' }, 'a500000102011c b53e'],
  [{ name: 'readApiState' }, 'a5000001020215 7144'],
  [{ name: 'readStatus' }, 'a5000001020312 3292'],
  [{ name: 'readTariffs' }, 'a5000001020407 e991'],
  [{ name: 'readTripLog', after: trip }, 'a50009010205a6 01000004096b49d200 0ad8'],
  [
    { name: 'logIn', revision, meterDriverId: JANA.meterDriverId, pin: JANA.pin },
    'a5000c01021083 00000007000c000431323334 f7ca',
  ],
  [{ name: 'logOut', revision }, 'a5000401021134 00000007 6f25'],
  [{ name: 'startTrip', revision, tariff: 2 }, 'a50005010220b5 0000000702 8722'],
  [{ name: 'pauseTrip', revision, trip }, 'a5000c01022114 00000007000004096b49d200 ab02'],
  [{ name: 'resumeTrip', revision, trip }, 'a5000c0102221d 00000007000004096b49d200 6898'],
  [{ name: 'stopTrip', trip }, 'a5000801022342 000004096b49d200 1202'],
  [
    { name: 'closeTrip', trip, settlement: 'card', amountMinor: 25_000, authCode: 'A1B2C3' },
    'a50015010224ce 000004096b49d20001000061a80006413142324333 959b',
  ],
  [
    {
      name: 'setEndpoint',
      trip,
      kind: 'destination',
      latitude: '50.087000',
      longitude: '14.421000',
      street: 'Železná',
      houseNumber: '1',
    },
    'a5002b010230cf 000004096b49d20001000935302e303837303030000931342e343231303030' +
      '00078e656c657a6ee1000131 66e7',
  ],
  [
    {
      name: 'print',
      trip,
      document: 'receipt',
      isCopy: true,
      lines: ['Řidič'],
      signature: { width: 8, height: 2, pixels: Uint8Array.of(0x80, 0x01) },
    },
    'a5001b01024031 000004096b49d2000001010005d8696469e8010008000200028001 2a57',
  ],
];

describe('commands', () => {
  for (const [command, hex] of COMMAND_TRANSCRIPTS) {
    it(`encodes ${command.name}`, () => {
      expect(commandCodec.encode(command, SEQUENCE)).toEqual(parseHex(hex));
    });
  }

  it.each([-1, 1.5, 256])('refuses %d in a one-byte field', tariff => {
    const command = { name: 'startTrip', revision, tariff } as const;
    expect(() => commandCodec.encode(command, SEQUENCE)).toThrow(RangeError);
  });

  it('keeps the sign of a negative amount', () => {
    const fields = { trip, settlement: 'noCharge', amountMinor: -500, authCode: '' } as const;
    const command = { name: 'closeTrip', ...fields } as const;
    expect(commandCodec.decode(decodeFrame(commandCodec.encode(command, 1))!)).toEqual(command);
  });
});

describe('replies', () => {
  it('decodes an ACK without a status', () => {
    expect(decodeReply('a5000a0102800e 00070005455530303500 fe38')).toEqual({
      name: 'ack',
      result: parseHex('00054555303035'),
      status: null,
    });
  });

  it('decodes the reason of a rejection', () => {
    const reply = decodeReply('a50002010281b9 0600 7774');
    expect(reply).toEqual({ name: 'rejection', reason: 'outOfPaper', status: null });
  });

  it('decodes the status in a notification', () => {
    const session = { meterDriverId: 12, startedAt: START_TIME - 3_600_000 };
    const reply = decodeReply(
      'a5003700008216 00000009000000076b49d4590301000c6b49c3f001000004096b49d200000c6b49c3f0' +
        '01016b49d458000061a800001068000002580000 e605',
    );
    expect(reply?.status).toEqual({
      sequence: 9,
      revision,
      time: START_TIME + 601_000,
      state: 'payment',
      session,
      currentTrip: {
        ...trip,
        session,
        tariff: 1,
        endedAt: START_TIME + 600_000,
        fareMinor: 25_000,
        distanceM: 4_200,
        durationS: 600,
        settlement: null,
      },
      lastTrip: null,
    });
  });

  it('decodes the result of readTariffs', () => {
    const result = parseHex('010100054dec73746f0000177000000e10000002bc');
    const rates = { boardingMinor: 6000, perKilometreMinor: 3600, perMinuteMinor: 700 };
    expect(decodeResult({ name: 'readTariffs' }, result)).toEqual([
      { number: 1, name: 'Město', ...rates },
    ]);
  });

  it.each([
    ['an unknown type', 0xee, '0600'],
    ['a truncated payload', 0x82, '00000009'],
    ['an unknown rejection reason', 0x81, 'ff00'],
  ])('ignores a frame with %s', (_problem, type, payloadHex) => {
    expect(replyCodec.decode({ sequence: 1, type, payload: parseHex(payloadHex) })).toBeNull();
  });

  it('ignores bytes after the last known field', () => {
    const reply = replyCodec.decode({ sequence: 1, type: 0x81, payload: parseHex('0000ffff') });
    expect(reply).toEqual({ name: 'rejection', reason: 'wrongPin', status: null });
  });
});
