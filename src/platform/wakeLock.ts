// `ScreenWakeLock` over @sayem314/react-native-keep-awake, which has one flag and no count.

import type { AppLifecycle, ScreenWakeLock } from '../services/device/ports';

interface KeepAwake {
  activateKeepAwake(): void;
  deactivateKeepAwake(): void;
}

export function createWakeLock(keepAwake: KeepAwake, lifecycle: AppLifecycle): ScreenWakeLock {
  const holders = new Set<symbol>();

  function applyFlag() {
    if (holders.size > 0) keepAwake.activateKeepAwake();
    else keepAwake.deactivateKeepAwake();
  }

  // On Android the flag belongs to the current activity, and is dropped when there is none.
  lifecycle.onChange(state => {
    if (state === 'foreground') applyFlag();
  });

  return {
    acquire() {
      const holder = Symbol();
      holders.add(holder);
      applyFlag();
      return () => {
        holders.delete(holder);
        applyFlag();
      };
    },
  };
}
