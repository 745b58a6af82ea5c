// Keeps the second tap of a double tap off the button that has just replaced the first.

import { useIsFocused } from '@react-navigation/native';
import { useContext } from 'react';
import { IsSheetOpenContext } from '../context/SheetContext';
import { useRecentChange } from './useRecentChange';

/** True for 600 ms after mounting, after `stateKey` changes, and after a screen or sheet uncovers. */
export function useTapGuard(stateKey = ''): boolean {
  const isFocused = useIsFocused();
  const isSheetOpen = useContext(IsSheetOpenContext);
  return useRecentChange(`${stateKey} ${isFocused} ${isSheetOpen}`, { countsMount: true });
}
