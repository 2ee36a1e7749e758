import { selectIsForeground } from '@data/store/connectionSlice';
import { useIsFocused } from '@react-navigation/native';

import { useAppSelector } from './useRuntime';

/** Reports whether the screen has focus while the app is in the foreground. */
export function useIsVisible(): boolean {
  const isFocused = useIsFocused();
  return useAppSelector(selectIsForeground) && isFocused;
}
