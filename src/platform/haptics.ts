// `Haptics` over react-native-haptic-feedback.

import type { trigger } from 'react-native-haptic-feedback';
import type { Haptics } from '../services/device/ports';

const FEEDBACK_TYPES = {
  selection: 'selection',
  success: 'notificationSuccess',
  error: 'notificationError',
} as const;

export function createHaptics(triggerFeedback: typeof trigger): Haptics {
  return { play: effect => triggerFeedback(FEEDBACK_TYPES[effect]) };
}
