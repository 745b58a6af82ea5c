// Runs an action once a condition has held for a while.

import { useEffect, useEffectEvent } from 'react';
import { useDependencies } from '../context/RuntimeContext';

export function useDelayedAction(isDue: boolean, delayMs: number, action: () => void): void {
  const { clock } = useDependencies();
  const runAction = useEffectEvent(action);
  useEffect(() => {
    if (isDue) return clock.schedule(() => runAction(), delayMs);
  }, [clock, delayMs, isDue]);
}
