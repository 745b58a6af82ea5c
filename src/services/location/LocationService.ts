// Gives each trip start and end its coordinates and address, and stores the driver's corrections.

import { MAX_FIX_AGE_MS, TAP_MATCH_WINDOW_MS } from '../../config/timeouts';
import { addOutboxEntry } from '../../database/outbox';
import { getTrip, saveEndpoint } from '../../database/trips';
import { addressSchema, normalizeAddress } from '../../domain/address';
import { AppError } from '../../domain/errors';
import type { TripTransition } from '../../domain/reconciliation';
import type { Address, Coordinates, EndpointKind } from '../../domain/types';
import { isPrintJobActive } from '../../stores/activityStores';
import type { MeterSynchronizer } from '../meter/MeterSynchronizer';
import { retryWrite } from '../retryWrite';
import type { ServiceContext } from '../ServiceContext';
import { FixCollector } from './FixCollector';
import type { LocationFix } from './LocationProvider';

/** A coarser fix could lie in any of several streets. */
const MAX_STREET_ACCURACY_M = 100;

interface TapFix {
  /** On the meter's clock. */
  time: number;
  fix: Promise<LocationFix | null>;
  /** The command got no confirmation, though the meter may have executed it. */
  hasFailed: boolean;
}

export class LocationService {
  private readonly collector: FixCollector;
  private readonly tapFixes = new Map<EndpointKind, TapFix>();
  private readonly captures = new Map<TripTransition, Promise<void>>();

  constructor(
    private readonly context: ServiceContext,
    private readonly synchronizer: MeterSynchronizer,
  ) {
    this.collector = new FixCollector(context);
    synchronizer.onTransition(transition => this.handleTransition(transition));
  }

  /** Takes the position at a tap, so that it is right even when the confirmation comes late. */
  requestFixForTap(kind: EndpointKind, meterTime: number, confirmation: Promise<void>): void {
    const tap = { time: meterTime, fix: this.collector.requestFix(), hasFailed: false };
    this.tapFixes.set(kind, tap);
    confirmation.catch(() => (tap.hasFailed = true));
  }

  async waitForCaptures(tripId: string): Promise<void> {
    const captures = [...this.captures].filter(([transition]) => transition.tripId === tripId);
    await Promise.all(captures.map(([, capture]) => capture));
  }

  /** Returns no suggestions when the street index cannot be read. */
  async findSuggestions(coordinates: Coordinates): Promise<Address[]> {
    const result = await this.context.geocoder.findAddress(coordinates).catch(() => null);
    return result?.suggestions.map(normalizeAddress) ?? [];
  }

  async editAddress(tripId: string, kind: EndpointKind, input: Address): Promise<void> {
    const address = addressSchema.parse(input);
    await this.context.database.write(async sql => {
      const trip = await getTrip(sql, tripId);
      if (trip.state === 'printed' || this.isPrintingReceipt(tripId)) {
        throw new AppError('tripAlreadyPrinted', `trip ${tripId}`);
      }
      await saveEndpoint(sql, tripId, kind, { ...trip[kind], address, isEdited: true });
      await addOutboxEntry(sql, tripId, kind);
    });
    this.synchronizer.requestFlush();
  }

  private isPrintingReceipt(tripId: string): boolean {
    const { job } = this.context.stores.print.getState();
    return job?.tripId === tripId && job.document === 'receipt' && isPrintJobActive(job);
  }

  /** A past transition gets the fix of its own tap or none, never the present position. */
  private handleTransition(transition: TripTransition & { ageMs: number }): void {
    const tap = this.tapFixes.get(transition.kind);
    const delaySinceTapMs = transition.time - (tap?.time ?? Infinity);
    const isLive = transition.ageMs <= MAX_FIX_AGE_MS;
    const followsTap = tap && delaySinceTapMs >= 0 && delaySinceTapMs <= TAP_MATCH_WINDOW_MS;
    if (followsTap) this.tapFixes.delete(transition.kind);
    // After a failed tap, a live transition may come from the meter's key, further down the road.
    if (followsTap && !(isLive && tap.hasFailed)) this.startCapture(transition, tap.fix);
    else if (isLive) this.startCapture(transition, this.collector.requestFix());
  }

  private startCapture(transition: TripTransition, pendingFix: Promise<LocationFix | null>): void {
    const publish = () =>
      this.context.stores.location.setState({ captures: [...this.captures.keys()] });
    const capture = pendingFix.then(async fix => {
      if (fix) await this.saveFix(transition, fix);
      this.captures.delete(transition);
      publish();
    });
    this.captures.set(transition, capture);
    publish();
  }

  private async saveFix({ tripId, kind }: TripTransition, fix: LocationFix): Promise<void> {
    const coordinates = { latitude: fix.latitude, longitude: fix.longitude };
    const foundAddress = await this.findAddress(fix);
    await retryWrite(this.context, async sql => {
      const { address, isEdited } = (await getTrip(sql, tripId))[kind];
      const endpoint = { coordinates, address: isEdited ? address : foundAddress, isEdited };
      await saveEndpoint(sql, tripId, kind, endpoint);
      await addOutboxEntry(sql, tripId, kind);
    });
    this.synchronizer.requestFlush();
  }

  private async findAddress(fix: LocationFix): Promise<Address | null> {
    if (fix.accuracyM > MAX_STREET_ACCURACY_M) return null;
    const result = await this.context.geocoder.findAddress(fix).catch(() => null);
    return result?.address ? normalizeAddress(result.address) : null;
  }
}
