import {useEffect, useState} from 'react';
import {useServices} from '@providers/ServicesProvider';

/**
 * Requests a permission, and checks it again when the user returns from the phone's settings.
 *
 * @param {'camera' | 'location'} name
 * @returns {boolean | undefined} Undefined until the user has decided.
 */
export function usePermission(name) {
  const {permissions, appState} = useServices();
  const [isGranted, setIsGranted] = useState();
  useEffect(() => {
    const storeResult = result =>
      result.then(setIsGranted, () => setIsGranted(false));
    storeResult(permissions.requestPermission(name));
    return appState.subscribe(
      isActive => isActive && storeResult(permissions.isGranted(name)),
    );
  }, [appState, name, permissions]);
  return isGranted;
}
