import {createContext, useCallback, useRef} from 'react';
import {useReducedMotion} from 'react-native-reanimated';

const DEFAULT_MARGIN = 16;

/** Provides the `revealView` of the nearest scrolling screen or sheet. */
export const RevealContext = createContext(() => {});

/**
 * Returns refs for a scroll view and its content, and `revealView`, which scrolls to `margin` above
 * a view. Of the views passed in one frame, the topmost wins.
 */
export function useReveal() {
  const isMotionReduced = useReducedMotion();
  const scrollRef = useRef(null);
  const contentRef = useRef(null);
  const pendingOffsetsRef = useRef([]);

  const revealView = useCallback(
    (view, margin = DEFAULT_MARGIN) => {
      const scrollToTopmost = async () => {
        const offsets = await Promise.all(pendingOffsetsRef.current.splice(0));
        const y = Math.max(Math.min(...offsets), 0);
        scrollRef.current?.scrollTo({y, animated: !isMotionReduced});
      };
      // Measurements that start in one frame can finish in different ones.
      const pendingOffset = new Promise(resolve =>
        view.measureLayout(contentRef.current, (_x, y) => resolve(y - margin)),
      );
      if (pendingOffsetsRef.current.push(pendingOffset) === 1) {
        requestAnimationFrame(scrollToTopmost);
      }
    },
    [isMotionReduced],
  );
  return {scrollRef, contentRef, revealView};
}
