// What every service is constructed with.

import type { Database } from '../database/Database';
import type { Stores } from '../stores/createStores';
import type { ServiceDependencies } from './dependencies';

export interface ServiceContext extends ServiceDependencies {
  database: Database;
  stores: Stores;
  /** Aborts when the services stop. */
  stopSignal: AbortSignal;
}

/** Runs `release` when the services stop. */
export function addStopHandler({ stopSignal }: ServiceContext, release: () => void): void {
  stopSignal.addEventListener('abort', () => release());
}
