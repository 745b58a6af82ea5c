// Keeps the second tap of a double tap off the button that has just replaced the first.

import { useEffect, useState } from 'react';
import { TAP_GUARD_MS } from '../config/timeouts';
import { useDependencies } from '../context/RuntimeContext';

/** Returns true for 600 ms after each change of `stateKey`, and optionally after mounting. */
export function useTapGuard(stateKey: string, { guardsMount = false } = {}): boolean {
  const { clock } = useDependencies();
  const [guard, setGuard] = useState({ stateKey, isActive: guardsMount });
  if (guard.stateKey !== stateKey) setGuard({ stateKey, isActive: true });

  useEffect(() => {
    if (!guard.isActive) return;
    return clock.schedule(() => setGuard({ ...guard, isActive: false }), TAP_GUARD_MS);
  }, [clock, guard]);
  return guard.isActive;
}
