import {createContext, useContext, useMemo} from 'react';
import {StatusBar, useColorScheme} from 'react-native';
import {useSelector} from 'react-redux';
import {darkTheme, lightTheme} from '@constants/theme';
import {selectSettings} from '@redux/settingsSlice';

const ThemeContext = createContext(lightTheme);

export function ThemeProvider({children}) {
  const preference = useSelector(selectSettings).theme;
  const systemScheme = useColorScheme();
  const scheme = preference === 'system' ? systemScheme : preference;
  const theme = scheme === 'dark' ? darkTheme : lightTheme;
  return (
    <ThemeContext value={theme}>
      <StatusBar barStyle={theme.statusBarStyle} />
      {children}
    </ThemeContext>
  );
}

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
