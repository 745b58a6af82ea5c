// The settings, a way to change one, and the failure of the last change.

import { useState } from 'react';
import { useAppStore, useServices } from '../../context/RuntimeContext';
import { getErrorCode, type ErrorCode } from '../../domain/errors';
import type { Settings } from '../../domain/settings';

export type UpdateSetting = <Name extends keyof Settings>(
  name: Name,
  value: Settings[Name],
) => void;

export function useSettings() {
  const services = useServices();
  const settings = useAppStore('settings', state => state);
  const [errorCode, setErrorCode] = useState<ErrorCode | null>(null);
  const updateSetting: UpdateSetting = (name, value) => {
    setErrorCode(null);
    services.settings.update(name, value).catch(error => setErrorCode(getErrorCode(error)));
  };
  return { settings, updateSetting, errorCode };
}
