// The `outbox` table: which stored data the meter has not acknowledged yet.

import type { EndpointKind } from '../domain/types';
import type { SqlConnection } from './SqlConnection';

export type OutboxKind = EndpointKind | 'payment';

interface OutboxEntry {
  id: number;
  tripId: string;
  kind: OutboxKind;
}

/** Replacing an entry gives it a new ID, so the ACK of the older data does not delete it. */
export async function addOutboxEntry(sql: SqlConnection, tripId: string, kind: OutboxKind) {
  await sql.execute('INSERT OR REPLACE INTO outbox (trip_id, kind) VALUES (?, ?)', [tripId, kind]);
}

export async function findNextOutboxEntry(
  sql: SqlConnection,
  meterId: string,
): Promise<OutboxEntry | null> {
  // CROSS JOIN keeps the small table in the outer loop.
  const [entry] = await sql.execute<OutboxEntry>(
    `SELECT outbox.id, trip_id AS tripId, kind
     FROM outbox CROSS JOIN trips ON trips.id = trip_id
     WHERE meter_id = ? ORDER BY outbox.id LIMIT 1`,
    [meterId],
  );
  return entry ?? null;
}

export async function deleteOutboxEntry(sql: SqlConnection, id: number): Promise<void> {
  await sql.execute('DELETE FROM outbox WHERE id = ?', [id]);
}
