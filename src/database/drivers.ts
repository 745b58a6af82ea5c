// The `drivers` table.

import type { Driver } from '../domain/types';
import type { SqlConnection, SqlValue } from './SqlConnection';

type DriverIdentity = Pick<Driver, 'id' | 'name' | 'meterDriverId'>;
type DriverRow = Omit<Driver, 'signature'> & { path: string | null; bitmap: string | null };

async function selectDrivers(sql: SqlConnection, clause: string, parameters: SqlValue[] = []) {
  const rows = await sql.execute<DriverRow>(
    `SELECT id, name, meter_driver_id AS meterDriverId, signature_path AS path,
       signature_bitmap AS bitmap, created_at AS createdAt
     FROM drivers ${clause}`,
    parameters,
  );
  return rows.map(({ path, bitmap, ...driver }): Driver => ({
    ...driver,
    signature: path !== null && bitmap !== null ? { path, bitmap } : null,
  }));
}

export function listDrivers(sql: SqlConnection): Promise<Driver[]> {
  return selectDrivers(sql, '');
}

export function listDriverIdentities(sql: SqlConnection): Promise<DriverIdentity[]> {
  return sql.execute('SELECT id, name, meter_driver_id AS meterDriverId FROM drivers');
}

export async function findDriver(sql: SqlConnection, id: string | null): Promise<Driver | null> {
  const [driver] = await selectDrivers(sql, 'WHERE id = ?', [id]);
  return driver ?? null;
}

export async function saveDriver(sql: SqlConnection, driver: Driver): Promise<void> {
  await sql.execute(
    `INSERT INTO drivers (id, name, meter_driver_id, signature_path, signature_bitmap, created_at)
     VALUES (?, ?, ?, ?, ?, ?)
     ON CONFLICT (id) DO UPDATE SET name = excluded.name,
       meter_driver_id = excluded.meter_driver_id, signature_path = excluded.signature_path,
       signature_bitmap = excluded.signature_bitmap`,
    [
      driver.id,
      driver.name,
      driver.meterDriverId,
      driver.signature?.path ?? null,
      driver.signature?.bitmap ?? null,
      driver.createdAt,
    ],
  );
}

export async function deleteDriver(sql: SqlConnection, id: string): Promise<void> {
  await sql.execute('DELETE FROM drivers WHERE id = ?', [id]);
}
