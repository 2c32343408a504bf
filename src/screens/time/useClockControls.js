import {useNavigation} from '@react-navigation/native';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {useDispatch} from 'react-redux';
import {getOsloTime} from '@domain/calendar';
import {getDurationMinutes} from '@domain/time/entries';
import {useConfirmation} from '@providers/ConfirmationProvider';
import {useToast} from '@providers/ToastProvider';
import {clockIn, clockOut} from '@redux/time/clock';
import {useRunningEntryQuery} from '@redux/time/queries';
import {formatDuration} from '@translations/formatters';
import {ClockInSheet} from './ClockInSheet';
import {TIME_ROUTES} from './routes';

/** The flows that start and stop the clock. The caller renders `sheet`. */
export function useClockControls() {
  const {t} = useTranslation();
  const dispatch = useDispatch();
  const navigation = useNavigation();
  const requestConfirmation = useConfirmation();
  const showToast = useToast();
  const {data: runningEntry} = useRunningEntryQuery();
  /** @type {['clockIn' | 'switch' | null, Function]} */
  const [sheetMode, setSheetMode] = useState(null);

  /** Resolves to false if the user must enter the end time first. */
  const stopClock = async nextWork => {
    const plan = await dispatch(clockOut(nextWork));
    if (plan?.outcome === 'needsEndTime') {
      navigation.navigate(TIME_ROUTES.entry, {
        entryId: plan.entry.id,
        endTimeReason: plan.reason,
      });
      return false;
    }
    if (nextWork) {
      showToast(t('time.projectSwitched'));
    } else if (plan?.outcome === 'removed') {
      showToast(t('time.removedWithinMinute'), 'info');
    } else if (plan) {
      showToast(
        t('time.clockedOut', {
          duration: formatDuration(getDurationMinutes(plan.entry)),
        }),
      );
    }
    return true;
  };

  const confirmStop = () =>
    requestConfirmation({
      title: t('time.alreadyRunningTitle'),
      message: t('time.alreadyRunningMessage', {
        time: getOsloTime(runningEntry.start),
      }),
      confirmLabel: t('time.stopRunning'),
    });

  const openClockIn = async () => {
    if (!runningEntry || ((await confirmStop()) && (await stopClock()))) {
      setSheetMode('clockIn');
    }
  };

  const startClock = async work => {
    const entry = await dispatch(clockIn(work));
    showToast(t('time.clockStarted', {time: getOsloTime(entry.start)}));
  };

  const sheet = sheetMode && (
    <ClockInSheet
      isSwitch={sheetMode === 'switch'}
      onSubmit={sheetMode === 'switch' ? stopClock : startClock}
      onClosed={() => setSheetMode(null)}
    />
  );
  return {
    runningEntry,
    sheet,
    openClockIn,
    openProjectSwitch: () => setSheetMode('switch'),
    stopClock: () => stopClock(),
  };
}
