import { useEffect, useState } from 'react';
import { StyleSheet, type ViewStyle } from 'react-native';

const LOCK_DURATION_MS = 400;

/**
 * A finished action puts another button under the finger, where the second tap of a double tap
 * would change a status irreversibly. After `lockTaps`, `lockStyle` briefly disables a view.
 */
export function useTapLock(): { lockStyle: ViewStyle; lockTaps: () => void } {
  const [isLocked, setIsLocked] = useState(false);
  useEffect(() => {
    if (!isLocked) return undefined;
    const timer = setTimeout(() => setIsLocked(false), LOCK_DURATION_MS);
    return () => clearTimeout(timer);
  }, [isLocked]);
  return { lockStyle: isLocked ? styles.locked : {}, lockTaps: () => setIsLocked(true) };
}

const styles = StyleSheet.create({
  locked: { pointerEvents: 'none' },
});
