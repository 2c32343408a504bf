import {useSyncExternalStore} from 'react';
import {StyleSheet, Text, TextInput} from 'react-native';
import {useTheme} from '@providers/ThemeProvider';

function withFontScaling(Component) {
  return function ScaledComponent({
    allowFontScaling = true,
    maxFontSizeMultiplier,
    style,
    ...props
  }) {
    const scale = Math.min(
      useTheme().fontScale,
      allowFontScaling ? maxFontSizeMultiplier : 1,
    );
    if (scale === 1) {
      return <Component style={style} {...props} />;
    }
    const {fontSize, lineHeight} = StyleSheet.flatten(style);
    const scaledStyle = {
      fontSize: fontSize * scale,
      lineHeight: lineHeight && lineHeight * scale,
    };
    return <Component style={[style, scaledStyle]} {...props} />;
  };
}

/** Stands in for the phone's text size setting, which a browser lacks, with the device's `fontScale`. */
export function createTextScaling(device) {
  const subscribeToFontScale = listener =>
    device.subscribe('fontScale', listener);
  return {
    Text: withFontScaling(Text),
    TextInput: withFontScaling(TextInput),
    useFontScale: () =>
      useSyncExternalStore(
        subscribeToFontScale,
        () => device.getState().fontScale,
      ),
  };
}
