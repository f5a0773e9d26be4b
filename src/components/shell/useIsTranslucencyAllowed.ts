import { useEffect, useState } from 'react';
import { AccessibilityInfo, Platform } from 'react-native';

/** True on iOS unless Reduce Transparency is on. Android has no inexpensive backdrop blur. */
export function useIsTranslucencyAllowed(): boolean {
  const [isReduced, setIsReduced] = useState(false);
  useEffect(() => {
    void AccessibilityInfo.isReduceTransparencyEnabled().then(setIsReduced);
    const subscription = AccessibilityInfo.addEventListener(
      'reduceTransparencyChanged',
      setIsReduced,
    );
    return () => subscription.remove();
  }, []);
  return Platform.OS === 'ios' && !isReduced;
}
