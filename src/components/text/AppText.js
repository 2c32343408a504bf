import {createContext, useContext} from 'react';
import {MAX_FONT_SCALE} from '@constants/theme';
import {useTextScaling} from '@providers/TextScalingProvider';
import {useTheme} from '@providers/ThemeProvider';

// Text that is already large grows less, as in the system's own apps.
const MAX_FONT_SCALES = {display: 1.3, figure: 1.6, title: 1.6};

/** Limits the font scale of the text inside it, in a bar that must leave room for the content. */
export const MaxFontScaleContext = createContext(MAX_FONT_SCALE);

/**
 * `isFlexible` fills a row. Other text in a row shrinks and wraps.
 * A `numberOfLines` above 1 grows with the font scale, so that large text shows as many words.
 *
 * @param {import('react-native').TextProps & {
 *   variant?: keyof import('@constants/theme').Theme['typography'],
 *   color?: keyof import('@constants/theme').Theme['colors'],
 *   align?: 'center' | 'right',
 *   isFlexible?: boolean,
 * }} props
 */
export function AppText({
  variant = 'body',
  color = 'text',
  align,
  isFlexible,
  numberOfLines,
  maxFontSizeMultiplier = MAX_FONT_SCALES[variant] ?? MAX_FONT_SCALE,
  style,
  ...props
}) {
  const {typography, colors, fontScale} = useTheme();
  const {Text} = useTextScaling();
  const maxScale = Math.min(
    maxFontSizeMultiplier,
    useContext(MaxFontScaleContext),
  );
  const layout = isFlexible ? {flex: 1} : {flexShrink: 1};
  return (
    <Text
      maxFontSizeMultiplier={maxScale}
      numberOfLines={
        numberOfLines > 1
          ? Math.ceil(numberOfLines * Math.min(fontScale, maxScale))
          : numberOfLines
      }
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
