// A meter and a phone in simulated time. The phone outlives the app processes that run on it.

import { createSampleStrokes } from '../../../dev/sampleSignature';
import { JANA, PETR } from '../../../dev/testLogins';
import { createSignature } from '../../../src/domain/signature/bitmap';
import type { CardMethod, Coordinates } from '../../../src/domain/types';
import type { LocationFix } from '../../../src/services/location/LocationProvider';
import { Emitter } from '../../../src/utils/Emitter';
import { createTestSimulation } from '../../support/createTestSimulation';
import { AppProcess } from './AppProcess';
import { FaultyRadio } from './FaultyRadio';
import { FaultyStorage } from './FaultyStorage';

export interface TaxiSetup {
  suppressesDuplicates: boolean;
  paymentRoute: CardMethod;
  mtu: number;
  fragmentLength: number;
  hasPendingConnects: boolean;
  lossReportDelayMs: number;
  commitDelayMs: number;
}

export const DEFAULT_SETUP: TaxiSetup = {
  suppressesDuplicates: true,
  paymentRoute: 'bank_mpos',
  mtu: 185,
  fragmentLength: Infinity,
  hasPendingConnects: false,
  lossReportDelayMs: 0,
  commitDelayMs: 0,
};

const SIGNATURE = createSignature(createSampleStrokes());
const ORIGIN_LATITUDE = 50.087;
/** The taxi drives north at a constant speed, so a stored position tells when it was taken. */
const DEGREES_PER_MS = 1e-9;

export class SimulatedTaxi {
  private readonly launches = new Emitter<AppProcess>();
  private readonly startTime: number;
  private idCount = 0;
  readonly onLaunch = this.launches.subscribe;
  readonly violations: string[] = [];
  readonly clock;
  readonly meter;
  readonly phone;
  readonly sql;
  readonly paymentApp;
  readonly radio: FaultyRadio;
  readonly storage: FaultyStorage;

  app: AppProcess;
  /** The error of the phone's wall clock. */
  clockOffsetMs = 0;
  isForeground = true;

  private constructor(
    simulation: Awaited<ReturnType<typeof createTestSimulation>>,
    readonly setup: TaxiSetup,
  ) {
    this.clock = simulation.clock;
    this.meter = simulation.meter;
    this.phone = simulation.dependencies;
    this.sql = simulation.sql;
    this.startTime = this.clock.getTime();
    this.paymentApp = this.phone.paymentApps[setup.paymentRoute];
    this.radio = new FaultyRadio(this.phone.ble, this.meter);
    this.storage = new FaultyStorage(this.sql, this.clock);
    this.app = new AppProcess(this);
    this.phone.lifecycle.onChange(state => {
      this.isForeground = state === 'foreground';
      if (this.isForeground) this.app.clock.resume();
    });
  }

  /** Returns a taxi whose app is paired, knows two drivers and is not running yet. */
  static async create(overrides: Partial<TaxiSetup> = {}): Promise<SimulatedTaxi> {
    const taxi = new SimulatedTaxi(await createTestSimulation(), {
      ...DEFAULT_SETUP,
      ...overrides,
    });
    await taxi.install();
    return taxi;
  }

  /** Does nothing while the app is running. `killAfter` counts crossings of the start-up. */
  launch(killAfter = Infinity): void {
    if (this.app.fence.isAlive) return;
    this.app = new AppProcess(this);
    this.launches.emit(this.app);
    this.app.fence.killAfter(killAfter);
    this.app.start();
  }

  report(violation: string): void {
    this.violations.push(`${violation}, at ${this.clock.getMonotonicTime()} ms`);
  }

  createId(): string {
    return `id-${++this.idCount}`;
  }

  /** Moves `fix` to where the taxi was at its time, and stamps it with the phone's clock. */
  locateFix(fix: LocationFix): LocationFix {
    const latitude = ORIGIN_LATITUDE + (fix.time - this.startTime) * DEGREES_PER_MS;
    return { ...fix, latitude, time: fix.time + this.clockOffsetMs };
  }

  getTimeAtPosition({ latitude }: Coordinates): number {
    return this.startTime + Math.round((latitude - ORIGIN_LATITUDE) / DEGREES_PER_MS);
  }

  /** Frees the WebAssembly memory of the database. */
  dispose(): void {
    this.app.fence.kill();
    this.sql.database.close();
  }

  private async install(): Promise<void> {
    const { setup } = this;
    this.sql.enableFastMode();
    this.meter.mtu = setup.mtu;
    this.meter.suppressesDuplicates = setup.suppressesDuplicates;
    this.phone.ble.hasPendingConnects = setup.hasPendingConnects;
    this.phone.ble.lossReportDelayMs = setup.lossReportDelayMs;
    this.radio.fragmentLength = setup.fragmentLength;

    this.app.start();
    await this.clock.advance(0);
    const { drivers, pairing, settings } = this.app.services!;
    await drivers.saveDriver(
      null,
      { name: JANA.name, meterDriverId: JANA.meterDriverId },
      SIGNATURE,
    );
    await drivers.saveDriver(null, { name: PETR.name, meterDriverId: PETR.meterDriverId }, null);
    await settings.update('paymentRoute', setup.paymentRoute);
    await settings.update('provider2SignedIn', true);
    await Promise.all([pairing.pair(this.meter.module), this.clock.advance(2_000)]);
    this.app.fence.kill();
    this.storage.commitDelayMs = setup.commitDelayMs;
  }
}
