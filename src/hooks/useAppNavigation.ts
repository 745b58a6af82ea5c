// The navigation object, typed with the root stack's routes.

import { useNavigation, type NavigationProp } from '@react-navigation/native';
import type { StackParams } from '../navigation/routes';

export function useAppNavigation() {
  return useNavigation<NavigationProp<StackParams>>();
}
