import {useTranslation} from 'react-i18next';
import {PeriodStepper} from '@components/inputs/PeriodStepper';
import {useFormat} from '@hooks/useFormat';
import {useTheme} from '@providers/ThemeProvider';

export function WeekStepper({week, onMove}) {
  const {t} = useTranslation();
  const {formatPeriod} = useFormat();
  const separator = useTheme().isNarrow ? '\n' : ' · ';
  return (
    <PeriodStepper
      label={`${t('time.week', {number: week.number})}${separator}${formatPeriod(week)}`}
      previousLabel={t('time.previousWeek')}
      nextLabel={t('time.nextWeek')}
      onMove={onMove}
    />
  );
}
