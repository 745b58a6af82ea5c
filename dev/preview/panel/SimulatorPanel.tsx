// The panel beside the phone. It follows the meter that is connected, or was last.

import { useEffect, useReducer, useState } from 'react';
import type { Simulation } from '../../createSimulation';
import { SCENARIOS } from '../../scenarios';
import { resetPreview } from '../persistence';
import { Group, Select } from './controls';
import { MeterFace } from './MeterFace';
import { MeterFaults } from './MeterFaults';
import { PhoneControls } from './PhoneControls';
import { PrintedPaper } from './PrintedPaper';

const REFRESH_INTERVAL_MS = 200;
const NO_SCENARIO = 'none (saved data)';

function openScenario(name: string): void {
  const parameters = new URLSearchParams(location.search);
  if (name === NO_SCENARIO) parameters.delete('scenario');
  else parameters.set('scenario', name);
  location.search = parameters.toString();
}

interface Props {
  simulation: Simulation;
  scenarioName: string | null;
}

export function SimulatorPanel({ simulation, scenarioName }: Props) {
  const [, refresh] = useReducer(count => count + 1, 0);
  const [meter, setMeter] = useState(simulation.meter);
  const connectedMeter = [simulation.meter, simulation.otherMeter].find(entry => entry.isConnected);
  if (connectedMeter && connectedMeter !== meter) setMeter(connectedMeter);

  useEffect(() => {
    const timer = setInterval(refresh, REFRESH_INTERVAL_MS);
    return () => clearInterval(timer);
  }, []);

  return (
    <>
      <div className="column" onClick={refresh} onChange={refresh}>
        <MeterFace meter={meter} />
        <MeterFaults key={meter.module.deviceId} meter={meter} />
        <PhoneControls simulation={simulation} />
      </div>
      <div className="column">
        <Group title="Preview">
          <Select
            label="Scenario"
            value={scenarioName ?? NO_SCENARIO}
            options={[NO_SCENARIO, ...Object.keys(SCENARIOS)]}
            onChange={openScenario}
          />
          <button onClick={resetPreview}>Erase saved data</button>
        </Group>
        <PrintedPaper papers={meter.printer.papers} />
      </div>
    </>
  );
}
