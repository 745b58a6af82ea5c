// Runs what a tap starts, one at a time, and keeps its failure for the screen to show.

import { useRef, useState } from 'react';
import { useRuntime } from '../context/RuntimeContext';
import { getErrorCode, type ErrorCode } from '../domain/errors';

export interface Action {
  isRunning: boolean;
  errorCode: ErrorCode | null;
  /** Ignored while an earlier task is running. */
  run(task: () => Promise<unknown>): void;
  clearError(): void;
}

export function useAction(): Action {
  const { haptics } = useRuntime().dependencies;
  // State changes on the next render, which is too late for a second tap in the same frame.
  const isLocked = useRef(false);
  const [isRunning, setIsRunning] = useState(false);
  const [errorCode, setErrorCode] = useState<ErrorCode | null>(null);

  async function runTask(task: () => Promise<unknown>) {
    isLocked.current = true;
    setIsRunning(true);
    setErrorCode(null);
    try {
      await task();
    } catch (error) {
      setErrorCode(getErrorCode(error));
      haptics.play('error');
    }
    isLocked.current = false;
    setIsRunning(false);
  }

  return {
    isRunning,
    errorCode,
    run(task) {
      if (!isLocked.current) void runTask(task);
    },
    clearError: () => setErrorCode(null),
  };
}
