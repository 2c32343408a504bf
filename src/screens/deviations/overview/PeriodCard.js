import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {Card} from '@components/cards/Card';
import {BarChart} from '@components/charts/BarChart';
import {PeriodStepper} from '@components/inputs/PeriodStepper';
import {Row} from '@components/layout/Stack';
import {AppText} from '@components/text/AppText';
import {Figure} from '@components/text/Figure';
import {DEVIATION_TYPES} from '@domain/deviations/deviation';
import {useFormat} from '@hooks/useFormat';
import {useTheme} from '@providers/ThemeProvider';
import {capitalizeText} from '@translations/formatters';

// The colours darken with severity, so that they differ without colour vision too.
const TYPE_COLORS = {
  hazard: 'brand',
  nearMiss: 'chartHighlight',
  incident: 'destructive',
};

function describeCount(t, countsByType, type) {
  return `${t(`deviations.types.${type}`)} ${countsByType[type]}`;
}

function MonthChart({months, isLatest}) {
  const {t} = useTranslation();
  const {colors} = useTheme();
  const {formatDate} = useFormat();
  const bars = months.map(({firstDate, totalCount, countsByType}, index) => ({
    key: firstDate,
    label: capitalizeText(formatDate(firstDate, 'monthShort')),
    valueLabel: totalCount > 0 ? String(totalCount) : '',
    description: [
      formatDate(firstDate, 'monthYear'),
      ...DEVIATION_TYPES.map(type => describeCount(t, countsByType, type)),
    ].join(', '),
    isCurrent: isLatest && index === months.length - 1,
    segments: DEVIATION_TYPES.map(type => ({
      value: countsByType[type],
      color: colors[TYPE_COLORS[type]],
    })),
  }));
  return <BarChart bars={bars} minScale={3} />;
}

function Legend({countsByType}) {
  const {t} = useTranslation();
  const {colors} = useTheme();
  return (
    <Row wraps style={styles.legend}>
      {DEVIATION_TYPES.map(type => (
        <Row key={type} gap="xs">
          <View
            style={[
              styles.swatch,
              {backgroundColor: colors[TYPE_COLORS[type]]},
            ]}
          />
          <AppText variant="caption">
            {describeCount(t, countsByType, type)}
          </AppText>
        </Row>
      ))}
    </Row>
  );
}

export function PeriodCard({overview, period, isLatest, onMove}) {
  const {t} = useTranslation();
  const {formatDate} = useFormat();
  const {reportedCount, closedCount, daysToClose} = overview;
  const label = [period.firstDate, period.lastDate]
    .map(date => `${formatDate(date, 'monthShort')} ${date.slice(0, 4)}`)
    .join(' – ');
  return (
    <Card>
      <PeriodStepper
        label={capitalizeText(label)}
        previousLabel={t('safetyOverview.previousPeriod')}
        nextLabel={t('safetyOverview.nextPeriod')}
        isLast={isLatest}
        onMove={onMove}
      />
      <MonthChart months={overview.months} isLatest={isLatest} />
      <Legend countsByType={overview.countsByType} />
      <Row wraps>
        <Figure label={t('safetyOverview.reported')} value={reportedCount} />
        <Figure
          label={t('deviations.statusFilters.closed')}
          value={closedCount}
        />
        <Figure
          label={t('safetyOverview.timeToClose')}
          value={
            daysToClose === null
              ? '–'
              : t('safetyOverview.dayCount', {count: daysToClose})
          }
        />
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  legend: {columnGap: 14, rowGap: 0},
  swatch: {borderRadius: 3, height: 12, width: 12},
});
