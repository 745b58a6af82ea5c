// Display names of records that may have none.

import type { TFunction } from 'i18next';
import type { Shift } from '../domain/types';

export function getDriverName(t: TFunction, shift: Pick<Shift, 'driverName' | 'meterDriverId'>) {
  return shift.driverName ?? t('common.unnamedDriver', { id: shift.meterDriverId });
}

export function getMeterName(t: TFunction, meter: { name: string | null }): string {
  return meter.name || t('common.unnamedMeter');
}
