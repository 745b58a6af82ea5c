// Loads a value, and loads it again after each commit and each return to the foreground.

import { useEffect, useState } from 'react';
import { useRuntime } from '../context/RuntimeContext';

export interface Query<Data> {
  /** Undefined until the first load succeeds. A failed reload keeps the last value. */
  data: Data | undefined;
  hasFailed: boolean;
  retry(): void;
}

/** `load` must be memoised: a new function starts a new query. */
export function useQuery<Data>(load: () => Promise<Data>): Query<Data> {
  const { stores, dependencies } = useRuntime();
  const [retryCount, setRetryCount] = useState(0);
  const [result, setResult] = useState<{ load: unknown; data?: Data; hasFailed: boolean }>();

  useEffect(() => {
    let isCurrent = true;
    async function reload() {
      try {
        const data = await load();
        if (isCurrent) setResult({ load, data, hasFailed: false });
      } catch {
        if (isCurrent) {
          setResult(previous => ({
            ...(previous?.load === load && previous),
            load,
            hasFailed: true,
          }));
        }
      }
    }
    void reload();
    const subscriptions = [
      stores.storage.subscribe((current, previous) => {
        if (current.commitCount !== previous.commitCount) void reload();
      }),
      dependencies.lifecycle.onChange(state => state === 'foreground' && void reload()),
    ];
    return () => {
      isCurrent = false;
      subscriptions.forEach(unsubscribe => unsubscribe());
    };
  }, [load, retryCount, stores, dependencies]);

  const ownResult = result?.load === load ? result : undefined;
  return {
    data: ownResult?.data,
    hasFailed: ownResult?.hasFailed ?? false,
    retry: () => setRetryCount(count => count + 1),
  };
}
