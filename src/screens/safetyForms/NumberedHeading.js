import {StyleSheet, View} from 'react-native';
import {Row} from '@components/layout/Stack';
import {AppText} from '@components/text/AppText';
import {useStyles} from '@providers/ThemeProvider';

export function NumberCircle({number}) {
  const styles = useStyles(createStyles);
  return (
    <View style={styles.circle}>
      <AppText variant="label" color="neutral" allowFontScaling={false}>
        {number}
      </AppText>
    </View>
  );
}

/** The heading of a step, finding or agenda item. Unlike a `ListRow` it never truncates `title`. */
export function NumberedHeading({number, title, children}) {
  return (
    <Row gap="md">
      <NumberCircle number={number} />
      <AppText role="heading" variant="rowTitle" isFlexible>
        {title}
      </AppText>
      {children}
    </Row>
  );
}

const createStyles = ({colors, radii}) =>
  StyleSheet.create({
    circle: {
      alignItems: 'center',
      backgroundColor: colors.neutralTint,
      borderRadius: radii.round,
      height: 30,
      justifyContent: 'center',
      minWidth: 30,
    },
  });
