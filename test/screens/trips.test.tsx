// Trips, Trip detail and the address editor.

import { fireEvent, screen } from '@testing-library/react-native';
import { CARD, CASH, createTripSeed, seedShift, seedTrip } from '../../dev/scenarios/seed';
import { getControl, queryControl, renderApp } from '../support/renderApp';

const WEEK_MINUTES = 7 * 24 * 60;

async function openTripDetail(fields = {}) {
  const app = await renderApp(createTripSeed({ stage: 'cash', payments: [CASH], ...fields }));
  await app.tap('Trips');
  await app.tap(/348/);
  return app;
}

describe('Trips', () => {
  test('says when the shift has no trips', async () => {
    const app = await renderApp(seedShift);
    await app.tap('Trips');
    expect(screen.getByText('No trips this shift')).toBeOnTheScreen();
  });

  test('lists once each trip that was driven while the phone was away', async () => {
    const app = await renderApp(seedShift);
    await app.tap('Trips');
    await app.simulate(() => app.meter.drop());
    for (const fareMinor of [11_100, 22_200, 33_300]) {
      await app.simulate(() => app.meter.core.startTrip());
      app.meter.core.stopTrip(fareMinor);
      app.meter.core.closeTrip();
    }
    await app.simulate(() => app.meter.restore(), 5_000);
    expect(screen.getAllByText(/^(111|222|333) Kč$/).map(text => text.props.children)).toEqual(
      ['333', '222', '111'].map(crowns => `${crowns}\u00a0Kč`),
    );
  });

  test('shows the meter’s fare for the running trip', async () => {
    const app = await renderApp(seedShift);
    await app.tap('Start trip');
    await app.tap('Trips');
    await app.simulate(() => app.meter.core.drive(10_000, 0));
    expect(screen.getByText(/^42\d Kč$/)).toBeOnTheScreen();
  });

  test('reprints last week’s receipt as a copy', async () => {
    const app = await renderApp(async stage => {
      await seedShift(stage, { minutesAgo: WEEK_MINUTES + 60 });
      await seedTrip(stage, {
        minutesAgo: WEEK_MINUTES,
        stage: 'card',
        payments: [CARD],
        isPrinted: true,
      });
      stage.meter.core.logOut();
    });
    await app.tap('Trips');
    await app.tap(/Choose a day/);
    await app.simulate(() =>
      fireEvent(screen.getByTestId('date-picker'), 'change', new Date(2027, 0, 4)),
    );
    await app.tap(/348/);
    await app.tap('Reprint', 3_000);
    expect(app.getExecutedCommands('print')).toMatchObject([{ isCopy: true }]);
  });
});

describe('Trip detail', () => {
  test('shows the coordinates as text', async () => {
    await openTripDetail();
    expect(screen.getByText('50.087000, 14.421000')).toBeOnTheScreen();
  });

  test('corrects an address with one tap on a suggestion and sends it to the meter', async () => {
    const app = await openTripDetail();
    await app.tap(/Edit pickup address/);
    await app.tap('Železná 548/1');
    expect(getControl(/^Železná 548\/1/)).toBeOnTheScreen();
    expect(app.getExecutedCommands('setEndpoint')).toMatchObject([{ street: 'Železná' }]);
  });

  test('offers no address edit once printed', async () => {
    const app = await openTripDetail();
    await app.tap('Print receipt', 3_000);
    expect(queryControl(/Edit pickup address/)).toBeNull();
  });

  test('prints the trip record without marking the receipt as printed', async () => {
    const app = await openTripDetail();
    await app.tap('Print trip record', 3_000);
    expect(screen.getByText('Trip record printed')).toBeOnTheScreen();
    expect(getControl('Print receipt')).toBeEnabled();
  });

  test('prints on a retry after the paper ran out', async () => {
    const app = await openTripDetail();
    app.meter.printer.hasPaper = false;
    await app.tap('Print receipt', 3_000);
    expect(screen.getByText('The printer is out of paper')).toBeOnTheScreen();
    app.meter.printer.hasPaper = true;
    await app.tap('Print receipt', 3_000);
    expect(app.meter.printer.papers).toHaveLength(1);
  });

  test('a double tap on Print receipt prints no copy', async () => {
    const app = await openTripDetail();
    await app.tap('Back');
    await app.tap('Settings');
    await app.tap('Signature');
    await app.tap('Trips');
    await app.tap(/348/);
    await app.tap('Print receipt', 30);
    await app.wait(200);
    await app.tap('Reprint');
    expect(app.meter.printer.papers).toHaveLength(1);
  });
});

test('a late fix does not replace the street being typed', async () => {
  const app = await renderApp(seedShift);
  app.dependencies.location.firstFixDelayMs = 5_000;
  await app.tap('Start trip');
  await app.tap(/Edit pickup address/);
  await app.type('Street', 'Hotel Paříž');
  await app.wait(5_000);
  expect(screen.getByLabelText('Street')).toHaveDisplayValue('Hotel Paříž');
  expect(screen.getByLabelText('House number')).toHaveDisplayValue('');
});
