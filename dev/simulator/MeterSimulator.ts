// A taximeter with a Bluetooth module. It exchanges bytes, so the whole production link runs.

import { AppError, type RejectionReason } from '../../src/domain/errors';
import type { MeterStatus } from '../../src/domain/meterStatus';
import type { ModuleType } from '../../src/domain/types';
import type { Clock } from '../../src/services/device/ports';
import { Timer } from '../../src/services/device/timers';
import { encodeValue, type Codec } from '../../src/services/meter/protocol/fields';
import { MAX_COMMAND_PAYLOAD_LENGTH } from '../../src/services/meter/protocol/frame';
import { FrameDecoder } from '../../src/services/meter/protocol/FrameDecoder';
import { commandCodec, replyCodec } from '../../src/services/meter/protocol/messageCodec';
import { COMMANDS, type Command, type Reply } from '../../src/services/meter/protocol/messages';
import { Emitter } from '../../src/utils/Emitter';
import { executeCommand } from './executeCommand';
import { applyFault, FrameFaults } from './FrameFaults';
import { MeterCore } from './MeterCore';
import { MeterPrinter } from './MeterPrinter';
import { OrderedScheduler } from './OrderedScheduler';

const TICK_INTERVAL_MS = 1_000;
const REBOOT_DURATION_MS = 5_000;
/** A pause this long discards a partly received frame. */
const RECEIVE_TIMEOUT_MS = 2_000;

type Outcome = { name: 'ack'; result: Uint8Array } | { name: 'rejection'; reason: RejectionReason };

export interface ReceivedCommand {
  command: Command;
  sequence: number;
  outcome: 'executed' | 'rejected' | 'duplicate' | 'lost';
}

/** The radio's end of one connection. */
export interface MeterPort {
  send(bytes: Uint8Array): void;
  /** The radio link is gone. */
  disconnect(): void;
}

interface Link {
  port: MeterPort;
  decoder: FrameDecoder;
  lastByteAt: number;
  statusSequence: number;
  lastAnswer: { sequence: number; outcome: Outcome } | null;
}

export class MeterSimulator {
  private readonly commands = new Emitter<ReceivedCommand>();
  private readonly reachability = new Emitter();
  private readonly inbox: OrderedScheduler;
  private readonly tickTimer: Timer;
  private readonly outageTimer: Timer;
  private link: Link | null = null;
  private isExecuting = false;

  /** Calling its methods is pressing the meter's own keys. */
  readonly core: MeterCore;
  readonly printer = new MeterPrinter();
  readonly faults = new FrameFaults();
  readonly onCommand = this.commands.subscribe;
  readonly onReachable = this.reachability.subscribe;

  firmware = 'EU005';
  isInterfaceEnabled = true;
  /** False: a retry runs like a new command. */
  suppressesDuplicates = true;
  /** True: the connection stays up, but nothing passes in either direction. */
  isSilent = false;
  isReachable = true;
  mtu = 185;

  constructor(
    private readonly clock: Clock,
    readonly module: { deviceId: string; name: string; moduleType: ModuleType; rssi: number },
  ) {
    this.core = new MeterCore(clock);
    this.inbox = new OrderedScheduler(clock);
    this.tickTimer = new Timer(clock);
    this.outageTimer = new Timer(clock);
    this.core.onChange(() => {
      if (!this.isExecuting) this.notify();
      this.scheduleTick();
    });
  }

  get isConnected(): boolean {
    return this.link !== null;
  }

  /** Breaks the connection and stays out of reach for `durationMs`, or until `restore`. */
  drop(durationMs = Infinity): void {
    const port = this.link?.port;
    this.isReachable = false;
    this.outageTimer.cancel();
    if (durationMs !== Infinity) this.outageTimer.restart(durationMs, () => this.restore());
    port?.disconnect();
  }

  restore(): void {
    this.outageTimer.cancel();
    this.isReachable = true;
    this.reachability.emit();
  }

  /** The module loses power with the meter. The trip and the log survive. */
  reboot(): void {
    this.inbox.clear();
    this.drop(REBOOT_DURATION_MS);
  }

