// The type code and payload of every message. docs/meter-protocol.md describes them.

import type { RejectionReason } from '../../../domain/errors';
import type {
  MeterSession,
  MeterStatus,
  MeterTrip,
  Tariff,
  TripKey,
} from '../../../domain/meterStatus';
import {
  blob,
  defineEnum,
  defineList,
  defineOptional,
  defineStruct,
  flag,
  int32,
  text,
  timestamp,
  uint8,
  uint16,
  uint32,
  type Codec,
  type ValueOf,
} from './fields';

const empty: Codec<unknown> = defineStruct({});
const settlement = defineEnum(['cash', 'card', 'noCharge', 'meter']);
const tripKey = defineStruct<TripKey>({ tripNo: uint32, startedAt: timestamp });
const session = defineStruct<MeterSession>({ meterDriverId: uint16, startedAt: timestamp });

const trip = defineStruct<MeterTrip>({
  tripNo: uint32,
  startedAt: timestamp,
  session,
  tariff: uint8,
  endedAt: defineOptional(timestamp),
  fareMinor: int32,
  distanceM: uint32,
  durationS: uint32,
  settlement: defineOptional(settlement),
});

const status = defineStruct<MeterStatus>({
  sequence: uint32,
  revision: uint32,
  time: timestamp,
  state: defineEnum(['free', 'occupied', 'stopped', 'payment']),
  session: defineOptional(session),
  currentTrip: defineOptional(trip),
  lastTrip: defineOptional(trip),
});

const tariff = defineStruct<Tariff>({
  number: uint8,
  name: text,
  boardingMinor: uint32,
  perKilometreMinor: uint32,
  perMinuteMinor: uint32,
});

const rejectionReason = defineEnum<RejectionReason>([
  'wrongPin',
  'unknownDriver',
  'otherDriverLoggedIn',
  'notLoggedIn',
  'wrongState',
  'unknownTrip',
  'outOfPaper',
  'interfaceDisabled',
  'unsupportedCommand',
]);

function defineCommand<Fields extends object>(
  type: number,
  fields: { [Key in keyof Fields]: Codec<Fields[Key]> },
) {
  return { type, fields: defineStruct<Fields>(fields), result: empty };
}

/** A command with `revision` is rejected unless the meter's state still has that revision. */
export const COMMANDS = {
  readFirmware: { ...defineCommand(0x01, {}), result: text },
  readApiState: { ...defineCommand(0x02, {}), result: flag },
  readStatus: defineCommand(0x03, {}),
  readTariffs: { ...defineCommand(0x04, {}), result: defineList(tariff) },
  readTripLog: {
    ...defineCommand(0x05, { after: defineOptional(tripKey) }),
    result: defineOptional(trip),
  },
  logIn: defineCommand(0x10, { revision: uint32, meterDriverId: uint16, pin: text }),
  logOut: defineCommand(0x11, { revision: uint32 }),
  startTrip: defineCommand(0x20, { revision: uint32, tariff: uint8 }),
  pauseTrip: defineCommand(0x21, { revision: uint32, trip: tripKey }),
  resumeTrip: defineCommand(0x22, { revision: uint32, trip: tripKey }),
  stopTrip: defineCommand(0x23, { trip: tripKey }),
  closeTrip: defineCommand(0x24, { trip: tripKey, settlement, amountMinor: int32, authCode: text }),
  setEndpoint: defineCommand(0x30, {
    trip: tripKey,
    kind: defineEnum(['pickup', 'destination']),
    latitude: text,
    longitude: text,
    street: text,
    houseNumber: text,
  }),
  print: defineCommand(0x40, {
    trip: tripKey,
    document: defineEnum(['receipt', 'tripRecord']),
    isCopy: flag,
    lines: defineList(text),
    signature: defineOptional(defineStruct({ width: uint16, height: uint16, pixels: blob })),
  }),
};

/** `status` is null while the programming interface is disabled. */
export const REPLIES = {
  ack: { type: 0x80, fields: defineStruct({ result: blob, status: defineOptional(status) }) },
  rejection: {
    type: 0x81,
    fields: defineStruct({ reason: rejectionReason, status: defineOptional(status) }),
  },
  notification: { type: 0x82, fields: defineStruct({ status }) },
};

type MessageOf<Table extends Record<string, { fields: unknown }>> = {
  [Name in keyof Table]: { name: Name } & ValueOf<Table[Name]['fields']>;
}[keyof Table];

export type Command = MessageOf<typeof COMMANDS>;
export type Reply = MessageOf<typeof REPLIES>;
export type CommandNamed<Name extends Command['name']> = Extract<Command, { name: Name }>;
export type ResultOf<Sent extends Command> = ValueOf<(typeof COMMANDS)[Sent['name']]['result']>;
