// The taximeter without its link: logins, trip states, the fare and the trip log.

import { AppError } from '../../src/domain/errors';
import {
  isSameTrip,
  type MeterSession,
  type MeterState,
  type MeterTrip,
  type Settlement,
  type Tariff,
  type TripKey,
} from '../../src/domain/meterStatus';
import { MINOR_PER_CROWN } from '../../src/domain/money';
import type { Clock } from '../../src/services/device/ports';
import { Emitter } from '../../src/utils/Emitter';
import { TEST_DRIVERS } from '../testLogins';

/** The first tariff is Prague's price cap. */
const TARIFFS: Tariff[] = [
  { number: 1, name: 'City', boardingMinor: 6000, perKilometreMinor: 3600, perMinuteMinor: 700 },
  {
    number: 2,
    name: 'Out of city',
    boardingMinor: 5000,
    perKilometreMinor: 2800,
    perMinuteMinor: 600,
  },
  { number: 3, name: 'Night', boardingMinor: 6000, perKilometreMinor: 3400, perMinuteMinor: 700 },
];
const SPEED_M_PER_S = 8.5;

/** What the meter keeps through a power loss. Plain JSON. */
export interface MeterMemory {
  state: MeterState;
  revision: number;
  nextTripNo: number;
  session: MeterSession | null;
  currentTrip: MeterTrip | null;
  /** The time up to which the current trip's figures are counted. */
  countedUntil: number;
  log: MeterTrip[];
}

export class MeterCore {
  private readonly changes = new Emitter();
  readonly onChange = this.changes.subscribe;
  tariffs = TARIFFS;
  memory: MeterMemory = {
    state: 'free',
    revision: 1,
    nextTripNo: 1033,
    session: null,
    currentTrip: null,
    countedUntil: 0,
    log: [],
  };

  constructor(private readonly clock: Clock) {}

  /** The meter's clock has a resolution of one second. */
  getTime(): number {
    return Math.floor(this.clock.getTime() / 1000) * 1000;
  }

  getCurrentTrip(): MeterTrip | null {
    const { currentTrip, state, countedUntil } = this.memory;
    const elapsedS = (this.getTime() - countedUntil) / 1000;
    this.memory.countedUntil = this.getTime();
    if (currentTrip && state === 'occupied' && elapsedS > 0) {
      this.addToTrip(currentTrip, Math.round(elapsedS * SPEED_M_PER_S), elapsedS);
    }
    return this.memory.currentTrip;
  }

  getTrip(key: TripKey): MeterTrip {
    const trips = [this.getCurrentTrip(), ...this.memory.log];
    const trip = trips.find(entry => isSameTrip(entry, key));
    if (!trip) throw new AppError('unknownTrip', `tripNo ${key.tripNo}`);
    return trip;
  }

  /** When `after` is not in the log, every entry is newer than it. */
  getLogEntryAfter(after: TripKey | null): MeterTrip | null {
    const { log } = this.memory;
    return log[log.findIndex(entry => isSameTrip(entry, after)) + 1] ?? null;
  }

  logIn(meterDriverId: number, pin: string): void {
    if (this.memory.session) throw new AppError('otherDriverLoggedIn');
    const driver = TEST_DRIVERS.find(entry => entry.meterDriverId === meterDriverId);
    if (!driver) throw new AppError('unknownDriver', `meterDriverId ${meterDriverId}`);
    if (driver.pin !== pin) throw new AppError('wrongPin');
    this.change(['free'], { session: { meterDriverId, startedAt: this.getTime() } });
  }

  logOut(): void {
    if (!this.memory.session) throw new AppError('notLoggedIn');
    this.change(['free'], { session: null });
  }

  startTrip(tariffNumber = 1): void {
    const { session, nextTripNo } = this.memory;
    if (!session) throw new AppError('notLoggedIn');
    const currentTrip: MeterTrip = {
      tripNo: nextTripNo,
      startedAt: this.getTime(),
      session,
      tariff: tariffNumber,
      endedAt: null,
      fareMinor: this.getTariff(tariffNumber).boardingMinor,
      distanceM: 0,
      durationS: 0,
      settlement: null,
    };
    this.change(['free'], { state: 'occupied', currentTrip, nextTripNo: nextTripNo + 1 });
  }

  pauseTrip(): void {
    this.change(['occupied'], { state: 'stopped' });
  }

  resumeTrip(): void {
    this.change(['stopped'], { state: 'occupied' });
  }

  /** `fareMinor` replaces the counted fare, as an agreed price does. */
  stopTrip(fareMinor?: number): void {
    const trip = this.getCurrentTrip();
    const currentTrip = trip && {
      ...trip,
      endedAt: this.getTime(),
      fareMinor: fareMinor ?? trip.fareMinor,
    };
    this.change(['occupied', 'stopped'], { state: 'payment', currentTrip });
  }

  closeTrip(settlement: Settlement = 'meter'): void {
    const { currentTrip, log } = this.memory;
    const closedTrips = currentTrip ? [{ ...currentTrip, settlement }] : [];
    this.change(['payment'], { state: 'free', currentTrip: null, log: [...log, ...closedTrips] });
  }

  /** Servicing restarts the numbering and keeps the log. */
  restartNumbering(nextTripNo = 1): void {
    this.memory.nextTripNo = nextTripNo;
  }

  /** Counts a stretch of road at once. */
  drive(distanceM: number, durationS: number): void {
    const trip = this.getCurrentTrip();
    if (trip && this.memory.state === 'occupied') this.addToTrip(trip, distanceM, durationS);
  }

  private getTariff(tariffNumber: number): Tariff {
    const tariff = this.tariffs.find(entry => entry.number === tariffNumber);
    if (!tariff) throw new AppError('unsupportedCommand', `tariff ${tariffNumber}`);
    return tariff;
  }

  private addToTrip(trip: MeterTrip, addedDistanceM: number, addedDurationS: number): void {
    const { boardingMinor, perKilometreMinor, perMinuteMinor } = this.getTariff(trip.tariff);
    const distanceM = trip.distanceM + addedDistanceM;
    const durationS = trip.durationS + addedDurationS;
    const exactMinor =
      boardingMinor + (distanceM / 1000) * perKilometreMinor + (durationS / 60) * perMinuteMinor;
    const fareMinor = Math.floor(exactMinor / MINOR_PER_CROWN) * MINOR_PER_CROWN;
    this.memory.currentTrip = { ...trip, distanceM, durationS, fareMinor };
  }

  private change(allowedStates: MeterState[], change: Partial<MeterMemory>): void {
    const { state, revision } = this.memory;
    if (!allowedStates.includes(state)) throw new AppError('wrongState', `state ${state}`);
    this.getCurrentTrip();
    this.memory = { ...this.memory, ...change, revision: revision + 1 };
    this.changes.emit();
  }
}
