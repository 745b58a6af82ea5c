// Every scenario, by the name that `?scenario=` takes.

import { CONNECT_SCENARIOS } from './connectScenarios';
import { DRIVER_SCENARIOS } from './driverScenarios';
import { FAILURE_SCENARIOS } from './failureScenarios';
import { LOGIN_SCENARIOS } from './loginScenarios';
import { METER_SCENARIOS } from './meterScenarios';
import { PAYMENT_SCENARIOS } from './paymentScenarios';
import type { Scenarios } from './Scenario';
import { SETTINGS_SCENARIOS } from './settingsScenarios';
import { TRIP_SCENARIOS } from './tripScenarios';

export const SCENARIOS: Scenarios = {
  ...CONNECT_SCENARIOS,
  ...LOGIN_SCENARIOS,
  ...METER_SCENARIOS,
  ...PAYMENT_SCENARIOS,
  ...TRIP_SCENARIOS,
  ...DRIVER_SCENARIOS,
  ...SETTINGS_SCENARIOS,
  ...FAILURE_SCENARIOS,
};
