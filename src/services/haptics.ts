import { notificationAsync, NotificationFeedbackType } from "expo-haptics";

const FEEDBACK_TYPES = {
  success: NotificationFeedbackType.Success,
  warning: NotificationFeedbackType.Warning,
  error: NotificationFeedbackType.Error,
};

export function playHaptic(outcome: keyof typeof FEEDBACK_TYPES): void {
  void notificationAsync(FEEDBACK_TYPES[outcome]);
}
