// Pairs and forgets the meter.

import { CONNECT_TIMEOUT_MS } from '../../config/timeouts';
import { findPairedMeter, savePairedMeter, unpairMeter } from '../../database/meters';
import { findActiveShift, saveShift } from '../../database/shifts';
import type { SqlConnection } from '../../database/SqlConnection';
import { findTripsToReconcile, saveMeteredTrip } from '../../database/trips';
import { AppError, getErrorCode } from '../../domain/errors';
import type { MeterStatus } from '../../domain/meterStatus';
import { closeAbandonedTrip, closeShift } from '../../domain/reconciliation';
import { normalizeText } from '../../domain/text';
import type { Meter, Unsubscribe } from '../../domain/types';
import type { NearbyModule, PairingAttempt } from '../../stores/activityStores';
import { raceTimeout, TIMED_OUT } from '../device/timers';
import { checkCompatibility } from '../meter/checkCompatibility';
import type { MeterConnection } from '../meter/MeterConnection';
import type { MeterTransport } from '../meter/MeterTransport';
import { reconcileStatus } from '../meter/reconcileStatus';
import { addStopHandler, type ServiceContext } from '../ServiceContext';
import { scanForModules } from './scanForModules';

async function readStatus(transport: MeterTransport): Promise<MeterStatus> {
  const statuses: MeterStatus[] = [];
  const unsubscribe = transport.onNotify(status => statuses.push(status));
  await transport.send({ name: 'readStatus' }).finally(unsubscribe);
  const status = statuses.at(-1);
  if (!status) throw new AppError('meterNotResponding', 'readStatus returned no status');
  return status;
}

export class PairingService {
  /** The connection of the attempt in progress. */
  private transport: MeterTransport | null = null;

  constructor(
    private readonly context: ServiceContext,
    private readonly connection: MeterConnection,
    private readonly createTransport: () => MeterTransport,
  ) {
    addStopHandler(context, () => this.transport?.close());
  }

  scan(): Unsubscribe {
    return scanForModules(this.context);
  }

  /** Reports progress and failure through the pairing store. Saves only a meter that passes. */
  async pair(module: NearbyModule): Promise<void> {
    if (this.transport) return;
    const { stores } = this.context;
    const transport = this.createTransport();
    this.transport = transport;
    let attempt: PairingAttempt = { module, step: 'link', firmware: null, failure: null };
    const report = (change: Partial<PairingAttempt>) => {
      attempt = { ...attempt, ...change };
      if (this.transport === transport) stores.pairing.setState({ attempt });
    };

    report({});
    this.storeLastStatus();
    this.connection.stop();
    try {
      await this.connect(transport, module);
      report({ step: 'firmware' });
      const { firmware, problem } = await checkCompatibility(transport, accepted =>
        report({ step: 'interface', firmware: accepted }),
      );
      if (problem) return report({ firmware, failure: problem });
      const status = await readStatus(transport);
      report({ step: 'save' });
      const meter = await this.saveMeter(module, firmware, status);
      report({ step: 'done' });
      this.transport = null;
      // `endAttempt` relies on this store, whose own reload can fail or lag.
      stores.session.setState({ meter });
      this.startConnection(meter, transport);
    } catch (error) {
      report({ failure: { code: getErrorCode(error) } });
    } finally {
      if (this.transport === transport) this.endAttempt();
    }
  }

  /** Cancels the attempt in progress, or clears the result of the last one. */
  dismiss(): void {
    const { pairing } = this.context.stores;
    if (this.transport && pairing.getState().attempt?.step === 'save') return;
    if (this.transport) this.endAttempt();
    pairing.setState({ attempt: null });
  }

  /** Keeps all history. Closes the shift and a running trip locally. */
  async forgetMeter(): Promise<void> {
    this.storeLastStatus();
    await this.context.database.write(async sql => {
      const meter = await findPairedMeter(sql);
      if (meter) await this.releaseMeter(sql, meter);
    });
    this.context.stores.session.setState({ meter: null, shift: null });
    this.connection.stop();
  }

  /** Fare ticks are not stored, so a trip closed locally would keep the fare that it started with. */
  private storeLastStatus(): void {
    const { createId, database, stores } = this.context;
    const { meter } = stores.session.getState();
    const { status } = stores.meter.getState();
    if (!meter || !status?.currentTrip) return;
    // `Database` reports a failure, and runs this before any later transaction.
    reconcileStatus(database, { meterId: meter.id, status, logEntry: null }, createId).catch(
      () => undefined,
    );
  }

  private async connect(transport: MeterTransport, module: NearbyModule): Promise<void> {
    const { clock, stopSignal } = this.context;
    const outcome = await raceTimeout(
      clock,
      transport.connect(module),
      CONNECT_TIMEOUT_MS,
      stopSignal,
    );
    if (outcome === TIMED_OUT) throw new AppError('connectTimeout', `deviceId ${module.deviceId}`);
  }

  /** Disconnects the candidate and returns to the meter that was paired before, if any. */
  private endAttempt(): void {
    this.transport?.close();
    this.transport = null;
    const { meter } = this.context.stores.session.getState();
    if (meter) this.startConnection(meter);
  }

  private startConnection(meter: Meter, transport?: MeterTransport): void {
    if (!this.context.stopSignal.aborted) this.connection.start(meter, transport);
  }

  private saveMeter(module: NearbyModule, firmware: string, status: MeterStatus): Promise<Meter> {
    const { clock, createId, database } = this.context;
    return database.write(async sql => {
      const previous = await findPairedMeter(sql);
      if (previous && previous.deviceId !== module.deviceId) await this.releaseMeter(sql, previous);
      const meter: Meter = {
        id: createId(),
        deviceId: module.deviceId,
        name: normalizeText(module.name ?? ''),
        moduleType: module.moduleType,
        firmware,
        apiEnabled: true,
        lastConnectedAt: clock.getTime(),
      };
      return savePairedMeter(sql, meter, status.lastTrip);
    });
  }

  private async releaseMeter(sql: SqlConnection, meter: Meter): Promise<void> {
    const shift = await findActiveShift(sql);
    if (shift) await saveShift(sql, closeShift(shift, this.context.clock.getTime()));
    for (const trip of await findTripsToReconcile(sql, meter.id, [])) {
      await saveMeteredTrip(sql, closeAbandonedTrip(trip));
    }
    await unpairMeter(sql, meter.id);
  }
}
