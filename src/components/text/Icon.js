import {MaterialDesignIcons} from '@react-native-vector-icons/material-design-icons/static';
import {useTheme} from '@providers/ThemeProvider';

const MAX_SCALED_SIZE = 26;

/** A decorative icon. A small one grows with the text beside it. `color` is the name of a theme colour. */
export function Icon({name, size = 22, color = 'text'}) {
  const {colors, fontScale} = useTheme();
  return (
    <MaterialDesignIcons
      aria-hidden
      name={name}
      size={Math.max(size, Math.min(size * fontScale, MAX_SCALED_SIZE))}
      color={colors[color]}
    />
  );
}
