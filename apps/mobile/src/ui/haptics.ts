import * as Haptics from 'expo-haptics';

export const haptics = {
  select: (): void => void Haptics.selectionAsync(),
  tap: (): void => void Haptics.impactAsync(Haptics.ImpactFeedbackStyle.Light),
  success: (): void => void Haptics.notificationAsync(Haptics.NotificationFeedbackType.Success),
  warning: (): void => void Haptics.notificationAsync(Haptics.NotificationFeedbackType.Warning),
};
