// Drivers and signatures.

import type { Stroke } from '../../src/domain/signature/strokes';
import { createSampleStrokes } from '../sampleSignature';
import { JANA, PETR } from '../testLogins';
import { defineRoute, followLabels } from './defineRoute';
import type { Player, Scenario, Scenarios } from './Scenario';
import { LONG_NAME, seedPairedMeter, seedShift } from './seed';

type GetText = (t: Player['t']) => string;

function defineNewDriver(
  name: string,
  meterDriverId: string,
  getButton: GetText,
  getText: GetText,
): Scenario {
  return {
    seed: seedShift,
    async play(player) {
      const { t } = player;
      await followLabels(player, () => [
        t('tabs.Drivers'),
        t('drivers.add'),
        t('drivers.nameHint'),
      ]);
      await player.type(t('drivers.name'), name);
      await player.type(t('drivers.meterId'), meterDriverId);
      await followLabels(player, () => [getButton(t), getText(t)]);
    },
  };
}

function defineDrawing(strokes: Stroke[], getText: GetText): Scenario {
  return {
    seed: seedShift,
    async play(player) {
      await followLabels(player, t => [
        t('tabs.Drivers'),
        JANA.name,
        t('signature.replace'),
        JANA.name,
      ]);
      await player.draw(player.t('signature.pad'), strokes);
      await player.see(getText(player.t));
    },
  };
}

export const DRIVER_SCENARIOS: Scenarios = {
  drivers: defineRoute(seedShift, t => [t('tabs.Drivers'), PETR.name]),
  'drivers-long-name': defineRoute(
    stage => seedShift(stage, { driverName: LONG_NAME }),
    t => [t('tabs.Drivers'), PETR.name],
  ),
  'drivers-empty': defineRoute(seedPairedMeter, t => [t('tabs.Drivers'), t('drivers.empty')]),
  'driver-add': defineRoute(seedShift, t => [
    t('tabs.Drivers'),
    t('drivers.add'),
    t('drivers.nameHint'),
  ]),
  'driver-invalid': defineNewDriver(
    '',
    '1.5',
    t => t('common.save'),
    t => t('form.driverIdNotInteger'),
  ),
  'driver-duplicate-id': defineNewDriver(
    'Karel Malý',
    ' 012 ',
    t => t('common.save'),
    t => t('form.duplicateDriverId'),
  ),
  'driver-discard': defineNewDriver(
    'Karel Malý',
    '',
    t => t('common.back'),
    t => t('discard.title'),
  ),
  'driver-edit': defineRoute(seedShift, t => [
    t('tabs.Drivers'),
    JANA.name,
    t('signature.replace'),
  ]),
  'driver-delete': defineRoute(seedShift, t => [
    t('tabs.Drivers'),
    PETR.name,
    t('drivers.delete'),
    t('drivers.deleteHint'),
  ]),
  'driver-delete-refused': defineRoute(seedShift, t => [
    t('tabs.Drivers'),
    JANA.name,
    t('drivers.delete'),
    t('errors.driverOnShift.title'),
  ]),
  'signature-empty': defineNewDriver(
    'Karel Malý',
    '31',
    t => t('common.save'),
    t => t('signature.instruction'),
  ),
  'signature-dot': defineDrawing([[{ x: 160, y: 90 }]], t => t('signature.tooShort')),
  signature: defineDrawing(createSampleStrokes(), t => t('signature.onReceipt')),
};
