// The `meters` table. A forgotten meter keeps its row, because its trips refer to it.

import type { TripKey } from '../domain/meterStatus';
import type { Meter } from '../domain/types';
import type { SqlConnection } from './SqlConnection';

export async function findPairedMeter(sql: SqlConnection): Promise<Meter | null> {
  const [row] = await sql.execute<Omit<Meter, 'apiEnabled'> & { apiEnabled: number }>(
    `SELECT id, device_id AS deviceId, name, module_type AS moduleType, firmware,
       api_enabled AS apiEnabled, last_connected_at AS lastConnectedAt
     FROM meters WHERE is_paired = 1`,
  );
  return row ? { ...row, apiEnabled: row.apiEnabled === 1 } : null;
}

export async function isMeterPaired(sql: SqlConnection, meterId: string): Promise<boolean> {
  const rows = await sql.execute('SELECT 1 FROM meters WHERE id = ? AND is_paired = 1', [meterId]);
  return rows.length > 0;
}

/** A device that was paired before keeps its ID and log cursor. Returns the saved meter. */
export async function savePairedMeter(
  sql: SqlConnection,
  meter: Meter,
  logCursor: TripKey | null,
): Promise<Meter> {
  const [row] = await sql.execute<{ id: string }>(
    `INSERT INTO meters (id, device_id, name, module_type, firmware, api_enabled,
       last_connected_at, is_paired, log_trip_no, log_started_at)
     VALUES (?, ?, ?, ?, ?, ?, ?, 1, ?, ?)
     ON CONFLICT (device_id) DO UPDATE SET name = excluded.name,
       module_type = excluded.module_type, firmware = excluded.firmware,
       api_enabled = excluded.api_enabled, last_connected_at = excluded.last_connected_at,
       is_paired = 1
     RETURNING id`,
    [
      meter.id,
      meter.deviceId,
      meter.name,
      meter.moduleType,
      meter.firmware,
      Number(meter.apiEnabled),
      meter.lastConnectedAt,
      logCursor?.tripNo ?? null,
      logCursor?.startedAt ?? null,
    ],
  );
  return { ...meter, id: row!.id };
}

export async function unpairMeter(sql: SqlConnection, meterId: string): Promise<void> {
  await sql.execute('UPDATE meters SET is_paired = 0 WHERE id = ?', [meterId]);
}

export async function recordConnection(
  sql: SqlConnection,
  meterId: string,
  firmware: string,
  time: number,
): Promise<void> {
  const statement = 'UPDATE meters SET firmware = ?, last_connected_at = ? WHERE id = ?';
  await sql.execute(statement, [firmware, time, meterId]);
}

export async function getLogCursor(sql: SqlConnection, meterId: string): Promise<TripKey | null> {
  const [cursor] = await sql.execute<TripKey>(
    `SELECT log_trip_no AS tripNo, log_started_at AS startedAt
     FROM meters WHERE id = ? AND log_trip_no IS NOT NULL`,
    [meterId],
  );
  return cursor ?? null;
}

export async function setLogCursor(
  sql: SqlConnection,
  meterId: string,
  cursor: TripKey | null,
): Promise<void> {
  const statement = 'UPDATE meters SET log_trip_no = ?, log_started_at = ? WHERE id = ?';
  await sql.execute(statement, [cursor?.tripNo ?? null, cursor?.startedAt ?? null, meterId]);
}
