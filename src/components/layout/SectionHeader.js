import {StyleSheet} from 'react-native';
import {Button} from '../buttons/Button';
import {AppText} from '../text/AppText';
import {Row} from './Stack';

/** A heading with an optional link at its end. */
export function SectionHeader({title, actionLabel, onAction}) {
  return (
    <Row>
      <AppText role="heading" variant="heading" isFlexible>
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
    </Row>
  );
}

// The link's touch target extends into the gaps around the heading.
const styles = StyleSheet.create({
  action: {marginRight: -12, marginVertical: -10, maxWidth: '60%'},
});
