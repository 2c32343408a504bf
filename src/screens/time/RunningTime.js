import {StyleSheet} from 'react-native';
import {AppText} from '@components/text/AppText';
import {getRunningMs} from '@domain/time/clock';
import {useNow} from '@hooks/useNow';
import {formatDuration} from '@translations/formatters';

const SECOND_MS = 1000;

/** The time worked on a running entry. It is the only component that renders every second. */
export function RunningTime({entry}) {
  const secondCount = Math.floor(
    getRunningMs(entry, useNow(SECOND_MS)) / SECOND_MS,
  );
  const seconds = String(secondCount % 60).padStart(2, '0');
  return (
    <AppText
      role="timer"
      variant="display"
      color="onPrimary"
      style={styles.time}>
      {`${formatDuration(Math.floor(secondCount / 60))}:${seconds}`}
    </AppText>
  );
}

// Poppins has no tabular figures, so a minimum width prevents a layout shift.
const styles = StyleSheet.create({time: {minWidth: 156}});
