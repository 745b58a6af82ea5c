// Applies the steps of a shift to the simulated taxi, and ends every fault afterwards.

import { OLD_TOWN_SQUARE } from '../../../dev/fakes/fakeGeocoder';
import { TEST_DRIVERS } from '../../../dev/testLogins';
import { Timer } from '../../../src/services/device/timers';
import type { Action, SimulatedDriver } from './SimulatedDriver';
import type { SimulatedTaxi } from './SimulatedTaxi';
import { CHOICE_COUNT, type Step } from './steps';

/** The meter identifies a trip and a login by the second in which it began. */
const KEY_INTERVAL_MS = 1_000;
const FIRST_TRIP_NO = 1033;

function chooseAction(actions: Action[], choice: number): Action | undefined {
  const totalWeight = actions.reduce((sum, action) => sum + action.weight, 0);
  let remainingWeight = (totalWeight * choice) / CHOICE_COUNT;
  return actions.find(action => (remainingWeight -= action.weight) < 0);
}

export class StepRunner {
  /** The faults in force that end by themselves, by step type. */
  private readonly outages = new Map<string, { timer: Timer; end(): void }>();
  private downtimeMs = 0;

  constructor(
    private readonly taxi: SimulatedTaxi,
    private readonly driver: SimulatedDriver,
  ) {
    taxi.onLaunch(app =>
      app.fence.onKill(() => this.startOutage('kill', this.downtimeMs, () => taxi.launch())),
    );
  }

  async run(step: Step): Promise<void> {
    if (step.type === 'meterKeys') {
      for (const choice of step.choices) {
        await this.taxi.clock.advance(KEY_INTERVAL_MS);
        this.pressMeterKey(choice);
      }
    } else {
      this.apply(step);
    }
    await this.taxi.clock.advance('waitMs' in step ? step.waitMs : 0);
  }

  endFaults(): void {
    const { app, meter, paymentApp, radio, storage } = this.taxi;
    app.fence.killAfter(Infinity);
    radio.faults = [];
    meter.faults.clear();
    storage.failureCountdown = Infinity;
    paymentApp.nextOutcome = 'approved';
    for (const { timer, end } of this.outages.values()) {
      if (!timer.isRunning) continue;
      timer.cancel();
      end();
    }
    meter.restore();
  }

  private apply(step: Exclude<Step, { type: 'meterKeys' }>): void {
    const { driver, taxi } = this;
    const { meter, paymentApp, phone, storage } = taxi;
    switch (step.type) {
      case 'wait':
        return;
      case 'tap':
        return driver.tap(actions => chooseAction(actions, step.choice));
      case 'doubleTap':
        return driver.tap(actions => chooseAction(actions, step.choice), [0, step.gapMs]);
      case 'staleTap':
        return driver.tap(actions => chooseAction(actions, step.choice), [step.delayMs]);
      case 'forgetMeter':
        return driver.tapFirst('forgetMeter');
      case 'frameFault':
        return meter.faults.add(step.target, step.fault, step.frameCount);
      case 'packetFault':
        return void taxi.radio.faults.push({ ...step });
      case 'drop':
        return meter.drop(step.durationMs);
      case 'reboot':
        if (step.restartsNumbering) meter.core.restartNumbering(FIRST_TRIP_NO);
        return meter.reboot();
      case 'silence':
        meter.isSilent = true;
        return this.startOutage(step.type, step.durationMs, () => (meter.isSilent = false));
      case 'outOfPaper':
        meter.printer.hasPaper = false;
        return this.startOutage(step.type, step.durationMs, () => (meter.printer.hasPaper = true));
      case 'bluetoothOff':
        phone.ble.setState('off');
        return this.startOutage(step.type, step.durationMs, () => phone.ble.setState('on'));
      case 'pauseTimers':
        phone.lifecycle.setState('background');
        taxi.app.clock.pause();
        return this.startOutage(step.type, step.durationMs, () =>
          phone.lifecycle.setState('foreground'),
        );
      case 'kill':
        this.downtimeMs = step.downtimeMs;
        return taxi.app.fence.killAfter(step.crossingCount);
      case 'diskFull':
        storage.isFull = true;
        return this.startOutage(step.type, step.durationMs, () => (storage.isFull = false));
      case 'failStatement':
        storage.failureCountdown = step.skipCount;
        return;
      case 'paymentOutcome':
        paymentApp.nextOutcome = step.outcome;
        paymentApp.durationMs = step.durationMs;
        return;
      case 'paymentResult': {
        const request = paymentApp.requests.at(-1 - step.attemptsAgo);
        if (request && paymentApp.getOutcome(request)) paymentApp.deliverTrueResult(request);
        return;
      }
      case 'gps': {
        const { accuracyM, firstFixDelayMs, fixAgeMs } = step;
        const position = step.hasSignal ? OLD_TOWN_SQUARE.coordinates : null;
        return void Object.assign(phone.location, {
          accuracyM,
          firstFixDelayMs,
          fixAgeMs,
          position,
        });
      }
      case 'clockJump':
        taxi.clockOffsetMs = step.offsetMs;
        return;
    }
  }

  private startOutage(type: string, durationMs: number, end: () => void): void {
    const timer = this.outages.get(type)?.timer ?? new Timer(this.taxi.clock);
    this.outages.set(type, { timer, end });
    timer.restart(durationMs, end);
  }

  private pressMeterKey(choice: number): void {
    const { core } = this.taxi.meter;
    const { meterDriverId, pin } = TEST_DRIVERS[choice % TEST_DRIVERS.length]!;
    const isCommon = choice < CHOICE_COUNT * 0.8;
    if (!core.memory.session) return core.logIn(meterDriverId, pin);
    switch (core.memory.state) {
      case 'free':
        return isCommon ? core.startTrip() : core.logOut();
      case 'occupied':
        return isCommon ? core.stopTrip() : core.pauseTrip();
      case 'stopped':
        return isCommon ? core.resumeTrip() : core.stopTrip(0);
      case 'payment':
        return core.closeTrip();
    }
  }
}
