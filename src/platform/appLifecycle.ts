// `AppLifecycle` over React Native's `AppState`.

import type { AppStateStatic } from 'react-native';
import type { AppLifecycle } from '../services/device/ports';

export function createAppLifecycle(
  appState: Pick<AppStateStatic, 'addEventListener' | 'currentState'>,
): AppLifecycle {
  return {
    onChange(listener) {
      let previousState = appState.currentState;
      const subscription = appState.addEventListener('change', state => {
        // iOS passes through `inactive` in both directions, and also enters it for a system prompt.
        const isSettled = state === 'active' || state === 'background';
        if (!isSettled || state === previousState) return;
        previousState = state;
        listener(state === 'active' ? 'foreground' : 'background');
      });
      return () => subscription.remove();
    },
  };
}
