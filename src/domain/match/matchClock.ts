import { MINUTE_MS, SECOND_MS } from '../time';
import type { MatchState } from './matchState';

const SECONDS_PER_MINUTE = 60;

/** One reading of the device's two clocks. */
export interface DeviceTime {
  wallTimeMs: number;
  monotonicMs: number;
  bootId: string;
}

export interface ClockReading {
  clockMs: number;
  /** True when the clock runs from wall time, after a reboot or on a second device. */
  usesWallTime: boolean;
}

export function readMatchClock(
  { phase, lastClockEvent }: MatchState,
  now: DeviceTime,
): ClockReading {
  const baseMs = (lastClockEvent?.clockSeconds ?? 0) * SECOND_MS;
  if (phase !== 'running' || !lastClockEvent) {
    return { clockMs: baseMs, usesWallTime: false };
  }
  const { bootId, monotonicMs, deviceTime } = lastClockEvent;
  // bootId differs after a reboot, so monotonicMs values are not comparable.
  const usesWallTime =
    bootId !== now.bootId || monotonicMs === null || monotonicMs > now.monotonicMs;
  const elapsedMs = usesWallTime
    ? now.wallTimeMs - Date.parse(deviceTime)
    : now.monotonicMs - monotonicMs;
  return { clockMs: baseMs + Math.max(0, elapsedMs), usesWallTime };
}

/** Returns the clock value at which the current half reaches its length. */
export function getHalfEndMs(state: MatchState, halfLengthMinutes: number): number {
  return halfLengthMinutes * MINUTE_MS * (state.secondHalf ? 2 : 1);
}

export function formatClock(clockMs: number): string {
  const seconds = Math.floor(clockMs / SECOND_MS);
  return [Math.floor(seconds / SECONDS_PER_MINUTE), seconds % SECONDS_PER_MINUTE]
    .map(part => String(part).padStart(2, '0'))
    .join(':');
}

/** Formats the minute of play as football does: 0:30 is 1′. */
export function formatMinute(clockSeconds: number): string {
  return `${Math.max(1, Math.ceil(clockSeconds / SECONDS_PER_MINUTE))}′`;
}
