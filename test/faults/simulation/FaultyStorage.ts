// Slows and fails SQLite statements, and rolls back the open transaction of a killed process.

import type { SqlJsConnection } from '../../../dev/fakes/SqlJsConnection';
import type { SqlConnection } from '../../../src/database/SqlConnection';
import type { Clock } from '../../../src/services/device/ports';
import type { ProcessFence } from './ProcessFence';

export class FaultyStorage {
  isFull = false;
  /** Statements that succeed before one fails with an I/O error. */
  failureCountdown = Infinity;
  /** Duration of a COMMIT. */
  commitDelayMs = 0;

  constructor(
    private readonly sql: SqlJsConnection,
    private readonly clock: Clock,
  ) {}

  createConnection(fence: ProcessFence): SqlConnection {
    // ROLLBACK fails when no transaction is open.
    fence.onKill(() => void this.sql.execute('ROLLBACK').catch(() => undefined));
    return {
      execute: fence.wrapCall(async (statement, parameters) => {
        if (statement === 'COMMIT' && this.commitDelayMs > 0) {
          await new Promise<void>(resolve => this.clock.schedule(resolve, this.commitDelayMs));
          if (!fence.isAlive) return [];
        }
        if (statement === 'COMMIT' && this.isFull) throw new Error('database or disk is full');
        if (statement !== 'ROLLBACK' && this.failureCountdown-- === 0) {
          throw new Error('disk I/O error');
        }
        return this.sql.execute(statement, parameters);
      }),
    };
  }
}
