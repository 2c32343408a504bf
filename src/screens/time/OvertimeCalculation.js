import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {SplitRow, Stack} from '@components/layout/Stack';
import {AppText} from '@components/text/AppText';
import {getContractMinutes, getDayOvertime} from '@domain/time/overtime';
import {useFormat} from '@hooks/useFormat';
import {useStyles} from '@providers/ThemeProvider';
import {capitalizeText, formatDuration} from '@translations/formatters';

function Line({label, minutes, isTotal}) {
  const styles = useStyles(createStyles);
  return (
    <SplitRow accessible style={isTotal && styles.total}>
      <AppText
        variant={isTotal ? 'captionStrong' : 'caption'}
        color={isTotal ? 'text' : 'muted'}>
        {label}
      </AppText>
      <AppText variant={isTotal ? 'heading' : 'option'}>
        {formatDuration(minutes)}
      </AppText>
    </SplitRow>
  );
}

/** @param {{user: object, day: import('@domain/time/statutoryOvertime').StatutoryDay}} props */
export function OvertimeCalculation({user, day}) {
  const {t} = useTranslation();
  const {formatDate} = useFormat();
  const styles = useStyles(createStyles);
  return (
    <Stack gap="sm" style={styles.calculation}>
      <AppText variant="label">
        {capitalizeText(formatDate(day.date, 'weekdayDayMonth'))}
      </AppText>
      <Stack gap="xs">
        <Line label={t('overtime.worked')} minutes={day.workedMin} />
        <Line
          label={t('overtime.contract')}
          minutes={-getContractMinutes(user, day.date)}
        />
        <Line
          isTotal
          label={t('overtime.banked')}
          minutes={getDayOvertime(user, day)}
        />
      </Stack>
      {day.statutoryMin > 0 && (
        <Stack gap="xs">
          <Line label={t('overtime.beyondDay')} minutes={day.dailyExcessMin} />
          <Line
            label={t('overtime.beyondWeek')}
            minutes={day.weeklyExcessMin}
          />
          <Line
            isTotal
            label={t('overtime.statutory')}
            minutes={day.statutoryMin}
          />
        </Stack>
      )}
    </Stack>
  );
}

const createStyles = ({colors, radii, spacing}) =>
  StyleSheet.create({
    calculation: {
      backgroundColor: colors.input,
      borderRadius: radii.input,
      padding: spacing.md,
    },
    total: {
      borderTopColor: colors.border,
      borderTopWidth: 1,
      paddingTop: spacing.xs,
    },
  });
