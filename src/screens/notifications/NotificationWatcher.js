import {useEffect} from 'react';
import {useTranslation} from 'react-i18next';
import {useDispatch} from 'react-redux';
import {watchNotifications} from '@redux/notifications/notifications';

/** Raises a notification when something for the user arrives by sync. */
export function NotificationWatcher() {
  const {t} = useTranslation();
  const dispatch = useDispatch();
  useEffect(() => dispatch(watchNotifications(t)), [dispatch, t]);
  return null;
}
