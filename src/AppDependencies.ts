// What an entry point passes to `App`.

import type { ComponentType } from 'react';
import type { ServiceDependencies } from './services/dependencies';
import type {
  BackgroundTask,
  DatePickerProps,
  Haptics,
  ScreenWakeLock,
} from './services/device/ports';

export interface AppDependencies extends ServiceDependencies {
  backgroundTask: BackgroundTask;
  haptics: Haptics;
  wakeLock: ScreenWakeLock;
  datePicker: {
    /** A `dialog` opens itself when mounted; an `inline` picker is shown in a bottom sheet. */
    presentation: 'dialog' | 'inline';
    Component: ComponentType<DatePickerProps>;
  };
}
