// The production services over the simulated taxi, with the steps that a driver takes.

import type { MeterSimulator, ReceivedCommand } from '../../dev/simulator/MeterSimulator';
import { JANA } from '../../dev/testLogins';
import type { Signature } from '../../src/domain/types';
import type { Command, CommandNamed } from '../../src/services/meter/protocol/messages';
import { startServices, type Services } from '../../src/services/startServices';
import type { PrintDocument } from '../../src/stores/activityStores';
import { createStores } from '../../src/stores/createStores';
import { createTestSimulation } from './createTestSimulation';

type TestSimulation = Awaited<ReturnType<typeof createTestSimulation>>;

const POLL_INTERVAL_MS = 10;
const WAIT_TIMEOUT_MS = 120_000;
/** Covers a GPS fix, a reconciliation and the outbox on a healthy link. */
const SETTLE_DURATION_MS = 1_000;
export const FARE_MINOR = 25_000;

export class ServiceHarness {
  private stopController = new AbortController();
  /** Every command that reached `meter`, in order. */
  readonly receivedCommands: ReceivedCommand[] = [];
  readonly clock;
  readonly meter;
  readonly otherMeter;
  readonly sql;
  /** The fakes of the phone. They outlive a restart, as the database and the meters do. */
  readonly phone;
  stores = createStores();
  services!: Services;

  constructor({ clock, meter, otherMeter, sql, dependencies }: TestSimulation) {
    this.clock = clock;
    this.meter = meter;
    this.otherMeter = otherMeter;
    this.sql = sql;
    this.phone = dependencies;
    meter.onCommand(received => this.receivedCommands.push(received));
  }

  async startApp(): Promise<void> {
    this.stopController = new AbortController();
    this.stores = createStores();
    this.services = await startServices(this.phone, this.stores, this.stopController.signal);
    await this.settle();
  }

  async stopApp(): Promise<void> {
    this.stopController.abort();
    await this.clock.advance(0);
  }

  async restartApp(): Promise<void> {
    await this.stopApp();
    await this.startApp();
  }

  settle(): Promise<void> {
    return this.clock.advance(SETTLE_DURATION_MS);
  }

  /** Advances the clock until `condition` holds, and returns the elapsed milliseconds. */
  async waitUntil(condition: () => boolean): Promise<number> {
    await this.clock.advance(0);
    for (let elapsedMs = 0; elapsedMs <= WAIT_TIMEOUT_MS; elapsedMs += POLL_INTERVAL_MS) {
      if (condition()) return elapsedMs;
      await this.clock.advance(POLL_INTERVAL_MS);
    }
    throw new Error(`condition is false after ${WAIT_TIMEOUT_MS} ms: ${condition}`);
  }

  /** Advances the clock until `promise` settles, then settles like it. */
  async waitFor<Result>(promise: Promise<Result>): Promise<Result> {
    let isSettled = false;
    const markSettled = () => void (isSettled = true);
    promise.then(markSettled, markSettled);
    await this.waitUntil(() => isSettled);
    return promise;
  }

  /** Waits for `action`, and then for the background work that follows it. */
  async perform<Result>(action: Promise<Result>): Promise<Result> {
    const result = await this.waitFor(action);
    await this.settle();
    return result;
  }

  /** Brings `meter` back into reach and waits until the app has caught up. */
  async restoreLink(): Promise<void> {
    this.meter.restore();
    await this.waitUntil(() => this.meter.isConnected && this.getLink() === 'connected');
    await this.settle();
  }

  async dropLink(): Promise<void> {
    this.meter.drop();
    await this.waitUntil(() => this.getLink() === 'lost');
  }

  pair(meter: MeterSimulator = this.meter): Promise<void> {
    return this.perform(this.services.pairing.pair(meter.module));
  }

  addDriver({ name, meterDriverId } = JANA, signature: Signature | null = null) {
    return this.perform(this.services.drivers.saveDriver(null, { name, meterDriverId }, signature));
  }

