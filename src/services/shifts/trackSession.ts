// Mirrors the paired meter, the active shift and the storage health into the stores.

import { shallow } from 'zustand/vanilla/shallow';
import { findPairedMeter } from '../../database/meters';
import { findActiveShift } from '../../database/shifts';
import type { ServiceContext } from '../ServiceContext';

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
  context.database.onWriteFailure(failure => storage.setState({ failure }));
  context.database.onCommit(() => {
    loadSession(context).catch(() => storage.setState({ failure: 'storageFailed' }));
    storage.setState(({ commitCount }) => ({ commitCount: commitCount + 1, failure: null }));
  });
  return loadSession(context);
}
