// Starts the print jobs of one trip and reports on them.

import { useAppStore, useServices } from '../context/RuntimeContext';
import { isPrintJobActive, type PrintDocument } from '../stores/activityStores';
import { useTapGuard } from './useTapGuard';

export function usePrinting(tripId: string) {
  const { receipts } = useServices();
  const job = useAppStore('print', state => (state.job?.tripId === tripId ? state.job : null));
  const isPrinterBusy = useAppStore('print', state => isPrintJobActive(state.job));
  const isConnected = useAppStore('meter', meter => meter.link === 'connected');
  // A short job ends between the two taps of a double tap, and the second would print a copy.
  const isGuarded = useTapGuard(String(isPrinterBusy));
  return {
    job,
    isPrinting: isPrintJobActive(job),
    isDisabled: !isConnected || isPrinterBusy,
    isGuarded,
    print(document: PrintDocument) {
      if (!isGuarded) void receipts.print(tripId, document);
    },
  };
}
