// The `trips` table.

import type { TripKey } from '../domain/meterStatus';
import type { EndpointKind, MeteredTrip, TripEndpoint, TripWithPayments } from '../domain/types';
import { listPaymentsOfTrips } from './payments';
import { JSON_LIST, type SqlConnection, type SqlValue } from './SqlConnection';

const COLUMN_PREFIXES = { pickup: 'pickup', destination: 'dest' } as const;

const METERED_COLUMNS = `id, meter_id AS meterId, shift_id AS shiftId,
  meter_trip_no AS meterTripNo, tariff, state, settlement, start_at AS startAt, end_at AS endAt,
  fare_minor AS fareMinor, distance_m AS distanceM, duration_s AS durationS`;

type TripRow = MeteredTrip & Record<EndpointKind, string>;
type EndpointColumns = [number | null, number | null, string | null, string | null, number];

/** Selects the five columns of an endpoint as one JSON array, which `parseEndpoint` reads. */
function getEndpointColumn(kind: EndpointKind): string {
  const prefix = COLUMN_PREFIXES[kind];
  return `json_array(${prefix}_lat, ${prefix}_lon, ${prefix}_street, ${prefix}_house_no,
    ${prefix}_edited) AS ${kind}`;
}

function parseEndpoint(json: string): TripEndpoint {
  const [latitude, longitude, street, houseNumber, edited] = JSON.parse(json) as EndpointColumns;
  return {
    coordinates: latitude !== null && longitude !== null ? { latitude, longitude } : null,
    address: street !== null ? { street, houseNumber: houseNumber ?? '' } : null,
    isEdited: edited === 1,
  };
}

/** Newest first. */
async function selectTrips(
  sql: SqlConnection,
  condition: string,
  parameters: SqlValue[],
): Promise<TripWithPayments[]> {
  const rows = await sql.execute<TripRow>(
    `SELECT ${METERED_COLUMNS}, ${getEndpointColumn('pickup')}, ${getEndpointColumn('destination')}
     FROM trips WHERE ${condition}`,
    parameters,
  );
  const paymentsByTripId = await listPaymentsOfTrips(
    sql,
    rows.map(row => row.id),
  );
  return rows
    .sort(
      (first, second) => second.startAt - first.startAt || second.meterTripNo - first.meterTripNo,
    )
    .map(row => ({
      ...row,
      pickup: parseEndpoint(row.pickup),
      destination: parseEndpoint(row.destination),
      payments: paymentsByTripId.get(row.id) ?? [],
    }));
}

export async function getTrip(sql: SqlConnection, id: string): Promise<TripWithPayments> {
  const [trip] = await selectTrips(sql, 'id = ?', [id]);
  if (!trip) throw new Error(`No trip has id ${id}`);
  return trip;
}

export function listShiftTrips(sql: SqlConnection, shiftId: string) {
  return selectTrips(sql, 'shift_id = ?', [shiftId]);
}

/** Returns the trips that started in [`from`, `to`), and those of `extraShiftId`. */
export function listTripsInRange(
  sql: SqlConnection,
  from: number,
  to: number,
  extraShiftId: string | null,
) {
  const condition = '(start_at >= ? AND start_at < ?) OR shift_id = ?';
  return selectTrips(sql, condition, [from, to, extraShiftId]);
}

/** Returns the meter's unsettled trips and those that started when one of `keys` did. */
export function findTripsToReconcile(
  sql: SqlConnection,
  meterId: string,
  keys: TripKey[],
): Promise<MeteredTrip[]> {
  const select = `SELECT ${METERED_COLUMNS} FROM trips WHERE meter_id = ?`;
  return sql.execute(
    `${select} AND settlement IS NULL UNION ${select} AND start_at IN ${JSON_LIST}`,
    [meterId, meterId, JSON.stringify(keys.map(key => key.startedAt))],
  );
}

export async function saveMeteredTrip(sql: SqlConnection, trip: MeteredTrip): Promise<void> {
  await sql.execute(
    `INSERT INTO trips (id, meter_id, shift_id, meter_trip_no, tariff, state, settlement, start_at,
       end_at, fare_minor, distance_m, duration_s)
     VALUES (?, ?, ?, ?, ?, ?, ?, ?, ?, ?, ?, ?)
     ON CONFLICT (id) DO UPDATE SET tariff = excluded.tariff, state = excluded.state,
       settlement = excluded.settlement, end_at = excluded.end_at,
       fare_minor = excluded.fare_minor, distance_m = excluded.distance_m,
       duration_s = excluded.duration_s`,
    [
      trip.id,
      trip.meterId,
      trip.shiftId,
      trip.meterTripNo,
      trip.tariff,
      trip.state,
      trip.settlement,
      trip.startAt,
      trip.endAt,
      trip.fareMinor,
      trip.distanceM,
      trip.durationS,
    ],
  );
}

export async function saveEndpoint(
  sql: SqlConnection,
  tripId: string,
  kind: EndpointKind,
  { coordinates, address, isEdited }: TripEndpoint,
): Promise<void> {
  const prefix = COLUMN_PREFIXES[kind];
  await sql.execute(
    `UPDATE trips SET ${prefix}_lat = ?, ${prefix}_lon = ?, ${prefix}_street = ?,
       ${prefix}_house_no = ?, ${prefix}_edited = ?
     WHERE id = ?`,
    [
      coordinates?.latitude ?? null,
      coordinates?.longitude ?? null,
      address?.street ?? null,
      address?.houseNumber ?? null,
      Number(isEdited),
      tripId,
    ],
  );
}

export async function markTripPrinted(sql: SqlConnection, id: string): Promise<void> {
  await sql.execute("UPDATE trips SET state = 'printed' WHERE id = ? AND state = 'paid'", [id]);
}
