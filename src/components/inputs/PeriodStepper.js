import {StyleSheet} from 'react-native';
import {IconButton} from '../buttons/IconButton';
import {Row} from '../layout/Stack';
import {AppText} from '../text/AppText';

/** The name of a period between buttons that call `onMove` with -1 or 1. `isLast` disables the second. */
export function PeriodStepper({
  label,
  previousLabel,
  nextLabel,
  isLast,
  onMove,
}) {
  return (
    <Row gap="none" style={styles.stepper}>
      <IconButton
        icon="chevron-left"
        label={previousLabel}
        onPress={() => onMove(-1)}
      />
      <AppText role="heading" variant="label" align="center" isFlexible>
        {label}
      </AppText>
      <IconButton
        icon="chevron-right"
        label={nextLabel}
        color={isLast ? 'outline' : 'text'}
        disabled={isLast}
        onPress={() => onMove(1)}
      />
    </Row>
  );
}

// The buttons' touch targets extend into the padding of the card around them.
const styles = StyleSheet.create({stepper: {margin: -10}});
