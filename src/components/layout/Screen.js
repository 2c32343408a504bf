import {BottomTabBarHeightContext} from '@react-navigation/bottom-tabs';
import {useNavigation} from '@react-navigation/native';
import {useContext, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {useStyles} from '@providers/ThemeProvider';
import {IconButton} from '../buttons/IconButton';
import {AppText, MaxFontScaleContext} from '../text/AppText';
import {
  FooterHeightContext,
  ONE_BUTTON_FOOTER_HEIGHT,
  ScreenFooter,
} from './ScreenFooter';

const MAX_HEADER_FONT_SCALE = 1.25;
const MAX_TABS_FONT_SCALE = 1.5;

/**
 * The frame of every screen. `children` is usually a `ScrollBody` or a list.
 *
 * @param {object} props
 * @param {string} props.title
 * @param {string} [props.overline] A line above the title.
 * @param {import('react').ReactNode} [props.actions] At the end of the header.
 * @param {import('react').ReactNode} [props.tabs] Under the header.
 * @param {import('react').ReactNode} [props.footer] The primary action.
 * @param {boolean} [props.isSurface] Uses the card colour as background, as forms do.
 */
export function Screen({
  title,
  overline,
  actions,
  tabs,
  footer,
  isSurface,
  children,
}) {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const styles = useStyles(createStyles);
  const insets = useSafeAreaInsets();
  const isTab = useContext(BottomTabBarHeightContext) !== undefined;
  const [footerHeight, setFooterHeight] = useState(ONE_BUTTON_FOOTER_HEIGHT);
  return (
    <View style={[styles.screen, isSurface && styles.surface]}>
      <View style={[styles.header, {paddingTop: insets.top}]}>
        <MaxFontScaleContext value={MAX_HEADER_FONT_SCALE}>
          <View style={styles.titleBar}>
            {!isTab && (
              <IconButton
                icon="chevron-left"
                label={t('common.back')}
                onPress={() => navigation.goBack()}
              />
            )}
            <View style={[styles.titles, isTab && styles.tabTitles]}>
              {overline ? (
                <AppText variant="caption" color="muted" numberOfLines={1}>
                  {overline}
                </AppText>
              ) : null}
              <AppText role="heading" variant="title" numberOfLines={2}>
                {title}
              </AppText>
            </View>
            {actions}
          </View>
        </MaxFontScaleContext>
        <MaxFontScaleContext value={MAX_TABS_FONT_SCALE}>
          {tabs}
        </MaxFontScaleContext>
      </View>
      <View style={styles.body}>
        <FooterHeightContext value={footerHeight}>
          {children}
        </FooterHeightContext>
      </View>
      {footer ? (
        <ScreenFooter onHeightChange={setFooterHeight}>{footer}</ScreenFooter>
      ) : null}
    </View>
  );
}

const createStyles = ({colors, spacing}) =>
  StyleSheet.create({
    screen: {flex: 1, backgroundColor: colors.background},
    surface: {backgroundColor: colors.surface},
    header: {
      backgroundColor: colors.surface,
      borderBottomColor: colors.border,
      borderBottomWidth: 1,
    },
    titleBar: {
      alignItems: 'center',
      flexDirection: 'row',
      minHeight: 60,
      paddingHorizontal: spacing.xs,
    },
    titles: {
      flex: 1,
      paddingHorizontal: spacing.xs,
      paddingVertical: spacing.sm,
    },
    tabTitles: {paddingLeft: spacing.md},
    body: {flex: 1},
  });
