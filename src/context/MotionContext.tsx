import {
  createContext,
  type ReactNode,
  useContext,
  useEffect,
  useState,
} from 'react';
import { AccessibilityInfo } from 'react-native';
import {
  type BaseAnimationBuilder,
  type CSSTransitionProperties,
  FadeIn,
  FadeInDown,
  FadeOut,
  LinearTransition,
  SlideInDown,
  useReducedMotion,
  ZoomIn,
} from 'react-native-reanimated';

export const MOTION_DURATION_MS = 220;

interface Motion {
  isReduced: boolean;
  durationMs: number;
  /** Layout animations. Each is undefined under reduced motion. */
  fadeIn?: BaseAnimationBuilder;
  fadeInDown?: BaseAnimationBuilder;
  fadeOut?: BaseAnimationBuilder;
  slideIn?: BaseAnimationBuilder;
  zoomIn?: BaseAnimationBuilder;
  layout?: BaseAnimationBuilder;
}

const REDUCED_MOTION: Motion = { isReduced: true, durationMs: 0 };
const FULL_MOTION: Motion = {
  isReduced: false,
  durationMs: MOTION_DURATION_MS,
  fadeIn: FadeIn.duration(MOTION_DURATION_MS),
  fadeInDown: FadeInDown.duration(MOTION_DURATION_MS),
  fadeOut: FadeOut.duration(MOTION_DURATION_MS),
  slideIn: SlideInDown.duration(MOTION_DURATION_MS),
  zoomIn: ZoomIn.duration(2 * MOTION_DURATION_MS),
  layout: LinearTransition.duration(MOTION_DURATION_MS),
};

const MotionContext = createContext(REDUCED_MOTION);

/** Follows the system's reduced-motion setting while the app runs. Reanimated reads it only at launch. */
export function MotionProvider({
  children,
}: {
  children: ReactNode;
}): ReactNode {
  const [isReduced, setIsReduced] = useState(useReducedMotion());

  useEffect(() => {
    void AccessibilityInfo.isReduceMotionEnabled().then(setIsReduced);
    const subscription = AccessibilityInfo.addEventListener(
      'reduceMotionChanged',
      setIsReduced,
    );
    return () => subscription.remove();
  }, []);

  return (
    <MotionContext value={isReduced ? REDUCED_MOTION : FULL_MOTION}>
      {children}
    </MotionContext>
  );
}

export function useMotion(): Motion {
  return useContext(MotionContext);
}

/** Returns a style for Animated.View that animates changes of its transform and background color. */
export function useTransitionStyle(): CSSTransitionProperties {
  return {
    transitionProperty: ['transform', 'backgroundColor'],
    transitionDuration: useMotion().durationMs,
  };
}
