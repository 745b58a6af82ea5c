// Timer helpers over `Clock`.

import type { Unsubscribe } from '../../domain/types';
import type { Clock } from './ports';

export const TIMED_OUT = Symbol('timed out');

/** Settles like `promise`, or resolves with `TIMED_OUT` after `timeoutMs` or when `signal` aborts. */
export function raceTimeout<Result>(
  clock: Clock,
  promise: Promise<Result>,
  timeoutMs: number,
  signal: AbortSignal,
): Promise<Result | typeof TIMED_OUT> {
  return new Promise((resolve, reject) => {
    const cancelTimer = clock.schedule(expire, timeoutMs);
    function release() {
      cancelTimer();
      signal.removeEventListener('abort', expire);
    }
    function expire() {
      release();
      resolve(TIMED_OUT);
    }
    signal.addEventListener('abort', expire);
    promise.finally(release).then(resolve, reject);
    if (signal.aborted) expire();
  });
}

/** Resolves after `delayMs`, or earlier when `signal` aborts. */
export async function waitForDelay(clock: Clock, delayMs: number, signal: AbortSignal) {
  await raceTimeout(clock, new Promise(() => undefined), delayMs, signal);
}

/** Holds at most one scheduled callback. */
export class Timer {
  private cancelCallback: Unsubscribe | null = null;

  constructor(private readonly clock: Clock) {}

  get isRunning(): boolean {
    return this.cancelCallback !== null;
  }

  restart(delayMs: number, callback: () => void): void {
    this.cancel();
    this.cancelCallback = this.clock.schedule(() => {
      this.cancelCallback = null;
      callback();
    }, delayMs);
  }

  cancel(): void {
    this.cancelCallback?.();
    this.cancelCallback = null;
  }
}
