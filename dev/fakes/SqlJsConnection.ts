// Real SQLite through sql.js, with the restrictions of the phone's driver.

import type { Database, Statement } from 'sql.js';
import type { SqlConnection, SqlValue } from '../../src/database/SqlConnection';

export class SqlJsConnection implements SqlConnection {
  private statementCache: Map<string, Statement> | null = null;
  /** Runs before each statement. Throwing from it fails the statement. */
  onStatement: ((statement: string) => void) | null = null;

  constructor(readonly database: Database) {}

  /** Runs only the first statement of the string, and refuses `undefined` and booleans. */
  async execute<Row>(statement: string, parameters: SqlValue[] = []): Promise<Row[]> {
    const invalidIndex = parameters.findIndex(
      value => value !== null && typeof value !== 'string' && typeof value !== 'number',
    );
    if (invalidIndex >= 0) throw new TypeError(`Parameter ${invalidIndex} cannot be bound`);
    this.onStatement?.(statement);
    const prepared = this.statementCache?.get(statement) ?? this.database.prepare(statement);
    this.statementCache?.set(statement, prepared);
    try {
      prepared.bind(parameters);
      const rows: Row[] = [];
      while (prepared.step()) rows.push(prepared.getAsObject() as Row);
      return rows;
    } finally {
      if (this.statementCache) prepared.reset();
      else prepared.free();
    }
  }

  /** Speeds up long simulations. `database.export()` frees the cached statements, so avoid it. */
  enableFastMode(): void {
    this.statementCache = new Map();
    this.database.run('PRAGMA journal_mode = MEMORY; PRAGMA locking_mode = EXCLUSIVE');
  }

  /** Makes every COMMIT fail as on a full disk, until called with false. */
  setDiskFull(isFull: boolean): void {
    this.onStatement = statement => {
      if (isFull && statement === 'COMMIT') throw new Error('database or disk is full');
    };
  }
}
