// The simulated phone's radio, GPS and payment apps.

import type { Simulation } from '../../createSimulation';
import { LANDMARKS } from '../../fakes/fakeGeocoder';
import { FAKE_OUTCOMES } from '../../fakes/FakePaymentApp';
import { Group, Select, Toggle, update } from './controls';

const NO_SIGNAL = 'no signal';

export function PhoneControls({ simulation }: { simulation: Simulation }) {
  const { ble, lifecycle, location, paymentApps, permissions } = simulation.dependencies;
  const apps = Object.values(paymentApps);
  const bankApp = paymentApps.bank_mpos;
  const street = LANDMARKS.find(({ coordinates }) => coordinates === location.position)?.address
    .street;

  function selectPosition(name: string) {
    const landmark = LANDMARKS.find(({ address }) => address.street === name);
    update(location, { position: landmark?.coordinates ?? null });
  }

  return (
    <Group title="Phone">
      <Select
        label="Next card result"
        value={bankApp.nextOutcome}
        options={FAKE_OUTCOMES}
        onChange={nextOutcome => apps.forEach(app => update(app, { nextOutcome }))}
      />
      <Select
        label="GPS position"
        value={street ?? NO_SIGNAL}
        options={[...LANDMARKS.map(({ address }) => address.street), NO_SIGNAL]}
        onChange={selectPosition}
      />
      <Select
        label="GPS permission"
        value={permissions.statuses.location}
        options={['granted', 'approximate', 'denied', 'blocked']}
        onChange={status => {
          update(permissions.statuses, { location: status });
          lifecycle.setState('foreground');
        }}
      />
      <div className="buttons">
        <Toggle
          label="Radio off"
          isOn={ble.state === 'off'}
          onChange={isOn => ble.setState(isOn ? 'off' : 'on')}
        />
        <Toggle
          label="mPOS app missing"
          isOn={bankApp.availability === 'notInstalled'}
          onChange={isOn => {
            update(bankApp, { availability: isOn ? 'notInstalled' : 'available' });
            lifecycle.setState('foreground');
          }}
        />
        <button onClick={() => apps.forEach(app => app.deliverTrueResult())}>
          Send late result
        </button>
      </div>
    </Group>
  );
}
