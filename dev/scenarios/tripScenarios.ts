// Trips, Trip detail, address editing and printing.

import { OLD_TOWN_SQUARE } from '../fakes/fakeGeocoder';
import { defineRoute, followLabels } from './defineRoute';
import type { Player, Scenario, Scenarios } from './Scenario';
import { CARD, CASH, createTripSeed, LONG_NAME, LONG_TRIP, seedShift } from './seed';

const seedPrinted = createTripSeed({ stage: 'card', isPrinted: true, payments: [CARD] });
const seedUnprinted = createTripSeed({ stage: 'cash', payments: [CASH] });
const seedUnknown = createTripSeed({ stage: 'meter', pickup: null, destination: null });
const seedLong = createTripSeed(
  { ...LONG_TRIP, minutesAgo: 5, stage: 'cash', payments: [{ status: 'declined' }, CARD, CASH] },
  LONG_NAME,
);
/** The fare of the newest trip, by which its row is found. */
const NEWEST_ROW = '348';

/** Chooses 24 December, which has no trips. `runQuery` replaces the database just before. */
function defineOtherDay(
  getText: (t: Player['t']) => string,
  runQuery?: () => Promise<never>,
): Scenario {
  return {
    seed: seedPrinted,
    async play(player) {
      await followLabels(player, t => [
        t('tabs.Trips'),
        t('trips.chooseDay'),
        t('trips.showToday'),
      ]);
      if (runQuery) player.sql.execute = runQuery;
      await player.type(player.t('trips.chooseDay'), '2025-12-24');
      await player.see(getText(player.t));
    },
  };
}

/** Taps Print receipt in Trip detail, and lets `act` run as the transfer starts. */
function definePrint(
  getText: (t: Player['t']) => string,
  act: (player: Player) => unknown,
): Scenario {
  return {
    async seed(stage) {
      stage.meter.mtu = 23;
      await seedUnprinted(stage);
    },
    async play(player) {
      await followLabels(player, t => [
        t('tabs.Trips'),
        NEWEST_ROW,
        t('print.receipt'),
        t('print.sending'),
      ]);
      await act(player);
      await player.see(getText(player.t));
    },
  };
}

export const TRIP_SCENARIOS: Scenarios = {
  trips: defineRoute(seedPrinted, t => [t('tabs.Trips'), t('stats.takings')]),
  'trips-running': defineRoute(createTripSeed({ stage: 'occupied' }), t => [
    t('tabs.Trips'),
    t('paymentStatus.running'),
  ]),
  'trips-long-values': defineRoute(seedLong, t => [t('tabs.Trips'), t('paymentStatus.refundDue')]),
  'trips-empty': defineRoute(seedShift, t => [t('tabs.Trips'), t('trips.empty')]),
  'trips-date-picker': defineRoute(seedPrinted, t => [
    t('tabs.Trips'),
    t('trips.chooseDay'),
    t('trips.showToday'),
  ]),
  'trips-empty-day': defineOtherDay(t => t('trips.emptyDay')),
  'trips-offline': {
    seed: seedPrinted,
    async play(player) {
      await followLabels(player, t => [t('tabs.Trips'), t('stats.takings')]);
      player.meter.drop();
      await player.see(player.t('banner.lost'));
    },
  },
  'trips-loading': defineOtherDay(
    () => '24',
    () => new Promise(() => undefined),
  ),
  'trips-error': defineOtherDay(
    t => t('errors.storageFailed.title'),
    () => Promise.reject(new Error('disk I/O error')),
  ),

  'trip-detail': defineRoute(seedPrinted, t => [t('tabs.Trips'), NEWEST_ROW, t('print.reprint')]),
  'trip-detail-unknown': defineRoute(seedUnknown, t => [
    t('tabs.Trips'),
    NEWEST_ROW,
    t('trips.closedOnMeterHint'),
  ]),
  'trip-detail-refund': defineRoute(seedLong, t => [
    t('tabs.Trips'),
    t('paymentStatus.refundDue'),
    t('paymentNotice.refundDue'),
  ]),
  'receipt-preview': defineRoute(seedUnprinted, t => [
    t('tabs.Trips'),
    NEWEST_ROW,
    t('receipt.preview'),
    t('receipt.note'),
  ]),
  'address-edit': defineRoute(seedUnprinted, t => [
    t('tabs.Trips'),
    NEWEST_ROW,
    OLD_TOWN_SQUARE.address.street,
    t('address.nearby'),
  ]),
  'address-invalid': defineRoute(seedUnknown, t => [
    t('tabs.Trips'),
    NEWEST_ROW,
    t('route.edit.pickup'),
    t('common.save'),
    t('form.streetRequired'),
  ]),

  'print-progress': {
    ...definePrint(
      t => t('print.sending'),
      ({ wait }) => wait(1_800),
    ),
    isFrozen: true,
  },
  'print-done': definePrint(
    t => t('print.printed.receipt'),
    ({ wait }) => wait(4_000),
  ),
  'print-out-of-paper': definePrint(
    t => t('errors.outOfPaper.title'),
    ({ meter }) => (meter.printer.hasPaper = false),
  ),
  'print-interrupted': definePrint(
    t => t('errors.printInterrupted.title'),
    ({ meter }) => meter.drop(),
  ),
  'print-unconfirmed': definePrint(
    t => t('errors.printUnconfirmed.title'),
    ({ meter, wait }) => {
      meter.faults.add('answer', { kind: 'lose' }, 3);
      return wait(26_000);
    },
  ),
};
