import {BottomTabBarHeightContext} from '@react-navigation/bottom-tabs';
import {createContext, useContext} from 'react';
import {StyleSheet} from 'react-native';
import {KeyboardStickyView} from 'react-native-keyboard-controller';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {useStyles} from '@providers/ThemeProvider';
import {Stack} from './Stack';

export const ONE_BUTTON_FOOTER_HEIGHT = 80;

/** The height that the screen's footer covers above the keyboard. */
export const FooterHeightContext = createContext(ONE_BUTTON_FOOTER_HEIGHT);

/** Holds a screen's primary action above the keyboard, the tab bar and the safe area. */
export function ScreenFooter({onHeightChange, children}) {
  const styles = useStyles(createStyles);
  const insets = useSafeAreaInsets();
  const tabBarHeight = useContext(BottomTabBarHeightContext);
  const marginBottom = tabBarHeight === undefined ? insets.bottom : 0;
  return (
    <KeyboardStickyView
      offset={{opened: tabBarHeight ?? insets.bottom}}
      style={styles.footer}>
      <Stack
        gap="sm"
        onLayout={event => onHeightChange?.(event.nativeEvent.layout.height)}
        style={[styles.content, {marginBottom}]}>
        {children}
      </Stack>
    </KeyboardStickyView>
  );
}

const createStyles = ({colors, spacing}) =>
  StyleSheet.create({
    footer: {
      backgroundColor: colors.surface,
      borderTopColor: colors.border,
      borderTopWidth: 1,
    },
    content: {paddingHorizontal: spacing.lg, paddingVertical: spacing.md},
  });
