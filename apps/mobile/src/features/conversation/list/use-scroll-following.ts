import { useRef, useState } from 'react';
import type { NativeScrollEvent, NativeSyntheticEvent } from 'react-native';

const END_TOLERANCE = 24;

interface ScrollFollowing {
  /** False from when the user scrolls up until they return to the end. */
  isFollowing: boolean;
  handleScroll: (event: NativeSyntheticEvent<NativeScrollEvent>) => void;
  /** For a change in the size of the content or of the list itself. */
  handleResize: () => void;
  resumeFollowing: () => void;
}

/** Keeps a list at its end while content grows, unless the user has scrolled up. */
export function useScrollFollowing(scrollToEnd: () => void): ScrollFollowing {
  const [isFollowing, setIsFollowing] = useState(true);
  const lastScroll = useRef({ offset: 0, maxOffset: 0 });

  return {
    isFollowing,
    handleScroll: ({ nativeEvent: { contentOffset, contentSize, layoutMeasurement } }) => {
      const offset = contentOffset.y;
      const maxOffset = contentSize.height - layoutMeasurement.height;
      // A change of layout can lower the offset too, without any gesture.
      const isSameLayout = maxOffset === lastScroll.current.maxOffset;
      const hasScrolledUp = isSameLayout && offset < lastScroll.current.offset;
      lastScroll.current = { offset, maxOffset };
      if (maxOffset - offset <= END_TOLERANCE) setIsFollowing(true);
      else if (hasScrolledUp) setIsFollowing(false);
    },
    handleResize: () => {
      if (isFollowing) scrollToEnd();
    },
    resumeFollowing: () => {
      setIsFollowing(true);
      scrollToEnd();
    },
  };
}
