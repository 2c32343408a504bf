import {StyleSheet} from 'react-native';
import {Button} from '../buttons/Button';
import {AppText} from '../text/AppText';
import {SplitRow} from './Stack';

/** A heading with an optional link at its end. */
export function SectionHeader({title, actionLabel, onAction}) {
  return (
    <SplitRow>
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

// The link's touch target extends into the gaps around the heading.
const styles = StyleSheet.create({
  action: {marginHorizontal: -12, marginVertical: -10},
});
