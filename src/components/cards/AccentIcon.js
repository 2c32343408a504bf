import {StyleSheet, View} from 'react-native';
import {ACCENTS} from '@constants/theme';
import {useStyles} from '@providers/ThemeProvider';
import {AppText} from '../text/AppText';
import {Icon} from '../text/Icon';

/** @param {{icon: string, accent: keyof typeof ACCENTS}} props */
export function AccentIcon({icon, accent}) {
  const styles = useStyles(createStyles);
  return (
    <View style={[styles.circle, {backgroundColor: ACCENTS[accent]}]}>
      <Icon name={icon} color="onAccent" />
    </View>
  );
}

/** A person's initials in the same circle. */
export function Avatar({name = ''}) {
  const styles = useStyles(createStyles);
  const [first, ...others] = name.split(/\s+/).map(word => [...word][0]);
  return (
    <View aria-hidden style={styles.circle}>
      <AppText variant="label" color="info" allowFontScaling={false}>
        {[first, others.at(-1)].join('').toUpperCase()}
      </AppText>
    </View>
  );
}

const createStyles = ({colors, radii, sizes}) =>
  StyleSheet.create({
    circle: {
      alignItems: 'center',
      backgroundColor: colors.infoTint,
      borderRadius: radii.round,
      height: sizes.accent,
      justifyContent: 'center',
      width: sizes.accent,
    },
  });
