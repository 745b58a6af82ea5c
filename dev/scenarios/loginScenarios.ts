// Driver login.

import { JANA, PETR } from '../testLogins';
import type { Player, Scenarios, Stage } from './Scenario';
import { seedDrivers, seedPairedMeter } from './seed';
import { saveDriver } from '../../src/database/drivers';

export async function seedLoggedOut(stage: Stage): Promise<void> {
  await seedDrivers(stage);
  await seedPairedMeter(stage);
}

async function enterPin({ see, t, tap }: Player, driverName: string, pin: string): Promise<void> {
  await see(t('link.connected'));
  await tap(t('login.submit'));
  await tap(driverName);
  for (const digit of pin) await tap(digit);
}

async function submitToSilentMeter(player: Player, waitMs: number): Promise<void> {
  await enterPin(player, JANA.name, JANA.pin);
  player.meter.isSilent = true;
  await player.tap(player.t('login.submit'));
  await player.wait(waitMs);
}

export const LOGIN_SCENARIOS: Scenarios = {
  login: { seed: seedLoggedOut, play: player => enterPin(player, JANA.name, JANA.pin) },
  'login-empty': {
    seed: seedPairedMeter,
    async play({ see, t, tap }) {
      await tap(t('login.submit'));
      await see(t('drivers.empty'));
    },
  },
  'login-short-pin': {
    seed: seedLoggedOut,
    async play(player) {
      await enterPin(player, JANA.name, '12');
      await player.tap(player.t('login.submit'));
      await player.see(player.t('form.pinLength'));
    },
  },
  'login-wrong-pin': {
    seed: seedLoggedOut,
    async play(player) {
      await enterPin(player, JANA.name, '9999');
      await player.tap(player.t('login.submit'));
      await player.see(player.t('errors.wrongPin.title'));
    },
  },
  'login-unknown-id': {
    async seed(stage) {
      const driver = {
        id: 'sample-karel',
        name: 'Karel Malý',
        meterDriverId: 99,
        signature: null,
        createdAt: 0,
      };
      await seedLoggedOut(stage);
      await stage.database.write(sql => saveDriver(sql, driver));
    },
    async play(player) {
      await enterPin(player, 'Karel Malý', '9999');
      await player.tap(player.t('login.submit'));
      await player.see(player.t('errors.unknownDriver.title'));
    },
  },
  'login-other-driver': {
    seed: seedLoggedOut,
    async play(player) {
      await enterPin(player, JANA.name, '');
      player.meter.core.logIn(PETR.meterDriverId, PETR.pin);
      await player.see(player.t('login.otherDriverHint'));
    },
  },
  'login-retrying': {
    seed: seedLoggedOut,
    async play(player) {
      await submitToSilentMeter(player, 5_100);
      await player.see(player.t('common.retrying'));
    },
    isFrozen: true,
  },
  'login-timeout': {
    seed: seedLoggedOut,
    async play(player) {
      await submitToSilentMeter(player, 15_000);
      await player.see(player.t('errors.meterNotResponding.title'));
    },
  },
};
