// Small facilities of the phone. `platform/` implements them and `dev/` has fakes.

import type { PermissionStatus } from '../../domain/device';
import type { Unsubscribe } from '../../domain/types';

export interface Clock {
  /** Unix milliseconds. Jumps when the phone's clock is set. */
  getTime(): number;
  /** Milliseconds from an arbitrary origin. Never decreases. */
  getMonotonicTime(): number;
  /** Runs `callback` once after `delayMs` and returns a function that cancels it. */
  schedule(callback: () => void, delayMs: number): Unsubscribe;
}

export interface AppLifecycle {
  /** Reports each move between the foreground and the background. */
  onChange(listener: (state: 'foreground' | 'background') => void): Unsubscribe;
}

export type PermissionName = 'bluetooth' | 'location' | 'notifications';

export interface Permissions {
  check(name: PermissionName): Promise<PermissionStatus>;
  /** May never settle, so nothing on the path of a trip awaits it. */
  request(name: PermissionName): Promise<PermissionStatus>;
  openAppSettings(): Promise<void>;
  openBluetoothSettings(): Promise<void>;
}

export interface KeyValueStorage {
  getItem(key: string): Promise<string | null>;
  setItem(key: string, value: string): Promise<void>;
}

export interface ShiftNotification {
  /** Name of the notification channel in system settings. */
  channelName: string;
  title: string;
  text: string;
}

/** Keeps timers, the meter link and GPS running while another app is in front. */
export interface BackgroundTask {
  /** Starts the task, or updates its notification when it is running. Never throws. */
  run(notification: ShiftNotification): void;
  /** Does nothing when the task is not running. */
  stop(): void;
}

export interface Haptics {
  play(effect: 'selection' | 'success' | 'error'): void;
}

export interface ScreenWakeLock {
  /** Keeps the screen on until the returned function is called. */
  acquire(): Unsubscribe;
}

export interface DatePickerProps {
  value: Date;
  maximumDate: Date;
  language: string;
  colorScheme: 'light' | 'dark';
  accentColor: string;
  onSelect(date: Date): void;
  onDismiss(): void;
}
