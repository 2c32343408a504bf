import {MaterialDesignIcons} from '@react-native-vector-icons/material-design-icons/static';
import {useTheme} from '@providers/ThemeProvider';

/** A decorative icon. `color` is the name of a theme colour. */
export function Icon({name, size = 22, color = 'text'}) {
  const {colors} = useTheme();
  return (
    <MaterialDesignIcons
      aria-hidden
      name={name}
      size={size}
      color={colors[color]}
    />
  );
}
