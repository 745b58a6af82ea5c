// The simulated meter's display and keys.

import { formatDuration } from '../../../src/locales/formats';
import type { MeterSimulator } from '../../simulator/MeterSimulator';
import { RELIEF_DRIVER, TEST_DRIVERS } from '../../testLogins';
import { Group } from './controls';

export function MeterFace({ meter }: { meter: MeterSimulator }) {
  const { core } = meter;
  const trip = core.getCurrentTrip();
  const { state, session } = core.memory;
  const isRunning = state === 'occupied' || state === 'stopped';
  const keys = [
    { label: 'Key: start', isEnabled: session && state === 'free', press: () => core.startTrip() },
    { label: 'Key: pause', isEnabled: state === 'occupied', press: () => core.pauseTrip() },
    { label: 'Key: resume', isEnabled: state === 'stopped', press: () => core.resumeTrip() },
    { label: 'Key: stop', isEnabled: isRunning, press: () => core.stopTrip() },
    { label: 'Key: close', isEnabled: state === 'payment', press: () => core.closeTrip() },
    {
      label: `Key: driver ${RELIEF_DRIVER.meterDriverId} in`,
      isEnabled: !session,
      press: () => core.logIn(RELIEF_DRIVER.meterDriverId, RELIEF_DRIVER.pin),
    },
    {
      label: 'Key: driver out',
      isEnabled: session && state === 'free',
      press: () => core.logOut(),
    },
    { label: 'Drive 1 km', isEnabled: state === 'occupied', press: () => core.drive(1000, 120) },
  ];
  return (
    <Group title={`Simulated ${meter.module.name}`}>
      <div className="display" data-testid="meter-display">
        <div>
          <span>{state.toUpperCase()}</span>
          <span>{`${session ? `ID ${session.meterDriverId}` : 'NO ID'} · BT ${meter.isConnected ? 'ON' : '--'}`}</span>
        </div>
        <div className="fare">{((trip?.fareMinor ?? 0) / 100).toFixed(2)}</div>
        <div>
          <span>{`${((trip?.distanceM ?? 0) / 1000).toFixed(2)} km`}</span>
          <span>{formatDuration(trip?.durationS ?? 0)}</span>
        </div>
      </div>
      <div className="buttons">
        {keys.map(({ label, isEnabled, press }) => (
          <button key={label} disabled={!isEnabled} onClick={press}>
            {label}
          </button>
        ))}
      </div>
      <p>
        PINs:{' '}
        {TEST_DRIVERS.map(
          ({ name, meterDriverId, pin }) => `${name} (ID ${meterDriverId}) ${pin}`,
        ).join(', ')}
      </p>
    </Group>
  );
}
