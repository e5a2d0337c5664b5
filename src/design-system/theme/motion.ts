import { useEffect, useState } from 'react';
import { AccessibilityInfo, Animated, Easing, Platform } from 'react-native';

export async function animateTo(
  value: Animated.Value,
  toValue: number,
  durationMs: number,
): Promise<void> {
  const isMotionReduced = await AccessibilityInfo.isReduceMotionEnabled();
  Animated.timing(value, {
    toValue,
    duration: isMotionReduced ? 0 : durationMs,
    easing: Easing.out(Easing.cubic),
    useNativeDriver: Platform.OS !== 'web',
  }).start();
}

/** Returns an offset that animates from initialOffset to 0 after mount. */
export function useEntranceOffset(initialOffset: number, durationMs: number): Animated.Value {
  const [offset] = useState(() => new Animated.Value(initialOffset));
  useEffect(() => void animateTo(offset, 0, durationMs), [offset, durationMs]);
  return offset;
}
