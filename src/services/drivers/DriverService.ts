// Adds, edits and deletes drivers.

import {
  deleteDriver,
  findDriver,
  listDriverIdentities,
  listDrivers,
  saveDriver,
} from '../../database/drivers';
import { findActiveShift, saveShift } from '../../database/shifts';
import type { SqlConnection } from '../../database/SqlConnection';
import type { DriverFields } from '../../domain/driver';
import { AppError } from '../../domain/errors';
import type { Driver, Signature } from '../../domain/types';
import type { ServiceContext } from '../ServiceContext';

/** The active shift follows a rename, and adopts a driver who was known only to the meter. */
async function updateActiveShift(sql: SqlConnection, driver: Driver): Promise<void> {
  const shift = await findActiveShift(sql);
  if (shift?.meterDriverId === driver.meterDriverId) {
    await saveShift(sql, { ...shift, driverId: driver.id, driverName: driver.name });
  } else if (shift?.driverId === driver.id) {
    throw new AppError('driverOnShift', 'meterDriverId is fixed during a shift');
  }
}

export class DriverService {
  constructor(private readonly context: ServiceContext) {}

  /** In Czech alphabetical order. */
  async listDrivers(): Promise<Driver[]> {
    const drivers = await this.context.database.read(listDrivers);
    const collator = new Intl.Collator('cs');
    return drivers.sort((first, second) => collator.compare(first.name, second.name));
  }

  findDriver(id: string | null): Promise<Driver | null> {
    return this.context.database.read(sql => findDriver(sql, id));
  }

  /** A null `id` adds a driver. */
  saveDriver(
    id: string | null,
    fields: DriverFields,
    signature: Signature | null,
  ): Promise<Driver> {
    const { clock, createId, database } = this.context;
    return database.write(async sql => {
      const others = (await listDriverIdentities(sql)).filter(driver => driver.id !== id);
      if (others.some(driver => driver.meterDriverId === fields.meterDriverId)) {
        throw new AppError('duplicateDriverId', `meterDriverId ${fields.meterDriverId}`);
      }
      const identity = (await findDriver(sql, id)) ?? {
        id: createId(),
        createdAt: clock.getTime(),
      };
      const driver = { ...identity, ...fields, signature };
      await saveDriver(sql, driver);
      await updateActiveShift(sql, driver);
      return driver;
    });
  }

  /** Past shifts keep the driver's name as text. */
  deleteDriver(id: string): Promise<void> {
    return this.context.database.write(async sql => {
      const shift = await findActiveShift(sql);
      if (shift?.driverId === id) throw new AppError('driverOnShift', `driver ${id}`);
      await deleteDriver(sql, id);
    });
  }
}
