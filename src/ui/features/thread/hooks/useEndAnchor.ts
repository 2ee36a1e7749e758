import { useRef, useState } from 'react';
import type { NativeScrollEvent, NativeSyntheticEvent } from 'react-native';

/** Within this distance of the end, the reader counts as being at the newest message. */
const END_TOLERANCE = 60;

interface EndAnchor {
  isAtEnd: boolean;
  handleScroll: (event: NativeSyntheticEvent<NativeScrollEvent>) => void;
  /** Call when the list or its content changes size, as it does for the keyboard or a banner. */
  handleResize: () => void;
}

/** Keeps a list at its end until the reader scrolls up. */
export function useEndAnchor(scrollToEnd: () => void): EndAnchor {
  const [isAtEnd, setIsAtEnd] = useState(true);
  const lastOffset = useRef(0);
  return {
    isAtEnd,
    handleScroll: ({ nativeEvent: { contentOffset, contentSize, layoutMeasurement } }) => {
      if (contentSize.height - layoutMeasurement.height - contentOffset.y < END_TOLERANCE) {
        setIsAtEnd(true);
      } else if (contentOffset.y < lastOffset.current) {
        setIsAtEnd(false);
      }
      lastOffset.current = contentOffset.y;
    },
    handleResize: () => {
      if (isAtEnd) {
        scrollToEnd();
      }
    },
  };
}
