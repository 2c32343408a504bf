import {useIsFocused} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {StatusBar, StyleSheet, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {Gradient} from '@components/layout/Gradient';
import {ScrollBody} from '@components/layout/ScrollBody';
import {Stack} from '@components/layout/Stack';
import {AppText} from '@components/text/AppText';
import {Icon} from '@components/text/Icon';
import {useStyles} from '@providers/ThemeProvider';
import {displayName} from '../../../app.json';

/** The app's name on blue, over a sheet that holds `children`. */
export function BrandLayout({title, children}) {
  const {t} = useTranslation();
  const styles = useStyles(createStyles);
  const insets = useSafeAreaInsets();
  const isFocused = useIsFocused();
  return (
    <ScrollBody style={styles.page}>
      {isFocused && <StatusBar barStyle="light-content" />}
      <View style={styles.hero}>
        <Gradient />
        <View style={[styles.logo, {marginTop: insets.top}]}>
          <Icon name="hard-hat" size={40} color="onAccent" />
        </View>
        <AppText variant="display" color="onPrimary">
          {displayName}
        </AppText>
        <AppText color="onPrimary" style={styles.tagline}>
          {t('auth.tagline')}
        </AppText>
      </View>
      <View style={styles.sheet}>
        <Stack style={{marginBottom: insets.bottom}}>
          <AppText role="heading" variant="title">
            {title}
          </AppText>
          {children}
        </Stack>
      </View>
    </ScrollBody>
  );
}

const createStyles = ({colors, radii, spacing}) =>
  StyleSheet.create({
    page: {flexGrow: 1},
    hero: {
      backgroundColor: colors.primary,
      flexGrow: 1,
      justifyContent: 'flex-end',
      padding: spacing.xl,
      paddingBottom: spacing.xl + radii.sheet,
    },
    logo: {
      alignItems: 'center',
      backgroundColor: colors.brand,
      borderRadius: 18,
      height: 68,
      justifyContent: 'center',
      marginBottom: spacing.lg,
      width: 68,
    },
    tagline: {fontSize: 18, lineHeight: 26},
    sheet: {
      backgroundColor: colors.surface,
      borderTopLeftRadius: radii.sheet,
      borderTopRightRadius: radii.sheet,
      marginTop: -radii.sheet,
      padding: spacing.xl,
    },
  });
