import * as Haptics from 'expo-haptics';

const HAPTIC_PLAYERS = {
  selection: () => Haptics.selectionAsync(),
  soft: () => Haptics.impactAsync(Haptics.ImpactFeedbackStyle.Soft),
  medium: () => Haptics.impactAsync(Haptics.ImpactFeedbackStyle.Medium),
  success: () => Haptics.notificationAsync(Haptics.NotificationFeedbackType.Success),
  error: () => Haptics.notificationAsync(Haptics.NotificationFeedbackType.Error),
} satisfies Record<string, () => Promise<void>>;

/** Never rejects: a device without a vibrator plays nothing. */
export function playHaptic(kind: keyof typeof HAPTIC_PLAYERS): void {
  void Promise.allSettled([HAPTIC_PLAYERS[kind]()]);
}
