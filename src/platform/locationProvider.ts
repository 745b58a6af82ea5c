// `LocationProvider` over @react-native-community/geolocation.

import type Geolocation from '@react-native-community/geolocation';
import type { Clock } from '../services/device/ports';
import type { LocationProvider } from '../services/location/LocationProvider';
import type { PhoneOs } from './PhoneOs';

export function createLocationProvider(
  geolocation: Pick<typeof Geolocation, 'setRNConfiguration' | 'watchPosition' | 'clearWatch'>,
  clock: Clock,
  os: PhoneOs,
): LocationProvider {
  // By default a watch shows the permission prompt, which would interrupt the start of a trip.
  geolocation.setRNConfiguration({ skipPermissionRequests: true, locationProvider: 'android' });

  return {
    watch(onFix) {
      const watchId = geolocation.watchPosition(
        ({ coords: { latitude, longitude, accuracy }, timestamp }) => {
          // An invalid fix has a negative accuracy on iOS, and an unrated one has 0 on Android.
          if (accuracy <= 0) return;
          // iOS starts with a cached fix, timed by the phone's clock. Android delivers only live
          // fixes, timed by the satellites, so a phone whose clock is fast would see them as old.
          const time = os === 'ios' ? timestamp : clock.getTime();
          onFix({ latitude, longitude, accuracyM: accuracy, time });
        },
        // Without a handler the library logs each error with `console.error`.
        () => {},
        // The defaults are the network provider and no update until the phone has moved 100 m.
        { enableHighAccuracy: true, distanceFilter: 0 },
      );
      return () => geolocation.clearWatch(watchId);
    },
  };
}
