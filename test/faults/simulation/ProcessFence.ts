// The boundary between one simulated app process and the phone. Nothing crosses it after the kill.

import { Emitter } from '../../../src/utils/Emitter';

function createPendingPromise(): Promise<never> {
  return new Promise(() => undefined);
}

export class ProcessFence {
  private readonly kills = new Emitter();
  private readonly subscriptions = new Set<() => void>();
  private killAtCrossing = Infinity;
  readonly onKill = this.kills.subscribe;

  isAlive = true;
  /** Calls to a dependency and callbacks from one. The process can be killed before each. */
  crossingCount = 0;

  get subscriptionCount(): number {
    return this.subscriptions.size;
  }

  /** Lets `crossingCount` more crossings happen. `Infinity` cancels a scheduled kill. */
  killAfter(crossingCount: number): void {
    this.killAtCrossing = this.crossingCount + crossingCount;
  }

  kill(): void {
    if (!this.isAlive) return;
    this.isAlive = false;
    this.subscriptions.forEach(unsubscribe => unsubscribe());
    this.kills.emit();
  }

  /** Returns false when the process is dead, or dies at this crossing. */
  tryCrossing(): boolean {
    if (this.crossingCount++ >= this.killAtCrossing) this.kill();
    return this.isAlive;
  }

  /** After the kill a call has no effect, and a call in progress never settles. */
  wrapCall<Arguments extends unknown[], Result>(call: (...values: Arguments) => Promise<Result>) {
    return (...values: Arguments): Promise<Result> =>
      this.tryCrossing()
        ? call(...values).finally(() => (this.isAlive ? undefined : createPendingPromise()))
        : createPendingPromise();
  }

  wrapCallback<Arguments extends unknown[]>(callback: (...values: Arguments) => void) {
    return (...values: Arguments): void => {
      if (this.tryCrossing()) callback(...values);
    };
  }

  wrapSubscription<Event>(subscribe: (listener: (event: Event) => void) => () => void) {
    return (listener: (event: Event) => void) => {
      if (!this.tryCrossing()) return () => undefined;
      const release = subscribe(this.wrapCallback(listener));
      const unsubscribe = () => {
        if (this.subscriptions.delete(unsubscribe)) release();
      };
      this.subscriptions.add(unsubscribe);
      // `subscribe` may call the listener at once, and the process may have died there.
      if (!this.isAlive) unsubscribe();
      return unsubscribe;
    };
  }
}
