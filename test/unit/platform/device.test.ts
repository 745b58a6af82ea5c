// The small device adapters: lifecycle, clock, background task, wake lock and haptics.

import { createAppLifecycle } from '../../../src/platform/appLifecycle';
import { createAndroidBackgroundTask } from '../../../src/platform/backgroundTask';
import { createHaptics } from '../../../src/platform/haptics';
import { systemClock } from '../../../src/platform/systemClock';
import { createWakeLock } from '../../../src/platform/wakeLock';

function createLifecycle() {
  const listeners = new Set();
  const lifecycle = createAppLifecycle({
    currentState: 'active',
    addEventListener(_event, listener) {
      listeners.add(listener);
      return { remove: () => listeners.delete(listener) };
    },
  });
  const emitStates = (...states) =>
    states.forEach(state => listeners.forEach(listener => listener(state)));
  return { lifecycle, emitStates };
}

describe('lifecycle', () => {
  test.each([
    [
      ['inactive', 'background', 'inactive', 'active'],
      ['background', 'foreground'],
    ],
    [['inactive', 'active'], []],
  ])('reports %j as %j', (appStates, expectedStates) => {
    const { lifecycle, emitStates } = createLifecycle();
    const states = [];
    lifecycle.onChange(state => states.push(state));
    emitStates(...appStates);
    expect(states).toEqual(expectedStates);
  });

  test('reports nothing after unsubscribing', () => {
    const { lifecycle, emitStates } = createLifecycle();
    const listener = jest.fn();
    lifecycle.onChange(listener)();
    emitStates('background');
    expect(listener).not.toHaveBeenCalled();
  });
});

describe('clock', () => {
  beforeEach(() => jest.useFakeTimers());
  afterEach(() => jest.useRealTimers());

  test('runs only the callbacks that were not cancelled', () => {
    const calls = [];
    systemClock.schedule(() => calls.push('kept'), 100);
    systemClock.schedule(() => calls.push('cancelled'), 100)();
    jest.advanceTimersByTime(100);
    expect(calls).toEqual(['kept']);
  });
});

describe('Android background task', () => {
  function startTask() {
    const { lifecycle, emitStates } = createLifecycle();
    const service = { start: jest.fn(), stop: jest.fn() };
    const task = createAndroidBackgroundTask(service, lifecycle);
    task.run({ channelName: 'Shift', title: 'Free', text: 'Jana' });
    return { task, service, emitStates };
  }

  test('starts the service with the notification', () => {
    expect(startTask().service.start.mock.calls).toEqual([['Shift', 'Free', 'Jana']]);
  });

  test('repeats the start on returning to the foreground', () => {
    const { service, emitStates } = startTask();
    emitStates('background', 'active');
    expect(service.start).toHaveBeenCalledTimes(2);
  });

  test('stays stopped on returning to the foreground', () => {
    const { task, service, emitStates } = startTask();
    task.stop();
    emitStates('background', 'active');
    expect(service.stop).toHaveBeenCalledTimes(1);
    expect(service.start).toHaveBeenCalledTimes(1);
  });
});

describe('wake lock', () => {
  function createScreen() {
    const { lifecycle, emitStates } = createLifecycle();
    const screen = { isKeptOn: false };
    const keepAwake = {
      activateKeepAwake: () => (screen.isKeptOn = true),
      deactivateKeepAwake: () => (screen.isKeptOn = false),
    };
    return { screen, emitStates, wakeLock: createWakeLock(keepAwake, lifecycle) };
  }

  test('keeps the screen on until the last holder releases it', () => {
    const { screen, wakeLock } = createScreen();
    const [releaseFirst, releaseSecond] = [wakeLock.acquire(), wakeLock.acquire()];
    releaseFirst();
    expect(screen.isKeptOn).toBe(true);
    releaseSecond();
    expect(screen.isKeptOn).toBe(false);
  });

  test('sets the flag on a recreated activity', () => {
    const { screen, wakeLock, emitStates } = createScreen();
    wakeLock.acquire();
    screen.isKeptOn = false;
    emitStates('background', 'active');
    expect(screen.isKeptOn).toBe(true);
  });
});

test.each([
  ['selection', 'selection'],
  ['success', 'notificationSuccess'],
  ['error', 'notificationError'],
])('plays the %s haptic as %s', (effect, feedbackType) => {
  const trigger = jest.fn();
  createHaptics(trigger).play(effect);
  expect(trigger).toHaveBeenCalledWith(feedbackType);
});
