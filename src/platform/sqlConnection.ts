// `SqlConnection` over react-native-nitro-sqlite.

import type { open } from 'react-native-nitro-sqlite';
import type { SqlConnection, SqlValue } from '../database/SqlConnection';

/** Returns `openDatabase`. The library refuses to open a name twice, so a retry reuses the handle. */
export function createDatabaseOpener(
  openSqlite: typeof open,
  name = 'fiakr.sqlite',
): () => Promise<SqlConnection> {
  let handle: ReturnType<typeof open> | undefined;

  return async () => {
    const database = (handle ??= openSqlite({ name }));
    return {
      async execute<Row>(statement: string, parameters?: SqlValue[]) {
        const { results } = await database.executeAsync(statement, parameters);
        return results as Row[];
      },
    };
  };
}
