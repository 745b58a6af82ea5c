// The screens that stand in for the app.

import type { Scenario, Scenarios } from './Scenario';
import { seedShift } from './seed';

export class SimulatedCrash extends Error {}

function defineOpenFailure(message: string, cause: 'storageFailed' | 'storageFull'): Scenario {
  return {
    seed({ dependencies }) {
      dependencies.openDatabase = () => Promise.reject(new Error(message));
    },
    play: ({ see, t }) => see(t(`failure.${cause}.title`)),
  };
}

export const FAILURE_SCENARIOS: Scenarios = {
  'database-unreadable': defineOpenFailure('file is not a database', 'storageFailed'),
  'storage-full': defineOpenFailure('database or disk is full', 'storageFull'),
  'database-too-new': {
    seed: ({ sql }) => sql.execute('PRAGMA user_version = 999'),
    play: ({ see, t }) => see(t('failure.databaseTooNew.title')),
  },
  crash: {
    async seed(stage) {
      const { wakeLock } = stage.dependencies;
      const { acquire } = wakeLock;
      wakeLock.acquire = () => {
        wakeLock.acquire = acquire;
        throw new SimulatedCrash('The wake lock fails once');
      };
      await seedShift(stage);
    },
    play: ({ see, t }) => see(t('failure.crash.hint')),
  },
};
