// The clock of one app process: its timers can be paused, and they die with the process.

import type { Clock } from '../../../src/services/device/ports';
import type { ProcessFence } from './ProcessFence';

interface ProcessTimer {
  callback(): void;
  cancel(): void;
}

export class ProcessClock implements Clock {
  private readonly timers = new Set<ProcessTimer>();
  private overdueTimers: ProcessTimer[] = [];
  private isPaused = false;

  /** `getOffsetMs` returns the error of the phone's wall clock. */
  constructor(
    private readonly clock: Clock,
    private readonly fence: ProcessFence,
    private readonly getOffsetMs: () => number,
  ) {
    fence.onKill(() => this.timers.forEach(timer => timer.cancel()));
  }

  get timerCount(): number {
    return this.timers.size;
  }

  getTime(): number {
    return this.clock.getTime() + this.getOffsetMs();
  }

  getMonotonicTime(): number {
    return this.clock.getMonotonicTime();
  }

  schedule(callback: () => void, delayMs: number) {
    const timer: ProcessTimer = { callback, cancel: () => undefined };
    this.timers.add(timer);
    this.startTimer(timer, delayMs);
    return () => {
      this.timers.delete(timer);
      timer.cancel();
    };
  }

  pause(): void {
    this.isPaused = true;
  }

  /** Runs the timers that fell due during the pause, in order. */
  resume(): void {
    this.isPaused = false;
    for (const timer of this.overdueTimers.splice(0)) {
      if (this.timers.has(timer)) this.startTimer(timer, 0);
    }
  }

  private startTimer(timer: ProcessTimer, delayMs: number): void {
    if (!this.fence.isAlive) return;
    timer.cancel = this.clock.schedule(() => {
      if (this.isPaused) return void this.overdueTimers.push(timer);
      this.timers.delete(timer);
      if (this.fence.tryCrossing()) timer.callback();
    }, delayMs);
  }
}
