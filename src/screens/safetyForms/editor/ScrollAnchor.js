import {useContext, useEffect, useRef} from 'react';
import {Stack} from '@components/layout/Stack';
import {RevealContext} from '@components/layout/useReveal';

/** A `Stack` to which the screen scrolls when `isActive` becomes true. */
export function ScrollAnchor({isActive, children}) {
  const revealView = useContext(RevealContext);
  const ref = useRef(null);
  useEffect(() => {
    if (isActive) {
      revealView(ref.current);
    }
  }, [isActive, revealView]);
  return (
    <Stack ref={ref} collapsable={false}>
      {children}
    </Stack>
  );
}
