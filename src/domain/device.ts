// States of the phone's radio and permissions.

export type BluetoothState = 'unknown' | 'on' | 'off' | 'unauthorized' | 'unsupported';

/** `denied` can be requested; `blocked` needs system settings; only location is `approximate`. */
export type PermissionStatus = 'granted' | 'approximate' | 'denied' | 'blocked' | 'unavailable';

export type BluetoothProblem = 'unsupported' | 'permissionDenied' | 'permissionBlocked' | 'off';

/** Returns what the user has to fix first before Bluetooth can be used. */
export function getBluetoothProblem(
  state: BluetoothState,
  permission: PermissionStatus | null,
): BluetoothProblem | null {
  if (state === 'unsupported') return 'unsupported';
  if (permission === 'denied') return 'permissionDenied';
  if (permission === 'blocked' || state === 'unauthorized') return 'permissionBlocked';
  return state === 'off' ? 'off' : null;
}
