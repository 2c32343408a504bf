import {View} from 'react-native';
import {AppText} from './AppText';

/** A label over its value. It renders nothing for an empty value. */
export function LabelledText({label, value}) {
  if (!value) {
    return null;
  }
  return (
    <View accessible>
      <AppText variant="caption" color="muted">
        {label}
      </AppText>
      <AppText selectable>{value}</AppText>
    </View>
  );
}
