import { notificationAsync, NotificationFeedbackType } from 'expo-haptics';

export function signalVerdict(isCorrect: boolean): void {
  void notificationAsync(
    isCorrect ? NotificationFeedbackType.Success : NotificationFeedbackType.Error,
  );
}
