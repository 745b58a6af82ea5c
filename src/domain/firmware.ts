// The firmware rule: the EU line at version 005 or later.

const REQUIRED_FIRMWARE_LINE = 'EU';
const MINIMUM_FIRMWARE_VERSION = 5;
const FIRMWARE_PATTERN = /^([A-Z]*)[\s._/:-]*(\d{1,6})$/;

export type FirmwareProblem =
  | { code: 'firmwareTooOld'; found: string }
  | { code: 'firmwareOtherLine'; found: string }
  | { code: 'firmwareUnreadable' };

export type CompatibilityProblem = FirmwareProblem | { code: 'interfaceDisabled' };

/** `label` is normalised for display, such as `EU 005`, and null when unreadable. */
type FirmwareCheck =
  { label: string; problem: null } | { label: string | null; problem: FirmwareProblem };

/** Ignores case, padding and separators. A bare number is judged by its version alone. */
export function checkFirmware(reported: string): FirmwareCheck {
  const text = reported.replaceAll('\0', '').trim().toUpperCase();
  const [, line, digits] = FIRMWARE_PATTERN.exec(text) ?? [];
  if (digits === undefined) return { label: null, problem: { code: 'firmwareUnreadable' } };

  const version = Number(digits);
  const paddedVersion = String(version).padStart(3, '0');
  const label = line ? `${line} ${paddedVersion}` : paddedVersion;
  if (line && line !== REQUIRED_FIRMWARE_LINE) {
    return { label, problem: { code: 'firmwareOtherLine', found: label } };
  }
  if (version < MINIMUM_FIRMWARE_VERSION) {
    return { label, problem: { code: 'firmwareTooOld', found: paddedVersion } };
  }
  return { label, problem: null };
}
