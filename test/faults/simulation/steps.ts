// Generates the setup and the steps of a shift. Each step is plain data, so it prints and shrinks.

import fc from 'fast-check';
import { FAKE_OUTCOMES } from '../../../dev/fakes/FakePaymentApp';

const HOUR_MS = 3_600_000;
export const MAX_FRAME_DELAY_MS = 17_000;
export const CHOICE_COUNT = 100;

/** Within one exchange, around the reconnect interval and the ACK timeout, and past all retries. */
const waitMs = fc.oneof(
  { weight: 3, arbitrary: fc.nat(200) },
  { weight: 5, arbitrary: fc.integer({ min: 600, max: 3_500 }) },
  { weight: 2, arbitrary: fc.integer({ min: 4_500, max: 6_500 }) },
  { weight: 1, arbitrary: fc.integer({ min: 9_000, max: 22_000 }) },
);
const durationMs = fc.constantFrom(0, 500, 2_000, 4_000, 10_000, 20_000, 90_000);
const choice = fc.noBias(fc.nat(CHOICE_COUNT - 1));

function defineStep<const Type extends string, Fields extends object>(
  weight: number,
  type: Type,
  fields: { [Key in keyof Fields]: fc.Arbitrary<Fields[Key]> },
) {
  const arbitrary = fc.record(fields).map(values => ({ type, ...values }));
  return { weight, arbitrary };
}

const frameFault = fc.oneof(
  fc.record({ kind: fc.constantFrom('lose', 'duplicate', 'corrupt', 'truncate') }),
  fc.record({
    kind: fc.constant('delay'),
    delayMs: fc.constantFrom(100, 2_000, 4_990, 5_100, 11_000, MAX_FRAME_DELAY_MS),
  }),
);

const step = fc.oneof(
  defineStep(40, 'tap', { choice, waitMs }),
  defineStep(8, 'doubleTap', { choice, gapMs: fc.nat(300), waitMs }),
  defineStep(4, 'staleTap', { choice, delayMs: fc.nat(6_000) }),
  defineStep(9, 'meterKeys', { choices: fc.array(choice, { minLength: 1, maxLength: 9 }), waitMs }),
  defineStep(4, 'wait', { waitMs }),
  defineStep(10, 'frameFault', {
    target: fc.constantFrom('answer', 'command', 'notification'),
    fault: frameFault,
    frameCount: fc.integer({ min: 1, max: 4 }),
  }),
  defineStep(5, 'packetFault', {
    direction: fc.constantFrom('toPhone', 'toMeter'),
    kind: fc.constantFrom('drop', 'lose', 'duplicate', 'corrupt', 'reject', 'stall'),
    skipCount: fc.oneof(fc.nat(3), fc.nat(60)),
  }),
  defineStep(3, 'drop', { durationMs }),
  defineStep(1, 'silence', { durationMs }),
  defineStep(1, 'reboot', { restartsNumbering: fc.boolean() }),
  defineStep(1, 'bluetoothOff', { durationMs }),
  defineStep(1, 'pauseTimers', { durationMs }),
  defineStep(4, 'kill', { crossingCount: fc.noBias(fc.nat(80)), downtimeMs: durationMs }),
  defineStep(1, 'diskFull', { durationMs }),
  defineStep(2, 'failStatement', { skipCount: fc.noBias(fc.nat(40)) }),
  defineStep(5, 'paymentOutcome', {
    outcome: fc.constantFrom(...FAKE_OUTCOMES),
    durationMs: fc.constantFrom(1_200, 8_000),
  }),
  defineStep(3, 'paymentResult', { attemptsAgo: fc.nat(2), waitMs }),
  defineStep(2, 'gps', {
    hasSignal: fc.boolean(),
    firstFixDelayMs: fc.constantFrom(400, 9_000, 12_000, 80_000),
    accuracyM: fc.constantFrom(8, 70, 900),
    fixAgeMs: fc.constantFrom(0, 0, 0, 120_000),
  }),
  defineStep(1, 'clockJump', { offsetMs: fc.constantFrom(0, 5_000, -HOUR_MS, 30 * HOUR_MS) }),
  defineStep(1, 'outOfPaper', { durationMs }),
  defineStep(1, 'forgetMeter', { waitMs }),
);

export type Step = typeof step extends fc.Arbitrary<infer Value> ? Value : never;

export const shiftArbitrary = fc.record({
  setup: fc.record({
    paymentRoute: fc.constantFrom('bank_mpos', 'provider2'),
    mtu: fc.constantFrom(185, 23, 517),
    fragmentLength: fc.constantFrom(Infinity, Infinity, 7),
    hasPendingConnects: fc.boolean(),
    lossReportDelayMs: fc.constantFrom(0, 0, 5_000, Infinity),
    commitDelayMs: fc.constantFrom(0, 10, 200),
  }),
  // Without the bias, long shifts are as frequent as short ones.
  steps: fc.noBias(fc.array(step, { maxLength: 160, size: 'max' })),
});
