import { impactAsync, ImpactFeedbackStyle, notificationAsync, NotificationFeedbackType } from 'expo-haptics';
import type { Haptics } from './haptics.types';

export const haptics: Haptics = {
  light: () => void impactAsync(ImpactFeedbackStyle.Light),
  medium: () => void impactAsync(ImpactFeedbackStyle.Medium),
  success: () => void notificationAsync(NotificationFeedbackType.Success),
  error: () => void notificationAsync(NotificationFeedbackType.Error),
};
