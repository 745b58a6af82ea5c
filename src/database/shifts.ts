// The `shifts` table.

import type { Shift } from '../domain/types';
import { JSON_LIST, type SqlConnection } from './SqlConnection';

const SELECT_SHIFTS = `
  SELECT id, meter_id AS meterId, driver_id AS driverId, driver_name AS driverName,
    meter_driver_id AS meterDriverId, started_at AS startedAt, ended_at AS endedAt, state
  FROM shifts`;

export async function findActiveShift(sql: SqlConnection): Promise<Shift | null> {
  const [shift] = await sql.execute<Shift>(`${SELECT_SHIFTS} WHERE state = 'active'`);
  return shift ?? null;
}

export async function getShift(sql: SqlConnection, id: string): Promise<Shift> {
  const [shift] = await sql.execute<Shift>(`${SELECT_SHIFTS} WHERE id = ?`, [id]);
  if (!shift) throw new Error(`No shift has id ${id}`);
  return shift;
}

/** Returns the active shift and the meter's shifts that started at one of `loginTimes`. */
export function findShiftsToReconcile(
  sql: SqlConnection,
  meterId: string,
  loginTimes: number[],
): Promise<Shift[]> {
  return sql.execute(
    `${SELECT_SHIFTS} WHERE state = 'active'
     UNION ${SELECT_SHIFTS} WHERE meter_id = ? AND started_at IN ${JSON_LIST}`,
    [meterId, JSON.stringify(loginTimes)],
  );
}

export async function saveShift(sql: SqlConnection, shift: Shift): Promise<void> {
  await sql.execute(
    `INSERT INTO shifts (id, meter_id, driver_id, driver_name, meter_driver_id, started_at,
       ended_at, state)
     VALUES (?, ?, ?, ?, ?, ?, ?, ?)
     ON CONFLICT (id) DO UPDATE SET driver_id = excluded.driver_id,
       driver_name = excluded.driver_name, ended_at = excluded.ended_at, state = excluded.state`,
    [
      shift.id,
      shift.meterId,
      shift.driverId,
      shift.driverName,
      shift.meterDriverId,
      shift.startedAt,
      shift.endedAt,
      shift.state,
    ],
  );
}
