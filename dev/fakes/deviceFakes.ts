// In-memory fakes of the phone's small facilities.

import type { PermissionStatus } from '../../src/domain/device';
import type {
  AppLifecycle,
  BackgroundTask,
  KeyValueStorage,
  PermissionName,
  Permissions,
  ScreenWakeLock,
  ShiftNotification,
} from '../../src/services/device/ports';
import { Emitter } from '../../src/utils/Emitter';

export class FakeLifecycle implements AppLifecycle {
  private readonly changes = new Emitter<'foreground' | 'background'>();
  readonly onChange = this.changes.subscribe;

  setState(state: 'foreground' | 'background'): void {
    this.changes.emit(state);
  }
}

export class FakePermissions implements Permissions {
  readonly statuses: Record<PermissionName, PermissionStatus> = {
    bluetooth: 'granted',
    location: 'granted',
    notifications: 'granted',
  };
  /** What the user answers to a prompt. Null: the request never settles. */
  promptAnswer: PermissionStatus | null = 'granted';
  readonly openedSettings: ('app' | 'bluetooth')[] = [];

  async check(name: PermissionName): Promise<PermissionStatus> {
    return this.statuses[name];
  }

  async request(name: PermissionName): Promise<PermissionStatus> {
    if (this.promptAnswer === null) return new Promise(() => undefined);
    if (this.statuses[name] === 'denied') this.statuses[name] = this.promptAnswer;
    return this.statuses[name];
  }

  async openAppSettings(): Promise<void> {
    this.openedSettings.push('app');
  }

  async openBluetoothSettings(): Promise<void> {
    this.openedSettings.push('bluetooth');
  }
}

export class MemoryStorage implements KeyValueStorage {
  readonly items = new Map<string, string>();
  isFull = false;

  async getItem(key: string): Promise<string | null> {
    return this.items.get(key) ?? null;
  }

  async setItem(key: string, value: string): Promise<void> {
    if (this.isFull) throw new Error('database or disk is full');
    this.items.set(key, value);
  }
}

export class FakeBackgroundTask implements BackgroundTask {
  /** Null while the task is not running. */
  notification: ShiftNotification | null = null;

  run(notification: ShiftNotification): void {
    this.notification = notification;
  }

  stop(): void {
    this.notification = null;
  }
}

export class FakeWakeLock implements ScreenWakeLock {
  holderCount = 0;

  acquire() {
    this.holderCount++;
    return () => void this.holderCount--;
  }
}
