import { useEffect, useState } from 'react';
import { useReducedMotion } from 'react-native-reanimated';

const STEP_INTERVAL_MS = 32;
// Each step shows a share of the rest, so a long chunk ends about as the next one arrives.
const STEP_RATIO = 0.15;

/** Ends at a word boundary, so it never splits an emoji or a joined script. */
function getNextLength(text: string, revealedLength: number): number {
  const minLength = revealedLength + Math.ceil((text.length - revealedLength) * STEP_RATIO);
  const spaceIndex = text.indexOf(' ', minLength);
  return spaceIndex === -1 ? text.length : spaceIndex;
}

/** How much of a growing `text` to show. The text of the first render is shown at once. */
export function useRevealedLength(text: string): number {
  const isMotionReduced = useReducedMotion();
  const [revealedLength, setRevealedLength] = useState(text.length);
  const isRevealing = !isMotionReduced && revealedLength < text.length;

  useEffect(() => {
    if (!isRevealing) return;
    const timer = setTimeout(() => {
      setRevealedLength(getNextLength(text, revealedLength));
    }, STEP_INTERVAL_MS);
    return () => {
      clearTimeout(timer);
    };
  }, [isRevealing, text, revealedLength]);

  return isRevealing ? revealedLength : text.length;
}
