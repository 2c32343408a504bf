import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {Touchable} from '@components/buttons/Touchable';
import {Row, SplitRow, Stack} from '@components/layout/Stack';
import {AppText} from '@components/text/AppText';
import {
  getRiskLevel,
  getRiskScore,
  RATINGS,
  RISK_TONES,
} from '@domain/safetyForms/risk';
import {useStyles, useTheme} from '@providers/ThemeProvider';
import {RiskBadge} from '../badges';
import {describeRating} from '../describeRating';

const PROBABILITY_ROWS = [...RATINGS].reverse();

/** Returns the names of a cell's colours. The warning tone is brown as a fill, so amber replaces it. */
function getCellColors(tone, isSelected) {
  if (!isSelected) {
    return {fill: `${tone}Tint`, text: tone};
  }
  return tone === 'warning'
    ? {fill: 'chartHighlight', text: 'onAccent'}
    : {fill: tone, text: 'surface'};
}

function RiskCell({rating, isSelected, onPress}) {
  const {t} = useTranslation();
  const {colors} = useTheme();
  const styles = useStyles(createStyles);
  const score = getRiskScore(rating);
  const level = getRiskLevel(score);
  const {fill, text} = getCellColors(RISK_TONES[level], isSelected);
  return (
    <Touchable
      role="radio"
      aria-checked={isSelected}
      aria-label={t('safetyForms.riskCell', {
        ...rating,
        risk: t(`safetyForms.riskScores.${level}`, {score}),
      })}
      onPress={() => onPress(rating)}
      style={[
        styles.cell,
        {backgroundColor: colors[fill]},
        isSelected && styles.selectedCell,
      ]}>
      <AppText
        variant={isSelected ? 'heading' : 'label'}
        color={text}
        maxFontSizeMultiplier={1.6}>
        {score}
      </AppText>
    </Touchable>
  );
}

function AxisTick({value, style}) {
  return (
    <AppText
      aria-hidden
      variant="label"
      color="muted"
      align="center"
      maxFontSizeMultiplier={1.4}
      style={style}>
      {value}
    </AppText>
  );
}

/**
 * Sets probability (rows) and consequence (columns) with one tap.
 *
 * @param {{rating: {probability?: number, consequence?: number}, onChange: (rating: object) => void}} props
 */
export function RiskMatrix({rating, onChange}) {
  const {t} = useTranslation();
  const styles = useStyles(createStyles);
  const score = getRiskScore(rating);
  return (
    <Stack gap="xs">
      <SplitRow style={styles.header}>
        <AppText variant="label">{t('safetyForms.riskMatrix')}</AppText>
        <RiskBadge score={score} />
      </SplitRow>
      <Stack
        gap="xs"
        role="radiogroup"
        aria-label={t('safetyForms.riskMatrix')}>
        {PROBABILITY_ROWS.map(probability => (
          <Row key={probability} gap="xs">
            <AxisTick value={probability} style={styles.rowTick} />
            {RATINGS.map(consequence => (
              <RiskCell
                key={consequence}
                rating={{probability, consequence}}
                isSelected={
                  probability === rating.probability &&
                  consequence === rating.consequence
                }
                onPress={onChange}
              />
            ))}
          </Row>
        ))}
        <Row gap="xs">
          <View style={styles.rowTick} />
          {RATINGS.map(consequence => (
            <AxisTick
              key={consequence}
              value={consequence}
              style={styles.columnTick}
            />
          ))}
        </Row>
      </Stack>
      <AppText variant="caption" color="muted">
        {score > 0 ? describeRating(rating, t) : t('safetyForms.riskHint')}
      </AppText>
    </Stack>
  );
}

const createStyles = ({colors, radii, sizes, spacing}) =>
  StyleSheet.create({
    header: {alignContent: 'center', minHeight: 30},
    rowTick: {width: spacing.lg},
    columnTick: {flex: 1},
    cell: {
      alignItems: 'center',
      borderRadius: radii.badge,
      flex: 1,
      justifyContent: 'center',
      minHeight: sizes.touchTarget,
    },
    selectedCell: {boxShadow: `0 0 0 3px ${colors.text}`},
  });
