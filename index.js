// Phone entry point: starts the services with the real adapters and registers the app.

import 'react-native-get-random-values';
import { createElement } from 'react';
import { App } from './src/App';
import { createPhoneDependencies } from './src/platform/createPhoneDependencies';
import { registerApp } from './src/platform/registerApp';
import { createRuntime } from './src/runtime';
import { createStreetIndexGeocoder } from './src/services/location/streetIndex/createStreetIndexGeocoder';

const geocoder = createStreetIndexGeocoder(() => require('./src/assets/street-index.json'));

// Created outside React, so the meter link outlives the Android activity and starts when iOS
// relaunches the app in the background.
const runtime = createRuntime(createPhoneDependencies(geocoder));

registerApp(() => createElement(App, { runtime }));
