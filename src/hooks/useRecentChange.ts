// Whether a value has changed within the last 600 ms.

import { useEffect, useState } from 'react';
import { TAP_GUARD_MS } from '../config/timeouts';
import { useDependencies } from '../context/RuntimeContext';

/** With `countsMount`, the first render is a change too. */
export function useRecentChange(value: string | boolean, { countsMount = false } = {}): boolean {
  const { clock } = useDependencies();
  const [change, setChange] = useState({ value, isRecent: countsMount });
  if (change.value !== value) setChange({ value, isRecent: true });

  useEffect(() => {
    if (!change.isRecent) return;
    return clock.schedule(() => setChange({ ...change, isRecent: false }), TAP_GUARD_MS);
  }, [clock, change]);
  return change.isRecent;
}
