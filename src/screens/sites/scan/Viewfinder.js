import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import Svg, {Path} from 'react-native-svg';
import {Banner} from '@components/feedback/Banner';
import {AppText} from '@components/text/AppText';
import {useStyles, useTheme} from '@providers/ThemeProvider';

const FRAME_SIZE = 240;
const CORNERS_PATH =
  'M2 24V12A10 10 0 0 1 12 2H24 M76 2H88A10 10 0 0 1 98 12V24 M98 76V88A10 10 0 0 1 88 98H76 M24 98H12A10 10 0 0 1 2 88V76';

/** Draws an aiming frame and an instruction, or `warning`, over the camera in `children`. */
export function Viewfinder({warning, children}) {
  const {t} = useTranslation();
  const {colors} = useTheme();
  const styles = useStyles(createStyles);
  return (
    <View style={styles.viewfinder}>
      {children}
      <View aria-hidden style={styles.frame}>
        <Svg width={FRAME_SIZE} height={FRAME_SIZE} viewBox="0 0 100 100">
          <Path
            d={CORNERS_PATH}
            fill="none"
            stroke={warning ? colors.brand : colors.onPrimary}
            strokeLinecap="round"
            strokeWidth={2.2}
          />
        </Svg>
      </View>
      <View style={styles.message}>
        {warning ? (
          <Banner role="alert" tone="warning" message={warning} />
        ) : (
          <View style={styles.instruction}>
            <AppText variant="strong" color="onPrimary" align="center">
              {t('sites.scan.hint')}
            </AppText>
          </View>
        )}
      </View>
    </View>
  );
}

const createStyles = ({colors, radii, spacing}) =>
  StyleSheet.create({
    viewfinder: {backgroundColor: colors.ink, flex: 1},
    frame: {
      alignItems: 'center',
      flex: 1,
      justifyContent: 'center',
      paddingBottom: 72,
    },
    message: {
      bottom: spacing.xl,
      left: spacing.lg,
      position: 'absolute',
      right: spacing.lg,
    },
    instruction: {
      backgroundColor: colors.backdrop,
      borderRadius: radii.card,
      padding: spacing.lg,
    },
  });
