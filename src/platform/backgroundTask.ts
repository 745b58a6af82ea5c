// `BackgroundTask` over the Android foreground service.

import type { AppLifecycle, BackgroundTask, ShiftNotification } from '../services/device/ports';
import type { Spec as ShiftService } from './specs/NativeShiftService';

/** iOS needs no task: the `bluetooth-central` mode wakes the app for each notification. */
export const iosBackgroundTask: BackgroundTask = { run() {}, stop() {} };

export function createAndroidBackgroundTask(
  service: ShiftService,
  lifecycle: AppLifecycle,
): BackgroundTask {
  let notification: ShiftNotification | null = null;

  function startService() {
    if (notification === null) return;
    service.start(notification.channelName, notification.title, notification.text);
  }

  // Repeats a start that Android refused in the background, and applies newly granted permissions.
  lifecycle.onChange(state => {
    if (state === 'foreground') startService();
  });

  return {
    run(nextNotification) {
      notification = nextNotification;
      startService();
    },
    stop() {
      notification = null;
      service.stop();
    },
  };
}
