// The SQLite driver that the database layer needs.

export type SqlValue = string | number | null;

export interface SqlConnection {
  /**
   * Runs exactly one statement and resolves with its rows. `Database` serialises all calls and
   * issues BEGIN, COMMIT and ROLLBACK through this method. A rejection keeps SQLite's message.
   */
  execute<Row>(statement: string, parameters?: SqlValue[]): Promise<Row[]>;
}

/** The right side of `IN` for a list of any length, bound as one JSON array. */
export const JSON_LIST = '(SELECT value FROM json_each(?))';
