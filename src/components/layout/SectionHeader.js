import {StyleSheet} from 'react-native';
import {Button} from '../buttons/Button';
import {AppText} from '../text/AppText';
import {SplitRow} from './Stack';

/** A heading with an optional link at its end. */
export function SectionHeader({title, actionLabel, onAction}) {
  return (
    <SplitRow style={styles.header}>
      <AppText role="heading" variant="heading">
        {title}
      </AppText>
      {actionLabel ? (
        <Button
          variant="text"
          label={actionLabel}
          onPress={onAction}
          style={styles.action}
        />
      ) : null}
    </SplitRow>
  );
}

const styles = StyleSheet.create({
  // A heading is nearer to its section than to the one before.
  header: {marginBottom: -2, marginTop: 6},
  // The link's touch target extends into the gaps around the heading.
  action: {marginHorizontal: -12, marginVertical: -10},
});
