import {BottomTabBarHeightContext} from '@react-navigation/bottom-tabs';
import {useContext} from 'react';
import {StyleSheet} from 'react-native';
import {KeyboardStickyView} from 'react-native-keyboard-controller';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {useStyles} from '@providers/ThemeProvider';
import {Stack} from './Stack';

/** Holds a screen's primary action above the keyboard, the tab bar and the safe area. */
export function ScreenFooter({children}) {
  const styles = useStyles(createStyles);
  const insets = useSafeAreaInsets();
  const tabBarHeight = useContext(BottomTabBarHeightContext);
  const marginBottom = tabBarHeight === undefined ? insets.bottom : 0;
  return (
    <KeyboardStickyView
      offset={{opened: tabBarHeight ?? insets.bottom}}
      style={styles.footer}>
      <Stack gap="sm" style={{marginBottom}}>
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
      paddingHorizontal: spacing.lg,
      paddingVertical: spacing.md,
    },
  });
