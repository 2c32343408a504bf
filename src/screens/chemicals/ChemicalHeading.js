import {StyleSheet, View} from 'react-native';
import {SyncStateBadge} from '@components/feedback/SyncStateBadge';
import {Row} from '@components/layout/Stack';
import {AppText} from '@components/text/AppText';
import {SignalBadge} from './SignalBadge';

/** Two lines of text beside a chemical's badges, which move under them where they do not fit. */
export function ChemicalHeading({chemical, title, subtitle}) {
  return (
    <Row wraps gap="xs" style={styles.heading}>
      <View style={styles.texts}>
        <AppText variant="rowTitle" numberOfLines={3}>
          {title}
        </AppText>
        {subtitle ? (
          <AppText variant="caption" color="muted" numberOfLines={2}>
            {subtitle}
          </AppText>
        ) : null}
      </View>
      <SignalBadge chemical={chemical} />
      <SyncStateBadge record={chemical} />
    </Row>
  );
}

const styles = StyleSheet.create({
  heading: {alignItems: 'flex-start'},
  texts: {flexBasis: '55%', flexGrow: 1},
});
