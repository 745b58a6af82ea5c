// Keeps one command in flight, and retries it under the same sequence number until it is answered.

import { ACK_TIMEOUT_MS, COMMAND_RETRY_COUNT } from '../../config/timeouts';
import { AppError } from '../../domain/errors';
import type { MeterStatus } from '../../domain/meterStatus';
import { SerialQueue } from '../../utils/SerialQueue';
import type { Clock } from '../device/ports';
import { raceTimeout, TIMED_OUT } from '../device/timers';
import type { SendOptions } from './MeterTransport';
import { MAX_SEQUENCE } from './protocol/frame';
import { commandCodec, decodeResult } from './protocol/messageCodec';
import type { Command, Reply, ResultOf } from './protocol/messages';

type Answer = Exclude<Reply, { name: 'notification' }>;
type WriteFrame = (frame: Uint8Array, onProgress: SendOptions['onProgress']) => Promise<void>;

interface CommandInFlight {
  sequence: number;
  options: SendOptions;
  settle(answer: Answer): void;
}

export class CommandQueue {
  private readonly queue = new SerialQueue();
  private lastSequence = 0;
  private inFlight: CommandInFlight | null = null;

  /** `closeSignal` aborts when the connection ends, which fails every queued command. */
  constructor(
    private readonly clock: Clock,
    private readonly writeFrame: WriteFrame,
    private readonly closeSignal: AbortSignal,
  ) {}

  async send<Sent extends Command>(command: Sent, options: SendOptions): Promise<ResultOf<Sent>> {
    const answer = await this.queue.run(() => this.exchange(command, options));
    if (answer.name === 'rejection') throw new AppError(answer.reason, command.name);
    return decodeResult(command, answer.result);
  }

  handleAnswer(sequence: number, answer: Answer): void {
    if (this.inFlight?.sequence === sequence) this.inFlight.settle(answer);
  }

  handleStatus(status: MeterStatus): void {
    if (this.inFlight?.options.isConfirmedBy?.(status)) {
      this.inFlight.settle({ name: 'ack', result: new Uint8Array(0), status });
    }
  }

  private async exchange(command: Command, options: SendOptions): Promise<Answer> {
    this.lastSequence = (this.lastSequence % MAX_SEQUENCE) + 1;
    const sequence = this.lastSequence;
    const frame = commandCodec.encode(command, sequence);
    const pendingAnswer = new Promise<Answer>(settle => {
      this.inFlight = { sequence, options, settle };
    });
    try {
      for (let attempt = 0; attempt <= COMMAND_RETRY_COUNT; attempt++) {
        if (attempt > 0) options.onRetry?.();
        await this.writeFrame(frame, options.onProgress);
        const answer = await raceTimeout(
          this.clock,
          pendingAnswer,
          ACK_TIMEOUT_MS,
          this.closeSignal,
        );
        if (answer !== TIMED_OUT) return answer;
        if (this.closeSignal.aborted) throw new AppError('linkLost', command.name);
      }
      throw new AppError('meterNotResponding', command.name);
    } finally {
      this.inFlight = null;
    }
  }
}
