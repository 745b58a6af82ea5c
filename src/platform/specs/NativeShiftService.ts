// Codegen spec of the Android module that controls the shift's foreground service.

import { TurboModuleRegistry, type TurboModule } from 'react-native';

export interface Spec extends TurboModule {
  /** Starts the service or updates its notification. Android refuses a start in the background. */
  start(channelName: string, title: string, text: string): void;
  stop(): void;
}

/** Null on iOS. */
export default TurboModuleRegistry.get<Spec>('ShiftService');
