// The simulated taxi over an empty in-memory SQLite database, in simulated time.

import { setImmediate } from 'node:timers/promises';
import initSqlJs from 'sql.js';
import { createSimulation } from '../../dev/createSimulation';
import { SqlJsConnection } from '../../dev/fakes/SqlJsConnection';
import { VirtualClock } from '../../dev/fakes/VirtualClock';

const START_TIME = new Date(2027, 0, 11, 14, 0).getTime();
const pendingSqlJs = initSqlJs();

export async function createTestSimulation(startTime = START_TIME) {
  const { Database } = await pendingSqlJs;
  const clock = new VirtualClock(startTime, setImmediate);
  return { ...createSimulation(clock, new SqlJsConnection(new Database())), clock };
}
