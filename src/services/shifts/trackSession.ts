// Mirrors the paired meter, the active shift and the storage health into the stores.

import { shallow } from 'zustand/vanilla/shallow';
import { STORAGE_RETRY_INTERVAL_MS } from '../../config/timeouts';
import { findPairedMeter } from '../../database/meters';
import { findActiveShift } from '../../database/shifts';
import { Timer } from '../device/timers';
import { addStopHandler, type ServiceContext } from '../ServiceContext';

async function loadSession({ database, stores }: ServiceContext): Promise<void> {
  const { meter, shift } = await database.read(async sql => ({
    meter: await findPairedMeter(sql),
    shift: await findActiveShift(sql),
  }));
  const known = stores.session.getState();
  if (!shallow(meter, known.meter)) stores.session.setState({ meter });
  if (!shallow(shift, known.shift)) stores.session.setState({ shift });
}

/** Resolves once the session store holds the stored values. */
export function trackSession(context: ServiceContext): Promise<void> {
  const { storage } = context.stores;
  const retryTimer = new Timer(context.clock);
  function reloadSession(): void {
    retryTimer.cancel();
    loadSession(context).catch(() => {
      storage.setState({ failure: 'storageFailed' });
      if (!context.stopSignal.aborted) retryTimer.restart(STORAGE_RETRY_INTERVAL_MS, reloadSession);
    });
  }

  addStopHandler(context, () => retryTimer.cancel());
  context.database.onWriteFailure(failure => storage.setState({ failure }));
  context.database.onCommit(() => {
    reloadSession();
    storage.setState(({ commitCount }) => ({ commitCount: commitCount + 1, failure: null }));
  });
  return loadSession(context);
}
