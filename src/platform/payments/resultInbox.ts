// Turns the raw results that native code persisted into the result methods of `PaymentApp`.

import type { PaymentResult, Unsubscribe } from '../../domain/types';
import type { PaymentApp } from '../../services/payments/PaymentApp';

/** Native code adds an entry before JavaScript sees it, so it survives the process. */
export interface ResultInbox {
  /** Resolves with the entries, oldest first. */
  read(): Promise<string[]>;
  remove(entry: string): Promise<void>;
  onEntry(listener: () => void): Unsubscribe;
}

export function createResultMethods(
  inbox: ResultInbox,
  parseEntry: (entry: string) => PaymentResult | null,
): Pick<PaymentApp, 'readResults' | 'acknowledgeResult' | 'onResult'> {
  return {
    async readResults() {
      const results: PaymentResult[] = [];
      for (const entry of await inbox.read()) {
        const result = parseEntry(entry);
        // An entry without a reference can never be acknowledged.
        if (result === null) await inbox.remove(entry);
        else results.push(result);
      }
      return results;
    },

    async acknowledgeResult({ reference, status }) {
      const entry = (await inbox.read()).find(candidate => {
        const result = parseEntry(candidate);
        return result?.reference === reference && result.status === status;
      });
      if (entry !== undefined) await inbox.remove(entry);
    },

    onResult: listener => inbox.onEntry(listener),
  };
}
