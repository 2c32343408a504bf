import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {HeroCard} from '@components/cards/HeroCard';
import {Row} from '@components/layout/Stack';
import {AppText} from '@components/text/AppText';

/** What is unresolved today, whatever period the overview shows. */
export function BacklogCard({overview}) {
  const {t} = useTranslation();
  const figures = [
    [t('safetyOverview.unresolved'), overview.unresolvedCount],
    [t('deviations.overdue'), overview.overdueCount],
    [t('deviations.scopes.unassigned'), overview.unassignedCount],
  ];
  return (
    <HeroCard>
      <Row wraps>
        {figures.map(([label, count]) => (
          <View key={label} accessible style={styles.figure}>
            <AppText variant="captionStrong" color="onPrimary">
              {label}
            </AppText>
            <AppText variant="display" color="onPrimary">
              {count}
            </AppText>
          </View>
        ))}
      </Row>
    </HeroCard>
  );
}

const styles = StyleSheet.create({figure: {flexGrow: 1}});
