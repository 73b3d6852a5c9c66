import { ImpactFeedbackStyle, impactAsync } from 'expo-haptics';

export const createHaptics = () => ({
  // A phone without a vibration motor rejects, which must not fail the save being confirmed.
  confirm: () => impactAsync(ImpactFeedbackStyle.Light).catch(() => {}),
});
