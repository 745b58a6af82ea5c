// Connect and pairing.

import { seedDrivers } from './seed';
import type { Player, Scenario, Scenarios, Stage } from './Scenario';

type GetText = (t: Player['t']) => string;

function defineScan(getText: GetText, prepare: (stage: Stage) => void): Scenario {
  return {
    seed: prepare,
    play: ({ see, t }) => see(getText(t)),
  };
}

function definePairing(getText: GetText, prepare: (player: Player) => void, waitMs = 0): Scenario {
  return {
    seed: seedDrivers,
    async play(player) {
      await player.see(player.otherMeter.module.name);
      prepare(player);
      await player.tap(player.meter.module.name);
      await player.wait(waitMs);
      await player.see(getText(player.t));
    },
  };
}

function removeMeters({ meter, otherMeter }: Stage): void {
  meter.drop();
  otherMeter.drop();
}

function denyPermission(
  name: 'bluetooth' | 'location',
  status: 'denied' | 'blocked' | 'approximate',
) {
  return ({ dependencies: { permissions } }: Stage) => {
    permissions.statuses[name] = status;
    permissions.promptAnswer = status;
  };
}

export const CONNECT_SCENARIOS: Scenarios = {
  'first-launch': { play: ({ see }) => see('Meter 9C07') },
  'connect-scanning': { ...defineScan(t => t('connect.scanning'), removeMeters), isFrozen: true },
  'connect-none-found': defineScan(t => t('connect.noneFound'), removeMeters),
  'connect-scan-failed': defineScan(
    t => t('connect.scanFailed'),
    ({ dependencies }) => void (dependencies.ble.failsScans = true),
  ),
  'bluetooth-off': defineScan(
    t => t('bluetooth.off.title'),
    ({ dependencies }) => dependencies.ble.setState('off'),
  ),
  'bluetooth-unsupported': defineScan(
    t => t('bluetooth.unsupported.title'),
    ({ dependencies }) => dependencies.ble.setState('unsupported'),
  ),
  'bluetooth-denied': defineScan(
    t => t('bluetooth.permissionDenied.title'),
    denyPermission('bluetooth', 'denied'),
  ),
  'bluetooth-blocked': defineScan(
    t => t('bluetooth.permissionBlocked.title'),
    denyPermission('bluetooth', 'blocked'),
  ),
  'location-denied': defineScan(() => 'Meter 9C07', denyPermission('location', 'denied')),
  'location-approximate': defineScan(() => 'Meter 9C07', denyPermission('location', 'approximate')),

  'firmware-too-old': {
    async seed(stage) {
      stage.meter.firmware = '004';
      await seedDrivers(stage);
    },
    play: ({ see }) => see('Meter 4F21'),
  },
  'pairing-checking': {
    ...definePairing(
      t => t('pairing.connected'),
      ({ meter }) => (meter.isSilent = true),
    ),
    isFrozen: true,
  },
  'pairing-success': {
    ...definePairing(
      t => t('pairing.success'),
      () => undefined,
    ),
    isFrozen: true,
  },
  'pairing-too-old': definePairing(
    t => t('compatibility.firmwareTooOld.hint'),
    ({ meter }) => (meter.firmware = 'EU004'),
  ),
  'pairing-other-line': definePairing(
    t => t('compatibility.firmwareOtherLine.hint'),
    ({ meter }) => (meter.firmware = 'CZ009'),
  ),
  'pairing-unreadable': definePairing(
    t => t('compatibility.firmwareUnreadable.title'),
    ({ meter }) => (meter.firmware = '#?'),
  ),
  'pairing-interface-disabled': definePairing(
    t => t('errors.interfaceDisabled.title'),
    ({ meter }) => (meter.isInterfaceEnabled = false),
  ),
  'pairing-timeout': definePairing(
    t => t('errors.connectTimeout.title'),
    ({ meter, dependencies }) => {
      dependencies.ble.hasPendingConnects = true;
      meter.drop();
    },
    10_000,
  ),
  'pairing-link-lost': definePairing(
    t => t('errors.linkLost.title'),
    ({ meter }) => meter.onCommand(() => meter.drop()),
  ),
};
