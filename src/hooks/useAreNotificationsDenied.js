import {useCallback, useState} from 'react';
import {useServices} from '@providers/ServicesProvider';
import {useForegroundEffect} from './useForegroundEffect';

/** Requests the notification permission, and reads it again each time the app returns to the foreground. */
export function useAreNotificationsDenied() {
  const {push} = useServices();
  const [isGranted, setIsGranted] = useState(true);
  useForegroundEffect(
    useCallback(() => push.requestPermission().then(setIsGranted), [push]),
  );
  return !isGranted;
}
