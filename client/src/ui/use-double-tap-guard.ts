import { useEffect, useState } from 'react';

const DOUBLE_TAP_INTERVAL_MS = 500;

interface DoubleTapGuard {
  /** True for 0.5 s after the component mounts, and after `restartGuard`. */
  isGuarded: boolean;
  restartGuard: () => void;
}

/** For a button that appears where another was pressed, and must ignore the second tap of a double tap. */
export function useDoubleTapGuard(): DoubleTapGuard {
  const [isGuarded, setIsGuarded] = useState(true);
  useEffect(() => {
    if (!isGuarded) return;
    const timer = setTimeout(() => setIsGuarded(false), DOUBLE_TAP_INTERVAL_MS);
    return () => clearTimeout(timer);
  }, [isGuarded]);
  return { isGuarded, restartGuard: () => setIsGuarded(true) };
}
