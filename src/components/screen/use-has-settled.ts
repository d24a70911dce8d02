import { useFocusEffect } from 'expo-router';
import { useCallback, useState } from 'react';

const DOUBLE_TAP_MS = 300;

/** False just after a screen comes to the front, when a tap may be the second half of a double tap. */
export function useHasSettled(): boolean {
  const [hasSettled, setHasSettled] = useState(false);
  useFocusEffect(
    useCallback(() => {
      const timer = setTimeout(() => setHasSettled(true), DOUBLE_TAP_MS);
      return () => {
        clearTimeout(timer);
        setHasSettled(false);
      };
    }, [])
  );
  return hasSettled;
}
