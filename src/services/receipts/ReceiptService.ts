// Prints receipts and trip records. A print is never repeated unless the driver asks.

import { toByteArray } from 'base64-js';
import { markTripPrinted } from '../../database/trips';
import { AppError, getErrorCode } from '../../domain/errors';
import { getTripKey } from '../../domain/meterStatus';
import { BITMAP_SIZE } from '../../domain/signature/bitmap';
import { isPrintJobActive, type PrintDocument, type PrintJob } from '../../stores/activityStores';
import type { LocationService } from '../location/LocationService';
import type { MeterConnection } from '../meter/MeterConnection';
import type { MeterSynchronizer } from '../meter/MeterSynchronizer';
import type { Command } from '../meter/protocol/messages';
import { retryWrite } from '../retryWrite';
import type { ServiceContext } from '../ServiceContext';
import type { TripService } from '../trips/TripService';
import { createReceiptContent } from './receiptContent';

interface Collaborators {
  connection: MeterConnection;
  synchronizer: MeterSynchronizer;
  location: LocationService;
  trips: TripService;
}

const PROGRESS_STEP_PERCENT = 5;

export class ReceiptService {
  constructor(
    private readonly context: ServiceContext,
    private readonly collaborators: Collaborators,
  ) {}

  /** Reports progress and failure through the print store. Ignored while a job is active. */
  async print(tripId: string, document: PrintDocument): Promise<void> {
    if (isPrintJobActive(this.context.stores.print.getState().job)) return;
    const target = { tripId, document };
    this.publish({ ...target, phase: 'preparing' });
    try {
      await this.transfer(target, await this.prepareCommand(tripId, document));
      if (document === 'receipt')
        await retryWrite(this.context, sql => markTripPrinted(sql, tripId));
      this.publish({ ...target, phase: 'printed' });
    } catch (error) {
      this.publish({ ...target, phase: 'failed', errorCode: getErrorCode(error) });
    }
  }

  private publish(job: PrintJob): void {
    this.context.stores.print.setState({ job });
  }

  /** The meter needs the trip's locations and its payment before it prints. */
  private async prepareCommand(tripId: string, document: PrintDocument): Promise<Command> {
    const { location, synchronizer, trips } = this.collaborators;
    const { session, settings } = this.context.stores;
    await location.waitForCaptures(tripId);
    await synchronizer.flushOutbox();
    const detail = await trips.getTripDetail(tripId);
    const { trip } = detail;
    if (trip.settlement === null) throw new AppError('tripNotSettled', `trip ${tripId}`);
    if (trip.meterId !== session.getState().meter?.id)
      throw new AppError('unknownTrip', `trip ${tripId}`);

    const { lines, signatureBitmap } = createReceiptContent(detail, settings.getState());
    return {
      name: 'print',
      trip: getTripKey(trip),
      document,
      isCopy: document === 'receipt' && trip.state === 'printed',
      lines,
      signature: signatureBitmap ? { ...BITMAP_SIZE, pixels: toByteArray(signatureBitmap) } : null,
    };
  }

  private async transfer(target: Pick<PrintJob, 'tripId' | 'document'>, command: Command) {
    let reportedPercent = -1;
    const onProgress = (fraction: number) => {
      const percent = Math.floor((fraction * 100) / PROGRESS_STEP_PERCENT) * PROGRESS_STEP_PERCENT;
      if (percent <= reportedPercent) return;
      reportedPercent = percent;
      this.publish({ ...target, phase: 'sending', percent });
    };
    const onRetry = () => this.publish({ ...target, phase: 'retrying' });
    try {
      await this.collaborators.connection.send(command, { onProgress, onRetry });
    } catch (cause) {
      const code = getErrorCode(cause);
      if (code !== 'linkLost' && code !== 'meterNotResponding') throw cause;
      // The meter prints only a complete frame. Once the frame was complete, it may have printed.
      const outcome = reportedPercent === 100 ? 'printUnconfirmed' : 'printInterrupted';
      throw new AppError(outcome, `at ${reportedPercent}%`, { cause });
    }
  }
}
