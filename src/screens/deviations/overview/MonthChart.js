import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {BarChart} from '@components/charts/BarChart';
import {Row} from '@components/layout/Stack';
import {AppText} from '@components/text/AppText';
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

export function MonthChart({months, isLatest}) {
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

export function Legend({countsByType}) {
  const {t} = useTranslation();
  const {colors} = useTheme();
  return (
    <View style={styles.legend}>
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
    </View>
  );
}

const styles = StyleSheet.create({
  legend: {columnGap: 16, flexDirection: 'row', flexWrap: 'wrap'},
  swatch: {borderRadius: 3, height: 12, width: 12},
});
