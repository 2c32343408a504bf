import {ActivityIndicator, View} from 'react-native';
import {useTheme} from '@providers/ThemeProvider';

/** A decorative activity indicator. `color` is the name of a theme colour. */
export function Spinner({color = 'link'}) {
  const {colors} = useTheme();
  return (
    <View aria-hidden>
      <ActivityIndicator color={colors[color]} />
    </View>
  );
}
