import {useEffect} from 'react';
import {useTranslation} from 'react-i18next';
import {useDispatch} from 'react-redux';
import {addMinutes} from '@domain/calendar';
import {LONG_SHIFT_MINUTES} from '@domain/time/clock';
import {replaceReminders} from '@redux/reminders';
import {useRunningEntryQuery} from '@redux/time/queries';

export const LONG_SHIFT_NOTIFICATION_ID = 'longShift';

/** Keeps a notification scheduled for 16 hours after the start of the running entry. */
export function LongShiftReminder() {
  const {t} = useTranslation();
  const dispatch = useDispatch();
  const {data: entry, isSuccess} = useRunningEntryQuery();
  const start = entry?.start;

  useEffect(() => {
    if (isSuccess) {
      const reminder = start && {
        id: LONG_SHIFT_NOTIFICATION_ID,
        instant: addMinutes(start, LONG_SHIFT_MINUTES),
        text: t('time.longShift'),
      };
      dispatch(
        replaceReminders(
          LONG_SHIFT_NOTIFICATION_ID,
          reminder ? [reminder] : [],
        ),
      );
    }
  }, [dispatch, isSuccess, start, t]);
  return null;
}
