import {StyleSheet, useWindowDimensions, View} from 'react-native';
import QRCode from 'react-native-qrcode-svg';
import {useStyles, useTheme} from '@providers/ThemeProvider';
import {AppText} from '../text/AppText';

const MAX_SIZE = 260;
const HORIZONTAL_CLEARANCE = 110;

/**
 * A QR code under its title. It is dark on white in both themes, so that another phone can scan it.
 *
 * @param {{value: string, title: string, caption?: string}} props
 */
export function QrCode({value, title, caption}) {
  const {colors} = useTheme();
  const styles = useStyles(createStyles);
  const {width} = useWindowDimensions();
  return (
    <View style={styles.paper}>
      <AppText variant="title" color="ink" align="center">
        {title}
      </AppText>
      <View aria-hidden>
        <QRCode
          value={value}
          ecl="Q"
          size={Math.min(width - HORIZONTAL_CLEARANCE, MAX_SIZE)}
          color={colors.ink}
          backgroundColor={colors.paper}
        />
      </View>
      {caption ? (
        <AppText color="ink" align="center">
          {caption}
        </AppText>
      ) : null}
    </View>
  );
}

const createStyles = ({colors, radii, spacing}) =>
  StyleSheet.create({
    paper: {
      alignItems: 'center',
      backgroundColor: colors.paper,
      borderColor: colors.border,
      borderRadius: radii.card,
      borderWidth: 1,
      gap: spacing.xl,
      padding: spacing.xl,
    },
  });
