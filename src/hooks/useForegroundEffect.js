import {useEffect} from 'react';
import {useServices} from '@providers/ServicesProvider';

/** Runs `effect`, which must be memoized, when it changes and each time the app returns to the foreground. */
export function useForegroundEffect(effect) {
  const {appState} = useServices();
  useEffect(() => {
    effect();
    return appState.subscribe(isActive => isActive && effect());
  }, [appState, effect]);
}
