// Phone entry point for a device without a meter: the app over the simulator.
// The meter, GPS and payment apps are simulated; storage, permissions and the rest are real.

import 'react-native-get-random-values';
import { createElement } from 'react';
import { App } from '../../src/App';
import { registerApp } from '../../src/platform/registerApp';
import { createRuntime } from '../../src/runtime';
import { createSimulatorDependencies } from './createSimulatorDependencies';

const runtime = createRuntime(createSimulatorDependencies());

registerApp(() => createElement(App, { runtime }));
