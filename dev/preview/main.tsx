// Browser entry point: the app over the simulator, with the simulator's panel beside it.
// Query parameters: scenario, theme, language, and time (the ISO date and time to start at).

import { createRoot } from 'react-dom/client';
import initSqlJs from 'sql.js';
import sqlWasmUrl from 'sql.js/dist/sql-wasm-browser.wasm?url';
import { App } from '../../src/App';
import { Database } from '../../src/database/Database';
import { createRuntime } from '../../src/runtime';
import { createSimulation } from '../createSimulation';
import { createUiFakes } from '../fakes/createUiFakes';
import { SqlJsConnection } from '../fakes/SqlJsConnection';
import { moveBetweenLandmarks } from '../moveBetweenLandmarks';
import { SCENARIOS } from '../scenarios';
import { SimulatedCrash } from '../scenarios/failureScenarios';
import { seedDrivers } from '../scenarios/seed';
import { BrowserDatePicker } from './BrowserDatePicker';
import { createBrowserClock, followRealTime } from './browserClock';
import { createUserActions } from './createUserActions';
import { SimulatorPanel } from './panel/SimulatorPanel';
import { loadDatabaseBytes, persistSimulation } from './persistence';

const CZECH_TARIFF_NAMES = ['Město', 'Mimo město', 'Noc'];

const parameters = new URLSearchParams(location.search);
const scenarioName = parameters.get('scenario');
const scenario = scenarioName === null ? null : SCENARIOS[scenarioName];
if (scenario === undefined) {
  document.body.textContent = `Unknown scenario "${scenarioName}". Known: ${Object.keys(SCENARIOS).join(', ')}`;
  throw new Error(`Unknown scenario "${scenarioName}"`);
}

const storedBytes = scenario ? null : loadDatabaseBytes();
const sqlJs = await initSqlJs({ locateFile: () => sqlWasmUrl });
const clock = createBrowserClock(new Date(parameters.get('time') ?? Date.now()).getTime());
const simulation = createSimulation(clock, new SqlJsConnection(new sqlJs.Database(storedBytes)));
if (!scenario) persistSimulation(simulation);
moveBetweenLandmarks(simulation);

const { keyValueStorage, openDatabase, paymentApps } = simulation.dependencies;
const language = parameters.get('language');
const theme = parameters.get('theme');
if (language) await keyValueStorage.setItem('settings.language', JSON.stringify(language));
if (theme) await keyValueStorage.setItem('settings.appearance', JSON.stringify(theme));
if (language === 'cs') {
  const { core } = simulation.meter;
  core.tariffs = core.tariffs.map((tariff, index) => ({
    ...tariff,
    name: CZECH_TARIFF_NAMES[index]!,
  }));
  paymentApps.bank_mpos.declineMessage = 'Nedostatek prostředků';
}

const dependencies = {
  ...simulation.dependencies,
  ...createUiFakes(BrowserDatePicker),
  getSystemLanguages: () => navigator.languages.map(tag => tag.slice(0, 2)),
};
const stage = { ...simulation, dependencies, database: await Database.open(openDatabase) };
if (scenario) await scenario.seed?.(stage);
else if (!storedBytes) await seedDrivers(stage);

const runtime = createRuntime(dependencies);
createRoot(document.getElementById('app')!, {
  onCaughtError: error => error instanceof SimulatedCrash || console.error(error),
}).render(<App runtime={runtime} />);
createRoot(document.getElementById('panel')!).render(
  <SimulatorPanel simulation={simulation} scenarioName={scenarioName} />,
);

// A scenario reads labels in the stored language, which start-up loads.
await clock.advance(0);
await scenario
  ?.play({ ...stage, ...createUserActions(clock), t: runtime.i18n.t })
  .catch(console.error);
document.body.dataset.ready = 'true';
if (!scenario?.isFrozen) void followRealTime(clock);
