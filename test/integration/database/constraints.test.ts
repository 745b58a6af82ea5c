// The schema refuses what the specification rules out, whatever the services do.

import { PETR } from '../../../dev/testLogins';
import { createHarnessOnShift, ServiceHarness } from '../../support/serviceHarness';

let app: ServiceHarness;

/** Leaves two rows in each table: meters, drivers, shifts, trips and payments. */
beforeAll(async () => {
  app = await createHarnessOnShift();
  await app.completeTrip();
  await app.logOut();
  await app.addDriver(PETR);
  await app.pair(app.otherMeter);
  await app.pair(app.meter);
  await app.logIn(PETR);
  await app.completeTrip();
  await app.stopApp();
});

beforeEach(() => app.sql.execute('BEGIN'));
afterEach(() => app.sql.execute('ROLLBACK'));

it.each([
  ['an unknown module type', "UPDATE meters SET module_type = 'C'"],
  ['an empty driver name', "UPDATE drivers SET name = ''"],
  ['a name of 61 characters', `UPDATE drivers SET name = '${'ř'.repeat(61)}'`],
  ['meter driver ID 0', 'UPDATE drivers SET meter_driver_id = 0 WHERE rowid = 1'],
  ['meter driver ID 10000', 'UPDATE drivers SET meter_driver_id = 10000 WHERE rowid = 1'],
  ['a path without a bitmap', "UPDATE drivers SET signature_path = 'M0 0'"],
  ['a bitmap of another size', "UPDATE drivers SET signature_path = '', signature_bitmap = 'AA'"],
  ['a closed shift without an end', "UPDATE shifts SET state = 'closed'"],
  ['an unknown trip state', "UPDATE trips SET state = 'lost', settlement = NULL"],
  ['a paid trip without a settlement', 'UPDATE trips SET settlement = NULL'],
  ['a street of 41 characters', `UPDATE trips SET dest_street = '${'ř'.repeat(41)}'`],
  ['another currency', "UPDATE trips SET currency = 'EUR'"],
  ['a negative distance', 'UPDATE trips SET distance_m = -1'],
  ['a payment of zero', 'UPDATE payments SET amount_minor = 0'],
  ['an unknown payment method', "UPDATE payments SET method = 'voucher'"],
  ['an unknown payment status', "UPDATE payments SET status = 'lost'"],
])('refuses %s', async (_description, statement) => {
  await expect(app.sql.execute(statement)).rejects.toThrow('CHECK constraint failed');
});

it.each([
  ['two paired meters', 'UPDATE meters SET is_paired = 1'],
  ['two drivers with one meter ID', 'UPDATE drivers SET meter_driver_id = 1'],
  ['two active shifts', "UPDATE shifts SET state = 'active', ended_at = NULL"],
  ['one trip stored twice', 'UPDATE trips SET meter_trip_no = 1, start_at = 1'],
  [
    'two pending payments for one trip',
    `UPDATE payments SET status = 'pending', attempt_no = rowid + 1,
       trip_id = (SELECT min(id) FROM trips)`,
  ],
])('refuses %s', async (_description, statement) => {
  await expect(app.sql.execute(statement)).rejects.toThrow('UNIQUE constraint failed');
});

it.each(['meters', 'shifts', 'trips'])('refuses to delete %s that have history', async table => {
  await expect(app.sql.execute(`DELETE FROM ${table}`)).rejects.toThrow('FOREIGN KEY');
});

it('refuses a fractional amount', async () => {
  const update = app.sql.execute('UPDATE trips SET fare_minor = 250.5');
  await expect(update).rejects.toThrow('cannot store REAL value');
});
