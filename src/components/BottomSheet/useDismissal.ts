import { createContext, useEffect, useEffectEvent, useState } from 'react';
import { useMotion } from '../../context/MotionContext';

/** The enclosing sheet's `dismissSheet`. */
export const DismissalContext = createContext<(() => void) | null>(null);

/** Delays `onClose` until the exit animation ends. A sheet that stays mounted afterwards slides back in. */
export function useDismissal(onClose: () => void): {
  isClosing: boolean;
  dismissSheet(): void;
} {
  const { isReduced, durationMs } = useMotion();
  const [isClosing, setIsClosing] = useState(false);
  const handleAnimationEnd = useEffectEvent(() => {
    setIsClosing(false);
    onClose();
  });

  useEffect(() => {
    if (isClosing) {
      const timer = setTimeout(() => handleAnimationEnd(), durationMs);
      return () => clearTimeout(timer);
    }
  }, [durationMs, isClosing]);

  return {
    isClosing,
    dismissSheet: () => (isReduced ? onClose() : setIsClosing(true)),
  };
}
