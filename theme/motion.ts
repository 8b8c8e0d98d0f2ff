import { Easing, ReduceMotion, type WithTimingConfig } from 'react-native-reanimated';

/** Rings and bars moving to a new value. */
export const PROGRESS_TIMING: WithTimingConfig = {
  duration: 350,
  easing: Easing.out(Easing.cubic),
  reduceMotion: ReduceMotion.System,
};

/** Sheets and switches responding to a press. */
export const TRANSITION_TIMING: WithTimingConfig = { ...PROGRESS_TIMING, duration: 220 };
