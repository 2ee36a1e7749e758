import { type TurboModule, TurboModuleRegistry } from 'react-native';

export interface Spec extends TurboModule {
  /** Whole milliseconds since boot, sleep included. */
  getElapsedMs(): number;
  /** Changes on a reboot, and not when the wall clock is set. */
  getBootId(): string;
}

export default TurboModuleRegistry.getEnforcing<Spec>('MonotonicClock');
