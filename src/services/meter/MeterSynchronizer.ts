// Reconciles each meter status, then works off the backlog: the outbox and unread log entries.

import { BACKLOG_RETRY_INTERVAL_MS } from '../../config/timeouts';
import type { Database } from '../../database/Database';
import { getLogCursor, recordConnection } from '../../database/meters';
import { deleteOutboxEntry, findNextOutboxEntry } from '../../database/outbox';
import { getTrip } from '../../database/trips';
import { getErrorCode, type ErrorCode } from '../../domain/errors';
import { isSameTrip, type MeterStatus } from '../../domain/meterStatus';
import type { TripTransition } from '../../domain/reconciliation';
import { Emitter } from '../../utils/Emitter';
import { SerialQueue } from '../../utils/SerialQueue';
import type { ServiceDependencies } from '../dependencies';
import type { MeterConnection } from './MeterConnection';
import { createOutboxCommand } from './outboxCommands';
import { reconcileStatus, type MeterReport } from './reconcileStatus';

/** Rejections that no later attempt can change. */
const FINAL_REJECTIONS: ErrorCode[] = ['unknownTrip', 'wrongState', 'unsupportedCommand'];

type BacklogTask = 'sendOutbox' | 'readLog';

export class MeterSynchronizer {
  private readonly transitions = new Emitter<TripTransition & { ageMs: number }>();
  private readonly backlogQueue = new SerialQueue();
  private readonly waitingTasks = new Set<BacklogTask>();
  private meterId: string | null = null;
  /** Null forces the next status to be reconciled. */
  private reconciledRevision: number | null = null;
  /** On the monotonic clock. `Infinity` while no backlog task has failed. */
  private backlogRetryAt = Infinity;

  readonly onTransition = this.transitions.subscribe;

  constructor(
    private readonly dependencies: Pick<ServiceDependencies, 'clock' | 'createId'>,
    private readonly database: Database,
    private readonly connection: MeterConnection,
  ) {
    connection.onAccepted(({ meterId, firmware }) => this.handleAccepted(meterId, firmware));
    connection.onStatus(({ meterId, status }) => void this.handleStatus(meterId, status));
  }

  /** Resolves when the meter has acknowledged every outbox entry. */
  flushOutbox(): Promise<void> {
    return this.runBacklogTask('sendOutbox');
  }

  /** Sends the outbox in the background. After a failure, a later status starts it again. */
  requestFlush(): void {
    this.requestBacklogTask('sendOutbox');
  }

  private handleAccepted(meterId: string, firmware: string): void {
    this.meterId = meterId;
    this.reconciledRevision = null;
    const time = this.dependencies.clock.getTime();
    // `Database` reports a failure, and the next connection writes these values again.
    this.database
      .write(sql => recordConnection(sql, meterId, firmware, time))
      .catch(() => undefined);
  }

  private async handleStatus(meterId: string, status: MeterStatus): Promise<void> {
    const isFareTick = status.revision === this.reconciledRevision;
    // The ACK of a failing task is a status too, so a retry without this pause would loop.
    if (isFareTick && this.dependencies.clock.getMonotonicTime() < this.backlogRetryAt) return;
    this.reconciledRevision = status.revision;
    this.backlogRetryAt = Infinity;
    try {
      if (!isFareTick) await this.reconcile({ meterId, status, logEntry: null });
    } catch {
      this.reconciledRevision = null;
      return;
    }
    this.requestFlush();
    this.requestBacklogTask('readLog');
  }

  private async reconcile(report: MeterReport): Promise<void> {
    const transitions = await reconcileStatus(this.database, report, this.dependencies.createId);
    for (const transition of transitions) {
      this.transitions.emit({ ...transition, ageMs: report.status.time - transition.time });
    }
  }

  /** A task that is already waiting will also do the work of this request. */
  private requestBacklogTask(task: BacklogTask): void {
    if (!this.waitingTasks.has(task)) this.runBacklogTask(task).catch(() => undefined);
  }

  private runBacklogTask(task: BacklogTask): Promise<void> {
    this.waitingTasks.add(task);
    return this.backlogQueue.run(async () => {
      this.waitingTasks.delete(task);
      if (!this.meterId) return;
      try {
        if (task === 'readLog') await this.readNextLogEntry(this.meterId);
        else await this.sendOutbox(this.meterId);
      } catch (error) {
        const now = this.dependencies.clock.getMonotonicTime();
        this.backlogRetryAt = now + BACKLOG_RETRY_INTERVAL_MS;
        throw error;
      }
    });
  }

  /** Reads one entry per task, so that a long log does not delay the outbox. */
  private async readNextLogEntry(meterId: string): Promise<void> {
    const after = await this.database.read(sql => getLogCursor(sql, meterId));
    if (isSameTrip(after, this.connection.getStatus().lastTrip)) return;
    const logEntry = await this.connection.send({ name: 'readTripLog', after });
    if (!logEntry) return;
    await this.reconcile({ meterId, status: this.connection.getStatus(), logEntry });
    this.requestBacklogTask('readLog');
  }

  private async sendOutbox(meterId: string): Promise<void> {
    while (await this.sendNextOutboxEntry(meterId));
  }

  /** Returns false when the outbox is empty. */
  private async sendNextOutboxEntry(meterId: string): Promise<boolean> {
    const entry = await this.database.read(sql => findNextOutboxEntry(sql, meterId));
    if (!entry) return false;
    const trip = await this.database.read(sql => getTrip(sql, entry.tripId));
    const command = createOutboxCommand(trip, entry.kind);
    try {
      if (command) await this.connection.send(command);
    } catch (error) {
      if (!FINAL_REJECTIONS.includes(getErrorCode(error))) throw error;
    }
    await this.database.write(sql => deleteOutboxEntry(sql, entry.id));
    return true;
  }
}
