// Switches for everything that can go wrong with the meter and its link.

import { useState } from 'react';
import type { FaultTarget, FrameFault } from '../../simulator/FrameFaults';
import type { MeterSimulator } from '../../simulator/MeterSimulator';
import { Group, Select, Toggle, update } from './controls';

const FRAME_FAULTS = {
  none: null,
  'ignore commands': ['command', { kind: 'lose' }],
  'withhold ACKs': ['answer', { kind: 'lose' }],
  'delay ACKs 7 s': ['answer', { kind: 'delay', delayMs: 7_000 }],
  'duplicate ACKs': ['answer', { kind: 'duplicate' }],
  'corrupt ACKs': ['answer', { kind: 'corrupt' }],
} satisfies Record<string, [FaultTarget, FrameFault] | null>;

type FrameFaultName = keyof typeof FRAME_FAULTS;

export function MeterFaults({ meter }: { meter: MeterSimulator }) {
  const [faultName, setFaultName] = useState<FrameFaultName>('none');

  function selectFault(name: FrameFaultName) {
    const entry = FRAME_FAULTS[name];
    meter.faults.clear();
    if (entry) meter.faults.add(entry[0], entry[1]);
    setFaultName(name);
  }

  return (
    <Group title="Meter faults">
      <div className="buttons">
        <button onClick={() => meter.drop(10_000)}>Drop for 10 s</button>
        <button onClick={() => meter.reboot()}>Reboot</button>
        <Toggle
          label="Out of reach"
          isOn={!meter.isReachable}
          onChange={isOn => (isOn ? meter.drop() : meter.restore())}
        />
        <Toggle
          label="Silent"
          isOn={meter.isSilent}
          onChange={isSilent => update(meter, { isSilent })}
        />
        <Toggle
          label="Interface off"
          isOn={!meter.isInterfaceEnabled}
          onChange={isOn => update(meter, { isInterfaceEnabled: !isOn })}
        />
        <Toggle
          label="Out of paper"
          isOn={!meter.printer.hasPaper}
          onChange={isOn => update(meter.printer, { hasPaper: !isOn })}
        />
      </div>
      <Select
        label="Frames"
        value={faultName}
        options={Object.keys(FRAME_FAULTS) as FrameFaultName[]}
        onChange={selectFault}
      />
      <Select
        label="Next MTU"
        value={String(meter.mtu)}
        options={['23', '185', '517']}
        onChange={mtu => update(meter, { mtu: Number(mtu) })}
      />
      <label>
        Firmware
        <input
          type="text"
          value={meter.firmware}
          onChange={({ target }) =>
            update(meter, { firmware: target.value.replace(/[^ -~]/g, '') })
          }
        />
      </label>
    </Group>
  );
}
