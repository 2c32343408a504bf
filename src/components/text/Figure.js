import {StyleSheet, View} from 'react-native';
import {AppText} from './AppText';

/** A labelled number. Figures share the width of a wrapping `Row`. */
export function Figure({label, value, color}) {
  return (
    <View accessible style={styles.figure}>
      <AppText variant="caption" color="muted">
        {label}
      </AppText>
      <AppText variant="figure" color={color}>
        {value}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({figure: {flexGrow: 1}});
