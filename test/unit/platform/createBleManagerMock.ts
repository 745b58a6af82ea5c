// A BleManager whose events the test emits, with the library's listener semantics.

export function createBleManagerMock() {
  const listeners = { state: new Set(), disconnection: new Set(), notification: new Set() };
  const subscribe = (kind, listener) => {
    listeners[kind].add(listener);
    return { remove: () => listeners[kind].delete(listener) };
  };

  const manager = {
    currentState: 'PoweredOn',
    onStateChange(listener, emitCurrentState) {
      if (emitCurrentState) Promise.resolve().then(() => listener(manager.currentState));
      return subscribe('state', listener);
    },
    startDeviceScan: jest.fn(async () => {}),
    stopDeviceScan: jest.fn(async () => {}),
    connectToDevice: jest.fn(async () => ({ mtu: 23 })),
    cancelDeviceConnection: jest.fn(async () => ({})),
    requestMTUForDevice: jest.fn(async () => ({})),
    discoverAllServicesAndCharacteristicsForDevice: jest.fn(async () => ({ mtu: 185 })),
    onDeviceDisconnected: (_deviceId, listener) => subscribe('disconnection', listener),
    monitorCharacteristicForDevice: jest.fn((_deviceId, _service, _characteristic, listener) => {
      const subscription = subscribe('notification', listener);
      return {
        // The library reports its own cancellation to the listener as an error.
        remove() {
          subscription.remove();
          Promise.resolve().then(() => listener(new Error('Operation was cancelled'), null));
        },
      };
    }),
    writeCharacteristicWithResponseForDevice: jest.fn(async () => ({})),
    writeCharacteristicWithoutResponseForDevice: jest.fn(async () => ({})),

    emit: (kind, ...args) => [...listeners[kind]].forEach(listener => listener(...args)),
    countListeners: () => Object.values(listeners).reduce((sum, set) => sum + set.size, 0),
  };
  return manager;
}
