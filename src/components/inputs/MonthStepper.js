import {useTranslation} from 'react-i18next';
import {addMonths} from '@domain/calendar';
import {useFormat} from '@hooks/useFormat';
import {capitalizeText} from '@translations/formatters';
import {PeriodStepper} from './PeriodStepper';

/** Names the month of `date`, and calls `onChange` with a date in the previous or next month. */
export function MonthStepper({date, isLast, onChange}) {
  const {t} = useTranslation();
  const {formatDate} = useFormat();
  return (
    <PeriodStepper
      label={capitalizeText(formatDate(date, 'monthYear'))}
      previousLabel={t('common.previousMonth')}
      nextLabel={t('common.nextMonth')}
      isLast={isLast}
      onMove={monthCount => onChange(addMonths(date, monthCount))}
    />
  );
}
