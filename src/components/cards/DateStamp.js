import {StyleSheet, View} from 'react-native';
import {useFormat} from '@hooks/useFormat';
import {capitalizeText} from '@translations/formatters';
import {AppText} from '../text/AppText';

/** The weekday over the day of the month, to lead a row. */
export function DateStamp({date}) {
  const {formatDate} = useFormat();
  return (
    <View style={styles.stamp}>
      <AppText variant="caption" color="muted">
        {capitalizeText(formatDate(date, 'weekdayShort'))}
      </AppText>
      <AppText variant="heading">{Number(date.slice(8))}</AppText>
    </View>
  );
}

const styles = StyleSheet.create({stamp: {alignItems: 'center', minWidth: 34}});
