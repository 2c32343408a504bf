import {createContext, useContext} from 'react';
import {Text, TextInput, useWindowDimensions} from 'react-native';

function useFontScale() {
  return useWindowDimensions().fontScale;
}

const TextScalingContext = createContext({Text, TextInput, useFontScale});

/** Lets an entry point replace the parts of React Native that follow the phone's text size setting. */
export const TextScalingProvider = TextScalingContext.Provider;

export function useTextScaling() {
  return useContext(TextScalingContext);
}
