// Maps a status of react-native-permissions to the app's own.

import type { PermissionStatus as LibraryStatus } from 'react-native-permissions';
import type { PermissionStatus } from '../../domain/device';

export function toPermissionStatus(status: LibraryStatus): PermissionStatus {
  return status === 'limited' ? 'granted' : status;
}
