// The lifetime of one connection: what to clean up when it closes, and waits that end with it.

import type { Clock } from '../../services/device/ports';

export class ConnectionScope {
  private readonly cleanups = new Set<() => void>();
  private closeReason: Error | null = null;

  constructor(private readonly clock: Clock) {}

  get isClosed(): boolean {
    return this.closeReason !== null;
  }

  /** Runs `cleanup` when the scope closes, or at once if it is closed. */
  addCleanup(cleanup: () => void): void {
    if (this.isClosed) cleanup();
    else this.cleanups.add(cleanup);
  }

  /** Runs the cleanups, newest first. Later calls do nothing. */
  close(reason: Error): void {
    if (this.isClosed) return;
    this.closeReason = reason;
    for (const cleanup of [...this.cleanups].reverse()) cleanup();
    this.cleanups.clear();
  }

  /** Starts `operation` unless the scope is closed, and rejects as soon as it closes. */
  run<Result>(operation: () => Promise<Result>): Promise<Result> {
    return new Promise((resolve, reject) => {
      const rejectAsClosed = () => reject(this.closeReason);
      this.addCleanup(rejectAsClosed);
      if (this.isClosed) return;
      void operation()
        .then(resolve, reject)
        .finally(() => this.cleanups.delete(rejectAsClosed));
    });
  }

  /** Like `run`, and closes the scope when `operation` takes longer than `timeoutMs`. */
  runWithTimeout<Result>(timeoutMs: number, operation: () => Promise<Result>): Promise<Result> {
    const cancelTimer = this.clock.schedule(
      () => this.close(new Error(`BLE operation timed out after ${timeoutMs} ms`)),
      timeoutMs,
    );
    return this.run(operation).finally(cancelTimer);
  }
}
