// Codegen spec of the Android module that starts payment intents and persists their raw results.

import { TurboModuleRegistry, type CodegenTypes, type TurboModule } from 'react-native';

export interface Spec extends TurboModule {
  /** Empty when the build has no key. */
  getSumUpAffiliateKey(): string;
  canStartActivity(action: string, url: string): Promise<boolean>;
  /** Starts an activity. Its result is persisted with `reference` in the `switchio` inbox. */
  startPayment(action: string, url: string, reference: string): Promise<void>;
  /** Starts an activity and resolves with its result, in the format of a `switchio` entry. */
  startQuery(action: string, url: string, reference: string): Promise<string>;
  openApp(packageName: string): Promise<void>;
  /** Resolves with the entries of the `switchio` or `sumup` inbox, oldest first. */
  readInbox(inboxName: string): Promise<string[]>;
  removeFromInbox(inboxName: string, entry: string): Promise<void>;
  /** Emits the name of the inbox that received an entry. */
  readonly onInboxEntry: CodegenTypes.EventEmitter<string>;
}

/** Null on iOS. */
export default TurboModuleRegistry.get<Spec>('PaymentHandoff');
