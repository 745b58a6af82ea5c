// Whether a GPS capture is in progress for a trip, or for one end of it.

import { useAppStore } from '../context/RuntimeContext';
import type { EndpointKind } from '../domain/types';

export function useIsLocating(tripId: string | undefined, kind?: EndpointKind): boolean {
  return useAppStore('location', ({ captures }) =>
    captures.some(capture => capture.tripId === tripId && (!kind || capture.kind === kind)),
  );
}
