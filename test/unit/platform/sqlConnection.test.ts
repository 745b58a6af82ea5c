// The SQLite connection over react-native-nitro-sqlite.

import { createDatabaseOpener } from '../../../src/platform/sqlConnection';

test('passes the parameters and resolves with the rows', async () => {
  const executeAsync = jest.fn(async () => ({ rowsAffected: 0, results: [{ id: 'a' }] }));
  const connection = await createDatabaseOpener(() => ({ executeAsync }))();
  expect(await connection.execute('SELECT ? AS id', ['a'])).toEqual([{ id: 'a' }]);
  expect(executeAsync).toHaveBeenCalledWith('SELECT ? AS id', ['a']);
});

test("a rejection keeps SQLite's message", async () => {
  const executeAsync = () => Promise.reject(new Error('database or disk is full'));
  const connection = await createDatabaseOpener(() => ({ executeAsync }))();
  await expect(connection.execute('COMMIT')).rejects.toThrow('database or disk is full');
});

test('opens the file once', async () => {
  const open = jest.fn(() => ({}));
  const openDatabase = createDatabaseOpener(open);
  await openDatabase();
  await openDatabase();
  expect(open.mock.calls).toEqual([[{ name: 'fiakr.sqlite' }]]);
});

test('opens the file again after a failure', async () => {
  const open = jest.fn().mockImplementationOnce(() => {
    throw new Error('unable to open database file');
  });
  const openDatabase = createDatabaseOpener(open);
  await expect(openDatabase()).rejects.toThrow('unable to open database file');
  await openDatabase();
  expect(open).toHaveBeenCalledTimes(2);
});
