// The phone's own dependencies, with the meter, GPS and payment apps replaced by the simulation.

import { open } from 'react-native-nitro-sqlite';
import type { AppDependencies } from '../../src/AppDependencies';
import type { SqlConnection } from '../../src/database/SqlConnection';
import { createPhoneDependencies } from '../../src/platform/createPhoneDependencies';
import { createDatabaseOpener } from '../../src/platform/sqlConnection';
import { createSimulation } from '../createSimulation';
import { fakeGeocoder } from '../fakes/fakeGeocoder';
import { moveBetweenLandmarks } from '../moveBetweenLandmarks';

export function createSimulatorDependencies(): AppDependencies {
  const phone = createPhoneDependencies(fakeGeocoder);
  // Simulated trips stay out of the database that real trips go to.
  const openDatabase = createDatabaseOpener(open, 'fiakr-simulator.sqlite');
  const sql: SqlConnection = {
    execute: async (statement, parameters) => (await openDatabase()).execute(statement, parameters),
  };
  const simulation = createSimulation(phone.clock, sql);
  moveBetweenLandmarks(simulation);

  const { ble, lifecycle, location, paymentApps } = simulation.dependencies;
  phone.lifecycle.onChange(state => lifecycle.setState(state));
  return { ...phone, ble, lifecycle, location, paymentApps, openDatabase };
}