  attach(port: MeterPort): void {
    const decoder = new FrameDecoder(MAX_COMMAND_PAYLOAD_LENGTH);
    this.link = { port, decoder, lastByteAt: 0, statusSequence: 0, lastAnswer: null };
    this.scheduleTick();
  }

  detach(): void {
    this.link = null;
    this.tickTimer.cancel();
  }

  receive(bytes: Uint8Array): void {
    const { link } = this;
    if (!link || this.isSilent) return;
    const now = this.clock.getMonotonicTime();
    if (now - link.lastByteAt > RECEIVE_TIMEOUT_MS) {
      link.decoder = new FrameDecoder(MAX_COMMAND_PAYLOAD_LENGTH);
    }
    link.lastByteAt = now;
    for (const frame of link.decoder.push(bytes)) {
      const command = commandCodec.decode(frame);
      if (command) this.enqueueCommand(link, command, frame.sequence);
    }
  }

  /** Commands keep their order when delayed. A damaged one fails its checksum and is lost. */
  private enqueueCommand(link: Link, command: Command, sequence: number): void {
    const fault = this.faults.takeNext('command');
    if (fault && fault.kind !== 'delay' && fault.kind !== 'duplicate') {
      return this.commands.emit({ command, sequence, outcome: 'lost' });
    }
    const handle = () => this.handleCommand(link, command, sequence);
    this.inbox.schedule(handle, fault?.kind === 'delay' ? fault.delayMs : 0);
    if (fault?.kind === 'duplicate') this.inbox.schedule(handle, 0);
  }

  private handleCommand(link: Link, command: Command, sequence: number): void {
    const repeated =
      this.suppressesDuplicates && link.lastAnswer?.sequence === sequence ? link.lastAnswer : null;
    const outcome = repeated?.outcome ?? this.execute(command);
    link.lastAnswer = { sequence, outcome };
    const firstOutcome = outcome.name === 'ack' ? 'executed' : 'rejected';
    this.commands.emit({ command, sequence, outcome: repeated ? 'duplicate' : firstOutcome });
    if (link !== this.link) return this.notify();
    const status = this.isInterfaceEnabled ? this.createStatus(link) : null;
    this.transmit(link, { ...outcome, status }, sequence);
  }

  private execute(command: Command): Outcome {
    this.isExecuting = true;
    try {
      const resultCodec: Codec<unknown> = COMMANDS[command.name].result;
      return { name: 'ack', result: encodeValue(resultCodec, executeCommand(this, command)) };
    } catch (error) {
      if (!(error instanceof AppError)) throw error;
      return { name: 'rejection', reason: error.code as RejectionReason };
    } finally {
      this.isExecuting = false;
    }
  }

  private createStatus(link: Link): MeterStatus {
    const currentTrip = this.core.getCurrentTrip();
    const { revision, state, session, log } = this.core.memory;
    const sequence = ++link.statusSequence;
    const lastTrip = log.at(-1) ?? null;
    return { sequence, revision, time: this.core.getTime(), state, session, currentTrip, lastTrip };
  }

  private notify(): void {
    const { link } = this;
    if (!link || !this.isInterfaceEnabled) return;
    this.transmit(link, { name: 'notification', status: this.createStatus(link) }, 0);
  }

  private scheduleTick(): void {
    this.tickTimer.cancel();
    if (!this.link || this.core.memory.state !== 'occupied') return;
    this.tickTimer.restart(TICK_INTERVAL_MS, () => {
      this.notify();
      this.scheduleTick();
    });
  }

  /** Later frames overtake a delayed one. */
  private transmit(link: Link, reply: Reply, sequence: number): void {
    if (this.isSilent) return;
    const fault = this.faults.takeNext(reply.name === 'notification' ? 'notification' : 'answer');
    for (const bytes of applyFault(replyCodec.encode(reply, sequence), fault)) {
      if (fault?.kind === 'delay') this.clock.schedule(() => link.port.send(bytes), fault.delayMs);
      else link.port.send(bytes);
    }
  }
}
