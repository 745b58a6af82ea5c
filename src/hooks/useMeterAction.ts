// `useAction` for commands to the meter: a failure is withdrawn once the meter moves on.

import { useEffect, useEffectEvent } from 'react';
import { useAppStore } from '../context/RuntimeContext';
import { useAction, type Action } from './useAction';

export function useMeterAction(): Action {
  const action = useAction();
  const revision = useAppStore('meter', meter => meter.status?.revision);
  const isConnected = useAppStore('meter', meter => meter.link === 'connected');

  const clearError = useEffectEvent(() => action.clearError());
  const clearLinkError = useEffectEvent(() => {
    if (action.errorCode === 'notConnected' || action.errorCode === 'linkLost') action.clearError();
  });
  useEffect(() => clearError(), [revision]);
  useEffect(() => {
    if (isConnected) clearLinkError();
  }, [isConnected]);
  return action;
}
