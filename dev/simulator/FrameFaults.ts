// The faults that wait for the simulator's next frames.

/** `answer` is an ACK or a rejection. */
export type FaultTarget = 'command' | 'answer' | 'notification';

export type FrameFault =
  { kind: 'lose' | 'duplicate' | 'corrupt' | 'truncate' } | { kind: 'delay'; delayMs: number };

export class FrameFaults {
  private entries: { target: FaultTarget; fault: FrameFault; frameCount: number }[] = [];

  /** Applies `fault` to the next `frameCount` frames of `target`, after the faults added earlier. */
  add(target: FaultTarget, fault: FrameFault, frameCount = Infinity): void {
    this.entries.push({ target, fault, frameCount });
  }

  clear(): void {
    this.entries = [];
  }

  takeNext(target: FaultTarget): FrameFault | null {
    const entry = this.entries.find(candidate => candidate.target === target);
    if (!entry) return null;
    entry.frameCount--;
    this.entries = this.entries.filter(candidate => candidate.frameCount > 0);
    return entry.fault;
  }
}

/** Returns the byte sequences that reach the other side in place of `frame`. */
export function applyFault(frame: Uint8Array, fault: FrameFault | null): Uint8Array[] {
  const middleIndex = frame.length >> 1;
  switch (fault?.kind) {
    case 'lose':
      return [];
    case 'duplicate':
      return [frame, frame];
    case 'corrupt':
      return [frame.map((byte, index) => (index === middleIndex ? byte ^ 0xff : byte))];
    case 'truncate':
      return [frame.subarray(0, middleIndex)];
    default:
      return [frame];
  }
}
