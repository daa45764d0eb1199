import { useEffect, useState } from 'react';
import { Animated, Easing } from 'react-native';
import { useReduceMotion } from './useReduceMotion';

const TRANSITION_DURATION_MS = 200;

/** Moves to 1 when `isActive` is true, and to 0 otherwise. */
export function useTransitionProgress(isActive: boolean): Animated.Value {
  const isMotionReduced = useReduceMotion();
  const [progress] = useState(() => new Animated.Value(Number(isActive)));
  useEffect(() => {
    const animation = Animated.timing(progress, {
      toValue: Number(isActive),
      duration: isMotionReduced ? 0 : TRANSITION_DURATION_MS,
      easing: Easing.out(Easing.cubic),
      useNativeDriver: true,
    });
    animation.start();
    return animation.stop;
  }, [isActive, isMotionReduced, progress]);
  return progress;
}

/** Runs from 0 to 1 repeatedly while `isActive` is true. With Reduce Motion it stays at 0. */
export function useLoopProgress(
  isActive: boolean,
  periodMs: number,
): Animated.Value {
  const isMotionReduced = useReduceMotion();
  const [progress] = useState(() => new Animated.Value(0));
  useEffect(() => {
    if (!isActive || isMotionReduced) {
      return undefined;
    }
    const animation = Animated.loop(
      Animated.timing(progress, {
        toValue: 1,
        duration: periodMs,
        easing: Easing.linear,
        useNativeDriver: true,
      }),
    );
    progress.setValue(0);
    animation.start();
    return animation.stop;
  }, [isActive, isMotionReduced, periodMs, progress]);
  return progress;
}
