import {Text} from 'react-native';
import {useTheme} from '@providers/ThemeProvider';

/**
 * @param {import('react-native').TextProps & {
 *   variant?: keyof import('@constants/theme').Theme['typography'],
 *   color?: keyof import('@constants/theme').Theme['colors'],
 *   align?: 'center' | 'right',
 *   isFlexible?: boolean,
 * }} props `isFlexible` fills a row. Other text in a row shrinks and wraps.
 */
export function AppText({
  variant = 'body',
  color = 'text',
  align,
  isFlexible,
  style,
  ...props
}) {
  const {typography, colors} = useTheme();
  const layout = isFlexible ? {flex: 1} : {flexShrink: 1};
  return (
    <Text
      style={[
        typography[variant],
        {color: colors[color], textAlign: align},
        layout,
        style,
      ]}
      {...props}
    />
  );
}
