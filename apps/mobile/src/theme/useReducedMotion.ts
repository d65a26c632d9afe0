import { AccessibilityInfo } from 'react-native';
import { create } from 'zustand';

export const useReducedMotion = create<boolean>((setState) => {
  void AccessibilityInfo.isReduceMotionEnabled().then((isEnabled) => setState(isEnabled));
  AccessibilityInfo.addEventListener('reduceMotionChanged', (isEnabled) => setState(isEnabled));
  return false;
});
