// Keeps the phone's data and the meters' memory in localStorage, so that a reload is a restart.

import { fromByteArray, toByteArray } from 'base64-js';
import type { Simulation } from '../createSimulation';
import type { SqlJsConnection } from '../fakes/SqlJsConnection';

const KEY_PREFIX = 'fiakr.';
const DATABASE_KEY = `${KEY_PREFIX}database`;

export function loadDatabaseBytes(): Uint8Array | null {
  const stored = localStorage.getItem(DATABASE_KEY);
  return stored === null ? null : toByteArray(stored);
}

export function persistSimulation({
  dependencies,
  meter,
  otherMeter,
  sql,
}: Simulation<SqlJsConnection>) {
  for (const { core, module } of [meter, otherMeter]) {
    const key = KEY_PREFIX + module.deviceId;
    core.memory = JSON.parse(localStorage.getItem(key) ?? 'null') ?? core.memory;
    core.onChange(() => localStorage.setItem(key, JSON.stringify(core.memory)));
  }

  dependencies.keyValueStorage.getItem = async key => localStorage.getItem(KEY_PREFIX + key);
  dependencies.keyValueStorage.setItem = async (key, value) =>
    localStorage.setItem(KEY_PREFIX + key, value);

  dependencies.openDatabase = async () => ({
    async execute(statement, parameters) {
      const rows = await sql.execute<never>(statement, parameters);
      if (statement === 'COMMIT') {
        localStorage.setItem(DATABASE_KEY, fromByteArray(sql.database.export()));
        // Exporting reopens the database, which turns foreign keys off.
        await sql.execute('PRAGMA foreign_keys = ON');
      }
      return rows;
    },
  });
}

export function resetPreview(): void {
  Object.keys(localStorage)
    .filter(key => key.startsWith(KEY_PREFIX))
    .forEach(key => localStorage.removeItem(key));
  location.search = '';
}
