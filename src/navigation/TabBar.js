import {BottomTabBarHeightCallbackContext} from '@react-navigation/bottom-tabs';
import {useContext} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {Touchable} from '@components/buttons/Touchable';
import {AppText} from '@components/text/AppText';
import {Icon} from '@components/text/Icon';
import {useStyles} from '@providers/ThemeProvider';

/** @param {import('@react-navigation/bottom-tabs').BottomTabBarProps & {tabs: import('./features').Tab[]}} props */
export function TabBar({tabs, state, navigation, insets}) {
  const {t} = useTranslation();
  const styles = useStyles(createStyles);
  const reportHeight = useContext(BottomTabBarHeightCallbackContext);
  return (
    <View
      role="tablist"
      onLayout={event => reportHeight(event.nativeEvent.layout.height)}
      style={[styles.bar, {paddingBottom: insets.bottom}]}>
      {tabs.map((tab, index) => {
        const isSelected = index === state.index;
        const color = isSelected ? 'link' : 'muted';
        return (
          <Touchable
            key={tab.route}
            role="tab"
            aria-selected={isSelected}
            onPress={() => navigation.navigate(tab.route)}
            style={styles.tab}>
            <Icon
              name={isSelected ? tab.activeIcon : tab.icon}
              size={26}
              color={color}
            />
            <AppText
              variant="tab"
              color={color}
              numberOfLines={1}
              maxFontSizeMultiplier={1.1}>
              {t(tab.labelKey)}
            </AppText>
          </Touchable>
        );
      })}
    </View>
  );
}

const createStyles = ({colors}) =>
  StyleSheet.create({
    bar: {
      backgroundColor: colors.surface,
      borderTopColor: colors.border,
      borderTopWidth: 1,
      flexDirection: 'row',
    },
    tab: {
      alignItems: 'center',
      flex: 1,
      justifyContent: 'center',
      minHeight: 60,
    },
  });
