// The rendered app over the simulator and real SQLite, in simulated time.

import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { Pressable } from 'react-native';
import { createUiFakes } from '../../dev/fakes/createUiFakes';
import type { Stage } from '../../dev/scenarios/Scenario';
import type { ReceivedCommand } from '../../dev/simulator/MeterSimulator';
import { App } from '../../src/App';
import { Database } from '../../src/database/Database';
import { createRuntime, type Runtime } from '../../src/runtime';
import { createTestSimulation } from './createTestSimulation';

/** Effects run between steps, so a step is shorter than any timer that an effect starts. */
const STEP_MS = 200;
/** Covers a command, its reconciliation, a GPS fix and the tap guard. */
const SETTLE_MS = 1_200;
const CONTROL_ROLES = /^(button|radio|switch|tab)$/;

function DatePicker({ onSelect }) {
  return <Pressable testID="date-picker" onChange={onSelect} />;
}

export function getControl(name: string | RegExp) {
  return screen.getByRole(CONTROL_ROLES, { name });
}

export function queryControl(name: string | RegExp) {
  return screen.queryByRole(CONTROL_ROLES, { name });
}

let runtime: Runtime | undefined;

// The UI libraries' own timers advance together with the simulated clock.
jest.useFakeTimers({ doNotFake: ['nextTick', 'queueMicrotask', 'setImmediate'] });

afterEach(() => act(async () => runtime?.stop()));

/** `seed` runs before the launch. */
export async function renderApp(seed?: (stage: Stage) => unknown, startTime?: number) {
  const simulation = await createTestSimulation(startTime);
  const dependencies = { ...simulation.dependencies, ...createUiFakes(DatePicker) };
  const database = await Database.open(dependencies.openDatabase);
  const stage = { ...simulation, dependencies, database };
  const receivedCommands: ReceivedCommand[] = [];
  simulation.meter.onCommand(received => receivedCommands.push(received));

  async function wait(durationMs = SETTLE_MS) {
    for (let remainingMs = durationMs; remainingMs > 0; remainingMs -= STEP_MS) {
      const stepMs = Math.min(remainingMs, STEP_MS);
      await act(async () => {
        await simulation.clock.advance(stepMs);
        jest.advanceTimersByTime(stepMs);
      });
    }
  }

  /** Changes the simulated world, and lets the app react. */
  async function simulate(change: () => unknown, durationMs = SETTLE_MS) {
    await act(async () => void change());
    await wait(durationMs);
  }

  function tap(name: string | RegExp, durationMs = SETTLE_MS) {
    const control = getControl(name);
    return simulate(() => fireEvent.press(control), durationMs);
  }

  async function launch() {
    runtime = createRuntime(dependencies);
    render(<App runtime={runtime} />);
    await wait(2 * SETTLE_MS);
  }

  await seed?.(stage);
  await launch();
  return {
    ...stage,
    simulate,
    tap,
    wait,
    async type(label: string, text: string) {
      await simulate(() => fireEvent.changeText(screen.getByLabelText(label), text), 1);
    },
    async enterPin(pin: string) {
      for (const digit of pin) await tap(digit, 1);
    },
    async restart() {
      screen.unmount();
      runtime?.stop();
      await launch();
    },
    getExecutedCommands: (name: string) =>
      receivedCommands
        .filter(({ command, outcome }) => command.name === name && outcome === 'executed')
        .map(({ command }) => command),
  };
}
