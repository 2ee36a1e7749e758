import type { Clock } from '../services/services';
import NativeMonotonicClock from './specs/NativeMonotonicClock';

export const clock: Clock = {
  getWallTimeMs: () => Date.now(),
  getMonotonicTime: () => ({
    monotonicMs: NativeMonotonicClock.getElapsedMs(),
    bootId: NativeMonotonicClock.getBootId(),
  }),
};
