// Registers what the native projects start by name. Every phone entry point calls it.

import type { ComponentType } from 'react';
import { AppRegistry } from 'react-native';

export function registerApp(RootComponent: ComponentType): void {
  AppRegistry.registerComponent('Fiakr', () => RootComponent);
  // Android runs JavaScript timers in the background only while a headless task is unfinished.
  // The task does no work, and ShiftService.kt finishes it when the shift ends.
  AppRegistry.registerHeadlessTask('Shift', () => () => new Promise(() => {}));
}
