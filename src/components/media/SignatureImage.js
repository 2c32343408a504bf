import {StyleSheet, View} from 'react-native';
import {useStyles} from '@providers/ThemeProvider';
import {MediaImage} from './MediaImage';

/** A stored signature, dark on white in both themes. `label` is what a screen reader says. */
export function SignatureImage({mediaKey, label}) {
  const styles = useStyles(createStyles);
  return (
    <View accessible role="img" aria-label={label}>
      <MediaImage
        mediaKey={mediaKey}
        resizeMode="contain"
        style={styles.signature}
      />
    </View>
  );
}

const createStyles = ({colors, radii, sizes}) =>
  StyleSheet.create({
    signature: {
      backgroundColor: colors.paper,
      borderColor: colors.border,
      borderRadius: radii.input,
      borderWidth: 1,
      height: sizes.thumbnail,
      minWidth: 120,
    },
  });
