import {createContext, useContext, useMemo} from 'react';
import {StatusBar, useColorScheme, useWindowDimensions} from 'react-native';
import {useSelector} from 'react-redux';
import {createTheme} from '@constants/theme';
import {selectSettings} from '@redux/settingsSlice';
import {useTextScaling} from './TextScalingProvider';

const ThemeContext = createContext(null);

export function ThemeProvider({children}) {
  const preference = useSelector(selectSettings).theme;
  const systemScheme = useColorScheme();
  const colorScheme = preference === 'system' ? systemScheme : preference;
  const {width} = useWindowDimensions();
  const {useFontScale} = useTextScaling();
  const fontScale = useFontScale();
  const theme = useMemo(
    () => createTheme({colorScheme, width, fontScale}),
    [colorScheme, fontScale, width],
  );
  return (
    <ThemeContext value={theme}>
      <StatusBar barStyle={theme.statusBarStyle} />
      {children}
    </ThemeContext>
  );
}

/** @returns {import('@constants/theme').Theme} */
export function useTheme() {
  return useContext(ThemeContext);
}

/**
 * @template T
 * @param {(theme: import('@constants/theme').Theme) => T} createStyles
 */
export function useStyles(createStyles) {
  const theme = useTheme();
  return useMemo(() => createStyles(theme), [createStyles, theme]);
}