  logIn({ meterDriverId, pin } = JANA): Promise<void> {
    return this.perform(this.services.controls.logIn(meterDriverId, pin));
  }

  logOut(): Promise<void> {
    return this.perform(this.services.controls.logOut());
  }

  /** Returns the ID of the stored trip. */
  async startTrip(tariff = 1): Promise<string> {
    await this.perform(this.services.controls.startTrip(tariff));
    const [trip] = await this.listTrips();
    if (!trip) throw new Error('startTrip stored no trip');
    return trip.id;
  }

  stopTrip(): Promise<void> {
    return this.perform(this.services.controls.stopTrip());
  }

  /** Stops with the meter's key, which can set the fare. Returns the ID of the stored trip. */
  async driveToPayment(fareMinor = FARE_MINOR): Promise<string> {
    const tripId = await this.startTrip();
    this.meter.core.stopTrip(fareMinor);
    await this.settle();
    return tripId;
  }

  payCash(tripId: string): Promise<void> {
    return this.perform(this.services.payments.payCash(tripId));
  }

  /** Returns the ID of a trip that is paid in cash and not printed. */
  async completeTrip(fareMinor = FARE_MINOR): Promise<string> {
    const tripId = await this.driveToPayment(fareMinor);
    await this.payCash(tripId);
    return tripId;
  }

  /** Drives and closes a trip with the meter's keys alone. */
  async completeTripOnMeter(fareMinor = FARE_MINOR): Promise<void> {
    this.meter.core.startTrip();
    await this.clock.advance(5_000);
    this.meter.core.stopTrip(fareMinor);
    this.meter.core.closeTrip();
    await this.settle();
  }

  /** Waits for the return from the payment app and for the receipt, when one is printed. */
  async payByCard(tripId: string): Promise<void> {
    await this.waitFor(this.services.payments.payByCard(tripId));
    await this.waitUntil(() => this.stores.payment.getState().activity === null);
    await this.clock.advance(3 * SETTLE_DURATION_MS);
  }

  /** Returns the finished job. */
  async print(tripId: string, document: PrintDocument = 'receipt') {
    await this.waitFor(this.services.receipts.print(tripId, document));
    return this.stores.print.getState().job;
  }

  getLink() {
    return this.stores.meter.getState().link;
  }

  getStatus() {
    return this.stores.meter.getState().status;
  }

  getShift() {
    return this.stores.session.getState().shift;
  }

  /** Today's trips, newest first. */
  listTrips() {
    return this.services.trips.listTripsOfDay(this.clock.getTime());
  }

  async getTrip(tripId: string) {
    return (await this.services.trips.getTripDetail(tripId)).trip;
  }

  async countRows(table: string): Promise<number> {
    return (await this.sql.execute(`SELECT 1 FROM ${table}`)).length;
  }

  /** Includes retries, rejected commands and lost ones. */
  getReceivedCommands(name: Command['name']): ReceivedCommand[] {
    return this.receivedCommands.filter(received => received.command.name === name);
  }

  getExecutedCommands<Name extends Command['name']>(name: Name): CommandNamed<Name>[] {
    return this.getReceivedCommands(name)
      .filter(received => received.outcome === 'executed')
      .map(received => received.command as CommandNamed<Name>);
  }
}

/** A fresh install. */
export async function createHarness(startTime?: number): Promise<ServiceHarness> {
  const harness = new ServiceHarness(await createTestSimulation(startTime));
  await harness.startApp();
  return harness;
}

/** Paired with `meter`, with `JANA` logged in and the meter free. */
export async function createHarnessOnShift(
  options: { startTime?: number; signature?: Signature; mtu?: number } = {},
): Promise<ServiceHarness> {
  const harness = await createHarness(options.startTime);
  harness.meter.mtu = options.mtu ?? harness.meter.mtu;
  await harness.pair();
  await harness.addDriver(JANA, options.signature);
  await harness.logIn();
  return harness;
}
