// Gives screens the services, the stores and the phone's facilities.

import { createContext, useContext } from 'react';
import { useStore, type ExtractState, type StoreApi } from 'zustand';
import type { AppDependencies } from '../AppDependencies';
import type { Runtime } from '../runtime';
import type { Services } from '../services/startServices';
import type { Stores } from '../stores/createStores';

export const RuntimeContext = createContext<Runtime | null>(null);

export function useRuntime(): Runtime {
  const runtime = useContext(RuntimeContext);
  if (!runtime) throw new Error('useRuntime was called outside RuntimeContext');
  return runtime;
}

export function useDependencies(): AppDependencies {
  return useRuntime().dependencies;
}

export function useServices(): Services {
  const services = useStore(useRuntime().startup, startup => startup.services);
  if (!services) throw new Error('useServices was called before start-up finished');
  return services;
}

type States = { [Name in keyof Stores]: ExtractState<Stores[Name]> };

/** Re-renders only when the selected value changes. */
export function useAppStore<Name extends keyof States, Selection>(
  name: Name,
  selector: (state: States[Name]) => Selection,
): Selection {
  const stores: { [Key in keyof States]: StoreApi<States[Key]> } = useRuntime().stores;
  return useStore<StoreApi<States[Name]>, Selection>(stores[name], selector);
}
