// The check that runs on pairing and on every later connection.

import { checkFirmware, type CompatibilityProblem } from '../../domain/firmware';
import type { MeterTransport } from './MeterTransport';

export type Compatibility =
  { firmware: string; problem: null } | { firmware: string | null; problem: CompatibilityProblem };

/** Calls `onFirmwareAccepted` between the firmware step and the interface step. */
export async function checkCompatibility(
  transport: MeterTransport,
  onFirmwareAccepted?: (firmware: string) => void,
): Promise<Compatibility> {
  const { label: firmware, problem } = checkFirmware(await transport.readFirmware());
  if (problem) return { firmware, problem };
  onFirmwareAccepted?.(firmware);
  const isApiEnabled = await transport.readApiState();
  return isApiEnabled
    ? { firmware, problem: null }
    : { firmware, problem: { code: 'interfaceDisabled' } };
}
