import { runInBackground } from '@data/backgroundTask';
import { useEffect, useState } from 'react';

import { useIsVisible } from './useIsVisible';

/** Reads a system setting, and reads it again whenever the user returns to the app or the screen. */
export function useDeviceSetting<Value>(
  readValue: () => Promise<Value>,
): [Value | undefined, (value: Value) => void] {
  const [value, setValue] = useState<Value>();
  const isVisible = useIsVisible();
  useEffect(() => {
    if (isVisible) {
      runInBackground('read device setting', readValue().then(setValue));
    }
  }, [isVisible, readValue]);
  return [value, setValue];
}
