// The Meter tab and the shift summary.

import { RELIEF_DRIVER } from '../testLogins';
import { seedLoggedOut } from './loginScenarios';
import type { Player, Scenario, Scenarios } from './Scenario';
import { createTripSeed, LONG_NAME, LONG_TRIP, seedBusyShift, seedShift } from './seed';

const seedOccupied = createTripSeed({ stage: 'occupied' });

export function seeConnected({ see, t }: Player): Promise<void> {
  return see(t('link.connected'));
}

/** Lets `act` run on the connected app, then expects the text that `getText` returns. */
function defineReaction(
  seed: Scenario['seed'],
  act: (player: Player) => unknown,
  getText: (t: Player['t']) => string,
): Scenario {
  return {
    seed,
    async play(player) {
      await seeConnected(player);
      await act(player);
      await player.see(getText(player.t));
    },
  };
}

function tapStartUnanswered(waitMs: number) {
  return async ({ meter, t, tap, wait }: Player) => {
    meter.faults.add('command', { kind: 'lose' }, 3);
    await tap(t('meter.start'));
    await wait(waitMs);
  };
}

export const METER_SCENARIOS: Scenarios = {
  'meter-unpaired': {
    async play({ see, t, tap }) {
      await tap(t('connect.later'));
      await see(t('meter.unpairedTitle'));
    },
  },
  'meter-logged-out': { seed: seedLoggedOut, play: seeConnected },
  'meter-out-of-reach': {
    async seed(stage) {
      await seedLoggedOut(stage);
      stage.meter.drop();
    },
    play: ({ see, t }) => see(t('banner.outOfReach')),
  },
  'meter-connecting': {
    async seed(stage) {
      await seedOccupied(stage);
      stage.dependencies.ble.hasPendingConnects = true;
      stage.meter.drop();
    },
    play: ({ see, t }) => see(t('link.connecting')),
    isFrozen: true,
  },
  'meter-new-shift': { seed: stage => seedShift(stage, { minutesAgo: 0 }), play: seeConnected },
  'meter-free': { seed: stage => seedBusyShift(stage), play: seeConnected },
  'meter-occupied': { seed: seedOccupied, play: seeConnected },
  'meter-paused': { seed: createTripSeed({ stage: 'stopped' }), play: seeConnected },
  'meter-long-values': {
    seed: createTripSeed({ ...LONG_TRIP, stage: 'stopped' }, LONG_NAME),
    play: seeConnected,
  },
  'meter-unknown-driver': defineReaction(
    seedLoggedOut,
    ({ meter }) => meter.core.logIn(RELIEF_DRIVER.meterDriverId, RELIEF_DRIVER.pin),
    t => t('common.unnamedDriver', { id: RELIEF_DRIVER.meterDriverId }),
  ),
  'meter-locating': {
    ...defineReaction(
      seedShift,
      ({ dependencies, t, tap }) => {
        dependencies.location.position = null;
        return tap(t('meter.start'));
      },
      t => t('route.locating'),
    ),
    isFrozen: true,
  },
  'meter-busy': {
    ...defineReaction(seedShift, tapStartUnanswered(100), t => t('meter.start')),
    isFrozen: true,
  },
  'meter-retrying': {
    ...defineReaction(seedShift, tapStartUnanswered(5_100), t => t('common.retrying')),
    isFrozen: true,
  },
  'meter-not-responding': defineReaction(seedShift, tapStartUnanswered(15_500), t =>
    t('errors.meterNotResponding.title'),
  ),
  'meter-offline': defineReaction(
    seedOccupied,
    ({ meter, wait }) => {
      meter.drop();
      return wait(8_000);
    },
    t => t('banner.lost'),
  ),
  'meter-bluetooth-off': defineReaction(
    seedOccupied,
    ({ dependencies }) => dependencies.ble.setState('off'),
    t => t('bluetooth.off.hint'),
  ),
  'meter-incompatible': defineReaction(
    seedShift,
    ({ meter }) => {
      meter.firmware = 'EU004';
      meter.reboot();
    },
    t => t('compatibility.firmwareTooOld.hint'),
  ),
  'meter-logout-refused': defineReaction(
    seedOccupied,
    ({ t, tap }) => tap(t('meter.logOut')),
    t => t('errors.tripInProgress.title'),
  ),
  'meter-storage-full': defineReaction(
    seedShift,
    ({ sql, t, tap }) => {
      sql.setDiskFull(true);
      return tap(t('meter.start'));
    },
    t => t('meter.storageHints.storageFull'),
  ),
  'shift-summary': defineReaction(
    seedBusyShift,
    ({ t, tap }) => tap(t('meter.logOut')),
    t => t('shift.onShift'),
  ),
};
