// Drivers and the signature pad.

import { screen } from '@testing-library/react-native';
import { State } from 'react-native-gesture-handler';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';
import { createSampleStrokes } from '../../dev/sampleSignature';
import { seedShift } from '../../dev/scenarios/seed';
import { JANA, PETR } from '../../dev/testLogins';
import { getControl, renderApp } from '../support/renderApp';

async function openDrivers(...names) {
  const app = await renderApp(seedShift);
  for (const name of ['Drivers', ...names]) await app.tap(name);
  return app;
}

describe('the driver form', () => {
  async function submitDriver(name, meterDriverId) {
    const app = await openDrivers('Add driver');
    await app.type('Name', name);
    await app.type('Meter driver ID', meterDriverId);
    await app.tap('Save');
    return app;
  }

  test('saves clean values and goes on to the signature', async () => {
    const app = await submitDriver('  Karel   Malý ', ' 031 ');
    await app.tap('Skip');
    expect(screen.getByText('Karel Malý')).toBeOnTheScreen();
    expect(screen.getByText('Driver ID 31 · No signature')).toBeOnTheScreen();
  });

  test.each([
    ['1.5', 'Use a whole number, digits only.'],
    ['0', 'The ID must be from 1 to 9999.'],
    [' 012 ', 'Another driver already has this ID.'],
  ])('explains the ID "%s" at its field', async (meterDriverId, message) => {
    await submitDriver('Karel Malý', meterDriverId);
    expect(screen.getByText(message)).toBeOnTheScreen();
  });

  test('keeps the typed text when leaving is cancelled', async () => {
    const app = await openDrivers('Add driver');
    await app.type('Name', 'Karel');
    await app.tap('Back');
    await app.tap('Keep editing');
    expect(screen.getByLabelText('Name')).toHaveDisplayValue('Karel');
  });

  test('leaves after Discard', async () => {
    const app = await openDrivers('Add driver');
    await app.type('Name', 'Karel');
    await app.tap('Back');
    await app.tap('Discard');
    expect(screen.getByRole('heading', { name: 'Drivers' })).toBeOnTheScreen();
  });

  test('keeps the typed text when saving fails', async () => {
    const app = await openDrivers(new RegExp(PETR.name));
    await app.type('Name', 'Petr Dvořák ml.');
    app.sql.setDiskFull(true);
    await app.tap('Save');
    expect(screen.getByText('Nothing was saved. Free up some space.')).toBeOnTheScreen();
    expect(screen.getByLabelText('Name')).toHaveDisplayValue('Petr Dvořák ml.');
  });

  test('refuses to delete the driver on shift', async () => {
    await openDrivers(new RegExp(JANA.name), 'Delete driver');
    expect(screen.getByText('This driver is on shift')).toBeOnTheScreen();
  });

  test('removes a signature after asking', async () => {
    await openDrivers(new RegExp(JANA.name), 'Remove signature', 'Remove');
    expect(getControl('Add signature')).toBeOnTheScreen();
  });
});

describe('the signature pad', () => {
  async function drawOnPad(strokes) {
    const app = await openDrivers(new RegExp(PETR.name), 'Add signature');
    for (const [first, ...rest] of strokes) {
      const events = [{ state: State.BEGAN, ...first }, { state: State.ACTIVE, ...first }, ...rest];
      await app.simulate(() => fireGestureHandler(getByGestureTestId('signature-pad'), events), 1);
    }
    return app;
  }

  test('cannot be saved empty', async () => {
    await drawOnPad([]);
    expect(getControl('Save')).toBeDisabled();
  });

  test('cannot be saved with a lone dot', async () => {
    await drawOnPad([[{ x: 90, y: 60 }]]);
    expect(getControl('Save')).toBeDisabled();
  });

  test('Undo takes back only the last stroke', async () => {
    const app = await drawOnPad([createSampleStrokes()[0], [{ x: 90, y: 60 }]]);
    await app.tap('Undo');
    expect(getControl('Save')).toBeEnabled();
    await app.tap('Undo');
    expect(getControl('Save')).toBeDisabled();
  });

  test('Clear takes back every stroke', async () => {
    const app = await drawOnPad(createSampleStrokes());
    await app.tap('Clear');
    expect(getControl('Undo')).toBeDisabled();
  });

  test('Save stores the path and the bitmap', async () => {
    const app = await drawOnPad(createSampleStrokes());
    await app.tap('Save');
    const [driver] = await app.sql.execute('SELECT * FROM drivers WHERE meter_driver_id = 7');
    expect(driver.signature_path).toMatch(/^M.*Q/);
    expect(Buffer.from(driver.signature_bitmap, 'base64')).toHaveLength((384 * 128) / 8);
  });
});
