import * as Haptics from 'expo-haptics';

// Feedback is optional: allSettled keeps a phone without a vibrator from failing the action.
const playFeedback = (feedback) => Promise.allSettled([feedback]);

export const haptics = {
  playSuccess: () =>
    playFeedback(Haptics.notificationAsync(Haptics.NotificationFeedbackType.Success)),
  playError: () => playFeedback(Haptics.notificationAsync(Haptics.NotificationFeedbackType.Error)),
  playSelection: () => playFeedback(Haptics.selectionAsync()),
};
