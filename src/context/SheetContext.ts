// Tracks whether a bottom sheet covers the app.

import { createContext } from 'react';
import type { Unsubscribe } from '../domain/types';

/** A sheet calls this while it is open. */
export const RegisterSheetContext = createContext<() => Unsubscribe>(() => () => undefined);

export const IsSheetOpenContext = createContext(false);
