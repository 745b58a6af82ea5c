// The facilities that the screens need beyond those of the services.

import type { ComponentType } from 'react';
import type { AppDependencies } from '../../src/AppDependencies';
import type { DatePickerProps } from '../../src/services/device/ports';
import { FakeBackgroundTask, FakeWakeLock } from './deviceFakes';

export function createUiFakes(DatePicker: ComponentType<DatePickerProps>) {
  const playedEffects: string[] = [];
  return {
    backgroundTask: new FakeBackgroundTask(),
    wakeLock: new FakeWakeLock(),
    haptics: { playedEffects, play: (effect: string) => void playedEffects.push(effect) },
    datePicker: { presentation: 'inline', Component: DatePicker },
  } satisfies Partial<AppDependencies> & { haptics: { playedEffects: string[] } };
}
