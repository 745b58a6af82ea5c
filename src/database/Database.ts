// Serialises access to SQLite, so that no statement joins another caller's transaction.

import { AppError } from '../domain/errors';
import { Emitter } from '../utils/Emitter';
import { SerialQueue } from '../utils/SerialQueue';
import { MIGRATIONS } from './migrations';
import type { SqlConnection } from './SqlConnection';

/** Must use only `sql`: a call to `read` or `write` from inside it would wait for itself. */
type Work<Result> = (sql: SqlConnection) => Promise<Result>;

function toStorageError(cause: unknown): AppError {
  if (cause instanceof AppError) return cause;
  const message = String(cause);
  const isFull = /disk is full|SQLITE_FULL|no space left/i.test(message);
  return new AppError(isFull ? 'storageFull' : 'storageFailed', message, { cause });
}

export class Database {
  private readonly queue = new SerialQueue();
  private readonly commits = new Emitter();
  private readonly failures = new Emitter<'storageFull' | 'storageFailed'>();

  readonly onCommit = this.commits.subscribe;
  readonly onWriteFailure = this.failures.subscribe;

  private constructor(private readonly sql: SqlConnection) {}

  /** Migrates to the last entry of `migrations`. Never deletes or downgrades a database. */
  static async open(
    openConnection: () => Promise<SqlConnection>,
    migrations = MIGRATIONS,
  ): Promise<Database> {
    try {
      const database = new Database(await openConnection());
      await database.migrate(migrations);
      return database;
    } catch (error) {
      throw toStorageError(error);
    }
  }

  read<Result>(work: Work<Result>): Promise<Result> {
    return this.queue
      .run(() => work(this.sql))
      .catch(error => Promise.reject(toStorageError(error)));
  }

  /** Runs `work` in one transaction. An `AppError` that it throws rolls back and is rethrown. */
  async write<Result>(work: Work<Result>): Promise<Result> {
    let result: Result;
    try {
      result = await this.queue.run(() => this.runTransaction(work));
    } catch (cause) {
      const error = toStorageError(cause);
      if (error.code === 'storageFull' || error.code === 'storageFailed') {
        this.failures.emit(error.code);
      }
      throw error;
    }
    this.commits.emit();
    return result;
  }

  private async runTransaction<Result>(work: Work<Result>): Promise<Result> {
    try {
      await this.sql.execute('BEGIN IMMEDIATE');
      const result = await work(this.sql);
      await this.sql.execute('COMMIT');
      return result;
    } catch (error) {
      // ROLLBACK fails when SQLite has already rolled back, as it does on a full disk.
      await this.sql.execute('ROLLBACK').catch(() => undefined);
      throw error;
    }
  }

  private async migrate(migrations: string[][]): Promise<void> {
    const [row] = await this.sql.execute<{ user_version: number }>('PRAGMA user_version');
    const storedVersion = row?.user_version ?? 0;
    if (storedVersion > migrations.length) {
      throw new AppError('databaseTooNew', `user_version ${storedVersion} > ${migrations.length}`);
    }
    await this.sql.execute('PRAGMA foreign_keys = ON');
    // A pending payment must survive a power loss, and a deleted signature must be overwritten.
    await this.sql.execute('PRAGMA synchronous = FULL');
    await this.sql.execute('PRAGMA secure_delete = ON');
    for (let version = storedVersion; version < migrations.length; version++) {
      await this.runTransaction(async sql => {
        for (const statement of migrations[version]!) await sql.execute(statement);
        await sql.execute(`PRAGMA user_version = ${version + 1}`);
      });
    }
  }
}
