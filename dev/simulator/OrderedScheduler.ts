// Runs callbacks in submission order, each no earlier than its delay.

import type { Clock } from '../../src/services/device/ports';
import { Timer } from '../../src/services/device/timers';

export class OrderedScheduler {
  private readonly timer: Timer;
  private tasks: { dueAt: number; callback(): void }[] = [];

  constructor(private readonly clock: Clock) {
    this.timer = new Timer(clock);
  }

  schedule(callback: () => void, delayMs: number): void {
    this.tasks.push({ dueAt: this.clock.getMonotonicTime() + delayMs, callback });
    if (!this.timer.isRunning) this.scheduleFirstTask();
  }

  clear(): void {
    this.tasks = [];
    this.timer.cancel();
  }

  private scheduleFirstTask(): void {
    const [task] = this.tasks;
    if (!task) return;
    this.timer.restart(Math.max(task.dueAt - this.clock.getMonotonicTime(), 0), () => {
      this.tasks.shift();
      this.scheduleFirstTask();
      task.callback();
    });
  }
}
