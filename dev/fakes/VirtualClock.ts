// A clock that moves only when it is told to.

import type { Unsubscribe } from '../../src/domain/types';
import type { Clock } from '../../src/services/device/ports';

interface ScheduledCallback {
  dueAt: number;
  callback(): void;
}

export class VirtualClock implements Clock {
  /** Ordered by `dueAt`, then by creation. */
  private readonly timers: ScheduledCallback[] = [];
  private elapsedMs = 0;

  /** `flushPromises` resolves in a later macrotask, after every pending promise callback. */
  constructor(
    private readonly startTime: number,
    private readonly flushPromises: () => Promise<unknown>,
  ) {}

  get timerCount(): number {
    return this.timers.length;
  }

  getTime(): number {
    return this.startTime + Math.floor(this.elapsedMs);
  }

  getMonotonicTime(): number {
    return this.elapsedMs;
  }

  schedule(callback: () => void, delayMs: number): Unsubscribe {
    const timer = { dueAt: this.elapsedMs + delayMs, callback };
    const laterIndex = this.timers.findIndex(other => other.dueAt > timer.dueAt);
    this.timers.splice(laterIndex < 0 ? this.timers.length : laterIndex, 0, timer);
    return () => {
      const index = this.timers.indexOf(timer);
      if (index >= 0) this.timers.splice(index, 1);
    };
  }

  /** Runs the timers that fall due, and lets promises settle after each. Not reentrant. */
  async advance(durationMs: number): Promise<void> {
    const targetMs = this.elapsedMs + durationMs;
    await this.flushPromises();
    for (let next = this.timers[0]; next && next.dueAt <= targetMs; next = this.timers[0]) {
      this.timers.shift();
      this.elapsedMs = next.dueAt;
      next.callback();
      await this.flushPromises();
    }
    this.elapsedMs = targetMs;
  }
}
