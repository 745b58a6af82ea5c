// Everything that lives as long as the JavaScript process, whether or not a screen is shown.

import type { i18n } from 'i18next';
import { createStore, type StoreApi } from 'zustand/vanilla';
import type { AppDependencies } from './AppDependencies';
import { getErrorCode, type ErrorCode } from './domain/errors';
import { resolveLanguage } from './domain/settings';
import { createI18n } from './locales/createI18n';
import { keepShiftInBackground } from './shiftNotification';
import { startServices, type Services } from './services/startServices';
import { createStores, type Stores } from './stores/createStores';

export interface Startup {
  /** Null until the database is open. */
  services: Services | null;
  errorCode: ErrorCode | null;
}

export interface Runtime {
  dependencies: AppDependencies;
  stores: Stores;
  i18n: i18n;
  startup: StoreApi<Startup>;
  /** Repeats a start-up that failed. */
  retry(): void;
  stop(): void;
}

export function createRuntime(dependencies: AppDependencies): Runtime {
  const lifetime = new AbortController();
  const stores = createStores();
  const startup = createStore<Startup>(() => ({ services: null, errorCode: null }));

  const getLanguage = () =>
    resolveLanguage(stores.settings.getState().language, dependencies.getSystemLanguages());
  const translations = createI18n(getLanguage());
  stores.settings.subscribe(() => {
    if (getLanguage() !== translations.language) void translations.changeLanguage(getLanguage());
  });

  async function start(): Promise<void> {
    startup.setState({ errorCode: null });
    try {
      const services = await startServices(dependencies, stores, lifetime.signal);
      keepShiftInBackground(dependencies.backgroundTask, stores, translations, lifetime.signal);
      startup.setState({ services });
    } catch (error) {
      startup.setState({ errorCode: getErrorCode(error) });
    }
  }

  void start();
  return {
    dependencies,
    stores,
    startup,
    i18n: translations,
    retry() {
      if (startup.getState().errorCode) void start();
    },
    stop: () => lifetime.abort(),
  };
}
