import {useTranslation} from 'react-i18next';
import {PeriodStepper} from '@components/inputs/PeriodStepper';
import {useFormat} from '@hooks/useFormat';

export function WeekStepper({week, onMove}) {
  const {t} = useTranslation();
  const {formatPeriod} = useFormat();
  return (
    <PeriodStepper
      label={`${t('time.week', {number: week.number})} · ${formatPeriod(week)}`}
      previousLabel={t('time.previousWeek')}
      nextLabel={t('time.nextWeek')}
      onMove={onMove}
    />
  );
}
