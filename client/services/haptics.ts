import { NotificationFeedbackType, notificationAsync, selectionAsync } from "expo-haptics";

export function playSelectionHaptic(): void {
  void selectionAsync();
}

export function playSuccessHaptic(): void {
  void notificationAsync(NotificationFeedbackType.Success);
}

export function playWarningHaptic(): void {
  void notificationAsync(NotificationFeedbackType.Warning);
}
