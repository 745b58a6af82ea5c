// Migrations and transactions on real SQLite.

import type { SqlJsConnection } from '../../../dev/fakes/SqlJsConnection';
import { Database } from '../../../src/database/Database';
import { MIGRATIONS } from '../../../src/database/migrations';
import { AppError } from '../../../src/domain/errors';
import { createTestSimulation } from '../../support/createTestSimulation';

const CREATE_NOTES = ['CREATE TABLE notes (text TEXT)'];
const ADD_AUTHOR = ['ALTER TABLE notes ADD COLUMN author TEXT'];

let sql: SqlJsConnection;

const openDatabase = (migrations?: string[][]) => Database.open(async () => sql, migrations);
const getVersion = async () => (await sql.execute('PRAGMA user_version'))[0].user_version;
const listNotes = (connection = sql) => connection.execute('SELECT * FROM notes');
const insertNote = (text: string) => connection =>
  connection.execute('INSERT INTO notes (text) VALUES (?)', [text]);

beforeEach(async () => {
  ({ sql } = await createTestSimulation());
});

describe('migrations', () => {
  it('bring an empty database to the latest version', async () => {
    await openDatabase();
    expect(await getVersion()).toBe(MIGRATIONS.length);
  });

  it('run only from the stored version on, and keep the rows', async () => {
    await (await openDatabase([CREATE_NOTES])).write(insertNote('kept'));
    await openDatabase([CREATE_NOTES, ADD_AUTHOR]);
    expect(await listNotes()).toEqual([{ text: 'kept', author: null }]);
  });

  it('roll back a failing one whole and keep the earlier ones', async () => {
    const migrations = [
      [...CREATE_NOTES, "INSERT INTO notes VALUES ('kept')"],
      [...ADD_AUTHOR, 'DELETE FROM notes', 'NOT SQL'],
    ];
    await expect(openDatabase(migrations)).rejects.toMatchObject({ code: 'storageFailed' });
    expect([await getVersion(), await listNotes()]).toEqual([1, [{ text: 'kept' }]]);
  });

  it('succeed at the next launch after a full disk', async () => {
    sql.setDiskFull(true);
    await expect(openDatabase()).rejects.toMatchObject({ code: 'storageFull' });
    sql.setDiskFull(false);
    await openDatabase();
    expect(await getVersion()).toBe(MIGRATIONS.length);
  });

  it('refuse a newer database and leave it untouched', async () => {
    await (await openDatabase([CREATE_NOTES, ADD_AUTHOR])).write(insertNote('kept'));
    const bytes = Buffer.from(sql.database.export());
    await expect(openDatabase([CREATE_NOTES])).rejects.toMatchObject({ code: 'databaseTooNew' });
    expect(bytes.equals(sql.database.export())).toBe(true);
  });

  it('report a database that cannot be opened', async () => {
    const opening = Database.open(() => Promise.reject(new Error('file is not a database')));
    await expect(opening).rejects.toMatchObject({ code: 'storageFailed' });
  });
});

describe('transactions', () => {
  let database: Database;

  function writeAndRollBack() {
    return database.write(async connection => {
      await insertNote('rolled back')(connection);
      await new Promise(setImmediate);
      throw new AppError('wrongState');
    });
  }

  beforeEach(async () => {
    database = await openDatabase([CREATE_NOTES]);
  });

  it('keep a concurrent write out of a rollback', async () => {
    await Promise.allSettled([writeAndRollBack(), database.write(insertNote('kept'))]);
    expect(await listNotes()).toEqual([{ text: 'kept' }]);
  });

  it('hide uncommitted rows from a concurrent read', async () => {
    writeAndRollBack().catch(() => undefined);
    expect(await database.read(listNotes)).toEqual([]);
  });

  it('keep the code of an error thrown inside', async () => {
    await expect(writeAndRollBack()).rejects.toMatchObject({ code: 'wrongState' });
  });

  it('carry on after a failed COMMIT', async () => {
    sql.setDiskFull(true);
    await expect(database.write(insertNote('lost'))).rejects.toMatchObject({ code: 'storageFull' });
    sql.setDiskFull(false);
    await database.write(insertNote('kept'));
    expect(await listNotes()).toEqual([{ text: 'kept' }]);
  });

  it('announce a commit but not a rollback', async () => {
    const onCommit = jest.fn();
    database.onCommit(onCommit);
    await Promise.allSettled([writeAndRollBack(), database.write(insertNote('kept'))]);
    expect(onCommit).toHaveBeenCalledTimes(1);
  });

  it('announce a storage failure but not a refused action', async () => {
    const onFailure = jest.fn();
    database.onWriteFailure(onFailure);
    sql.setDiskFull(true);
    await Promise.allSettled([writeAndRollBack(), database.write(insertNote('lost'))]);
    expect(onFailure.mock.calls).toEqual([['storageFull']]);
  });
});
