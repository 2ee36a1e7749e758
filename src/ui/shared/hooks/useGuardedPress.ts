import { useId } from 'react';
import type { GestureResponderEvent } from 'react-native';

const DOUBLE_TAP_INTERVAL_MS = 500;
const DOUBLE_TAP_RADIUS = 24;

interface Press {
  controlId: string;
  timeMs: number;
  x: number;
  y: number;
}

type PressHandler = (event: GestureResponderEvent) => void;

let lastPress: Press | undefined;

function isSecondTapOnAnotherControl(press: Press): boolean {
  return (
    lastPress !== undefined &&
    lastPress.controlId !== press.controlId &&
    Math.abs(press.timeMs - lastPress.timeMs) < DOUBLE_TAP_INTERVAL_MS &&
    Math.hypot(press.x - lastPress.x, press.y - lastPress.y) < DOUBLE_TAP_RADIUS
  );
}

function acceptPress(
  controlId: string,
  { nativeEvent: { pageX, pageY } }: GestureResponderEvent,
): boolean {
  const press = { controlId, timeMs: Date.now(), x: pageX, y: pageY };
  // A press from a keyboard or screen reader has no position.
  if (pageX > 0 && isSecondTapOnAnotherControl(press)) {
    return false;
  }
  lastPress = press;
  return true;
}

/** Drops the second tap of a double tap when the first has put a different control under the finger. */
export function useGuardedPress(onPress: PressHandler | null | undefined): PressHandler {
  const controlId = useId();
  return event => {
    if (acceptPress(controlId, event)) {
      onPress?.(event);
    }
  };
}
