// For facts that no driver action would produce again, such as a GPS fix or a printed receipt.

import { STORAGE_RETRY_INTERVAL_MS } from '../config/timeouts';
import type { SqlConnection } from '../database/SqlConnection';
import { waitForDelay } from './device/timers';
import type { ServiceContext } from './ServiceContext';

/** Repeats the transaction until it commits or the services stop. Never rejects. */
export async function retryWrite(
  { database, clock, stopSignal }: ServiceContext,
  work: (sql: SqlConnection) => Promise<void>,
): Promise<void> {
  while (!stopSignal.aborted) {
    try {
      return await database.write(work);
    } catch {
      await waitForDelay(clock, STORAGE_RETRY_INTERVAL_MS, stopSignal);
    }
  }
}
