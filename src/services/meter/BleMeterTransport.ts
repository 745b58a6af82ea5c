// `MeterTransport` over Bluetooth: splits frames by MTU and reassembles notifications.

import { FLOW_CONTROL_WINDOW } from '../../config/moduleProfiles';
import { WRITE_TIMEOUT_MS } from '../../config/timeouts';
import { AppError } from '../../domain/errors';
import type { MeterStatus } from '../../domain/meterStatus';
import { Emitter } from '../../utils/Emitter';
import type { Clock } from '../device/ports';
import { raceTimeout, TIMED_OUT } from '../device/timers';
import type { BleClient, BleConnection, BleDevice } from './BleClient';
import { CommandQueue } from './CommandQueue';
import type { MeterTransport, SendOptions } from './MeterTransport';
import { MAX_REPLY_PAYLOAD_LENGTH } from './protocol/frame';
import { FrameDecoder } from './protocol/FrameDecoder';
import { replyCodec } from './protocol/messageCodec';
import type { Command } from './protocol/messages';

const ATT_HEADER_LENGTH = 3;
const MAX_ATTRIBUTE_LENGTH = 512;

export class BleMeterTransport implements MeterTransport {
  private readonly lifetime = new AbortController();
  private readonly decoder = new FrameDecoder(MAX_REPLY_PAYLOAD_LENGTH);
  private readonly statuses = new Emitter<MeterStatus>();
  private readonly closures = new Emitter();
  private readonly commands: CommandQueue;
  private connection: BleConnection | null = null;
  private lastStatusSequence = -1;

  readonly onNotify = this.statuses.subscribe;
  readonly onClose = this.closures.subscribe;

  constructor(
    private readonly ble: BleClient,
    private readonly clock: Clock,
  ) {
    this.commands = new CommandQueue(clock, this.writeFrame.bind(this), this.lifetime.signal);
  }

  async connect(device: BleDevice): Promise<void> {
    try {
      this.connection = await this.ble.connect(device, {
        signal: this.lifetime.signal,
        onData: bytes => this.receiveBytes(bytes),
        onLost: () => this.close(),
      });
    } catch (cause) {
      throw new AppError('connectTimeout', `deviceId ${device.deviceId}`, { cause });
    }
  }

  readFirmware(): Promise<string> {
    return this.send({ name: 'readFirmware' });
  }

  readApiState(): Promise<boolean> {
    return this.send({ name: 'readApiState' });
  }

  send<Sent extends Command>(command: Sent, options: SendOptions = {}) {
    return this.commands.send(command, options);
  }

  close(): void {
    if (this.lifetime.signal.aborted) return;
    this.lifetime.abort();
    this.closures.emit();
  }

  private receiveBytes(bytes: Uint8Array): void {
    for (const frame of this.decoder.push(bytes)) {
      const reply = replyCodec.decode(frame);
      if (!reply || this.lifetime.signal.aborted) continue;
      if (reply.status && reply.status.sequence > this.lastStatusSequence) {
        this.lastStatusSequence = reply.status.sequence;
        this.statuses.emit(reply.status);
        this.commands.handleStatus(reply.status);
      }
      if (reply.name !== 'notification') this.commands.handleAnswer(frame.sequence, reply);
    }
  }

  /** Flow control: the last packet of each window waits for the module's response. */
  private async writeFrame(frame: Uint8Array, onProgress: SendOptions['onProgress']) {
    const { connection } = this;
    if (!connection) throw new AppError('notConnected');
    const { signal } = this.lifetime;
    const packetLength = Math.min(connection.mtu - ATT_HEADER_LENGTH, MAX_ATTRIBUTE_LENGTH);
    const windowLength =
      packetLength *
      Math.min(
        FLOW_CONTROL_WINDOW.packetCount,
        Math.floor(FLOW_CONTROL_WINDOW.byteCount / packetLength),
      );

    for (let start = 0; start < frame.length; start += packetLength) {
      if (signal.aborted) throw new AppError('linkLost', `before byte ${start}`);
      const end = Math.min(start + packetLength, frame.length);
      const mode = end % windowLength === 0 ? 'withResponse' : 'withoutResponse';
      onProgress?.(end / frame.length);
      const write = connection.write(frame.subarray(start, end), mode);
      const outcome = await raceTimeout(this.clock, write, WRITE_TIMEOUT_MS, signal).catch(
        () => TIMED_OUT,
      );
      if (outcome === TIMED_OUT) {
        this.close();
        throw new AppError('linkLost', `write of bytes ${start} to ${end} failed or stalled`);
      }
    }
  }
}
