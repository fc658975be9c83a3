import * as Haptics from "expo-haptics"

export function playPressHaptic(): void {
  void Haptics.selectionAsync()
}

export function playSuccessHaptic(): void {
  void Haptics.notificationAsync(Haptics.NotificationFeedbackType.Success)
}

export function playWarningHaptic(): void {
  void Haptics.notificationAsync(Haptics.NotificationFeedbackType.Warning)
}
