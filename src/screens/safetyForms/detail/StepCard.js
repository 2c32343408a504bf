import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {Card} from '@components/cards/Card';
import {FieldError} from '@components/forms/FieldFrame';
import {Row, SplitRow, Stack} from '@components/layout/Stack';
import {AppText} from '@components/text/AppText';
import {Icon} from '@components/text/Icon';
import {
  findStepErrorCode,
  getRiskScore,
  listMeasures,
} from '@domain/safetyForms/risk';
import {useStyles} from '@providers/ThemeProvider';
import {RiskBadge} from '../badges';
import {describeRating} from '../describeRating';
import {NumberedHeading} from '../NumberedHeading';

export function StepCard({step, number}) {
  const {t} = useTranslation();
  const styles = useStyles(createStyles);
  const score = getRiskScore(step);
  const errorCode = findStepErrorCode(step);
  const measures = listMeasures(step);
  return (
    <Card style={errorCode && styles.invalid}>
      <NumberedHeading
        number={number}
        title={step.task || t('safetyForms.stepNumber', {number})}
      />
      <Stack gap="xs" style={styles.hazard}>
        <SplitRow>
          <AppText variant="strong">
            {step.hazard || t('safetyForms.hazard')}
          </AppText>
          <RiskBadge score={score} />
        </SplitRow>
        {score > 0 && (
          <AppText variant="caption" color="muted">
            {describeRating(step, t)}
          </AppText>
        )}
      </Stack>
      {measures.length > 0 && (
        <Stack gap="xs">
          <AppText variant="caption" color="muted">
            {t('safetyForms.measures')}
          </AppText>
          {measures.map((measure, index) => (
            <Row key={index} style={styles.measure}>
              <Icon name="shield-check-outline" size={20} color="success" />
              <AppText isFlexible>{measure}</AppText>
            </Row>
          ))}
        </Stack>
      )}
      {errorCode && <FieldError message={t(`errors.${errorCode}`)} />}
    </Card>
  );
}

const createStyles = ({colors, radii, spacing}) =>
  StyleSheet.create({
    invalid: {
      borderColor: colors.danger,
      boxShadow: `0 0 0 1px ${colors.danger}`,
    },
    hazard: {
      backgroundColor: colors.input,
      borderRadius: radii.input,
      padding: spacing.md,
    },
    measure: {alignItems: 'flex-start'},
  });
