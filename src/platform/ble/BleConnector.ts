// Opens and closes GATT connections through react-native-ble-plx.

import { fromByteArray, toByteArray } from 'base64-js';
import type { BleManager } from 'react-native-ble-plx';
import { MODULE_PROFILES } from '../../config/moduleProfiles';
import { CONNECT_TIMEOUT_MS } from '../../config/timeouts';
import type { Clock } from '../../services/device/ports';
import type { BleConnection, BleConnectOptions, BleDevice } from '../../services/meter/BleClient';
import type { PhoneOs } from '../PhoneOs';
import { ConnectionScope } from './ConnectionScope';

/** The largest MTU whose writes fit one link-layer packet. */
const MAX_MTU = 247;
const MTU_TIMEOUT_MS = 3_000;
const DISCOVERY_TIMEOUT_MS = 10_000;
const CANCELLATION_TIMEOUT_MS = 3_000;

export class BleConnector {
  /** Resolves when every closed connection has been cancelled natively. */
  private cancellation: Promise<unknown> = Promise.resolve();
  private readonly mtuFailureDeviceIds = new Set<string>();

  constructor(
    private readonly manager: BleManager,
    private readonly clock: Clock,
    private readonly os: PhoneOs,
  ) {}

  async connect(device: BleDevice, options: BleConnectOptions): Promise<BleConnection> {
    const { deviceId } = device;
    const { serviceUuid, notifyUuid } = MODULE_PROFILES[device.moduleType];
    const { manager } = this;
    const scope = this.createScope(options.signal);
    let isEstablished = false;

    function handleLoss() {
      if (scope.isClosed) return;
      scope.close(new Error(`Connection to ${deviceId} was lost`));
      if (isEstablished) options.onLost();
    }

    try {
      await scope.run(() => this.cancellation);
      if (this.os === 'ios') await scope.run(() => this.waitUntilPoweredOn(scope));
      await scope.run(() => this.connectDevice(deviceId, scope));

      // Subscribed only now, because cancelling the previous connection also emits this event.
      const disconnection = manager.onDeviceDisconnected(deviceId, handleLoss);
      scope.addCleanup(() => disconnection.remove());

      if (this.os === 'android') await this.negotiateMtu(deviceId, scope);
      const { mtu } = await scope.runWithTimeout(DISCOVERY_TIMEOUT_MS, () =>
        manager.discoverAllServicesAndCharacteristicsForDevice(deviceId),
      );

      // The library does not report the end of the subscription's descriptor write. It is queued
      // ahead of the first command, and its failure arrives as `error`.
      return await scope.run(async () => {
        const notifications = manager.monitorCharacteristicForDevice(
          deviceId,
          serviceUuid,
          notifyUuid,
          (error, characteristic) => {
            if (error) handleLoss();
            else if (!scope.isClosed && characteristic?.value) {
              options.onData(toByteArray(characteristic.value));
            }
          },
        );
        scope.addCleanup(() => notifications.remove());
        isEstablished = true;
        return this.createConnection(device, Math.min(mtu, MAX_MTU), scope);
      });
    } catch (error) {
      scope.close(new Error(`Connecting to ${deviceId} failed`));
      throw error;
    }
  }

  private createScope(signal: AbortSignal): ConnectionScope {
    const scope = new ConnectionScope(this.clock);
    const handleAbort = () => scope.close(new Error('Connection was aborted'));
    signal.addEventListener('abort', handleAbort);
    scope.addCleanup(() => signal.removeEventListener('abort', handleAbort));
    if (signal.aborted) handleAbort();
    return scope;
  }

  /** A new iOS manager rejects connects until it has a state, and a suspended app cannot retry. */
  private waitUntilPoweredOn(scope: ConnectionScope): Promise<void> {
    return new Promise(resolve => {
      const subscription = this.manager.onStateChange(state => {
        if (state === 'PoweredOn') resolve();
      }, true);
      scope.addCleanup(() => subscription.remove());
    });
  }

  private connectDevice(deviceId: string, scope: ConnectionScope): Promise<unknown> {
    // iOS keeps a connect without a timeout pending, and wakes the app when the meter is in range.
    const options = this.os === 'android' ? { timeout: CONNECT_TIMEOUT_MS } : {};
    let isPending = true;
    const attempt = this.manager.connectToDevice(deviceId, options).finally(() => {
      isPending = false;
    });

    scope.addCleanup(() => {
      let cancellation = this.cancelConnection(deviceId);
      if (this.os === 'android' && isPending) {
        // On Android `connectToDevice` awaits another native call first, so a cancellation can
        // overtake the connect and leave it running.
        cancellation = cancellation
          .then(() => attempt)
          .then(
            () => this.cancelConnection(deviceId),
            () => {},
          );
      }
      this.cancellation = this.cancellation.then(() => cancellation);
    });
    return attempt;
  }

  /** Never rejects: the library rejects when there is nothing to cancel. */
  private cancelConnection(deviceId: string): Promise<unknown> {
    return new ConnectionScope(this.clock)
      .runWithTimeout(CANCELLATION_TIMEOUT_MS, () => this.manager.cancelDeviceConnection(deviceId))
      .catch(() => {});
  }

  /**
   * A refused request leaves the default MTU. A module that hangs or disconnects on the request
   * fails this attempt, and the next attempt connects without it.
   */
  private async negotiateMtu(deviceId: string, scope: ConnectionScope): Promise<void> {
    if (this.mtuFailureDeviceIds.delete(deviceId)) return;
    await scope
      .runWithTimeout(MTU_TIMEOUT_MS, () => this.manager.requestMTUForDevice(deviceId, MAX_MTU))
      .catch(() => this.mtuFailureDeviceIds.add(deviceId));
  }

  private createConnection(device: BleDevice, mtu: number, scope: ConnectionScope): BleConnection {
    const { serviceUuid, writeUuid } = MODULE_PROFILES[device.moduleType];
    return {
      mtu,
      write: async (bytes, mode) => {
        const request = [device.deviceId, serviceUuid, writeUuid, fromByteArray(bytes)] as const;
        // A write without response resolves when the phone has queued it, not when it arrives.
        await scope.run(() =>
          mode === 'withResponse'
            ? this.manager.writeCharacteristicWithResponseForDevice(...request)
            : this.manager.writeCharacteristicWithoutResponseForDevice(...request),
        );
      },
    };
  }
}
