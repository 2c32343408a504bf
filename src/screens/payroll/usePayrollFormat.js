import {useTranslation} from 'react-i18next';
import {isCalendarMonth} from '@domain/payroll/periods';
import {getWageUnit} from '@domain/payroll/wageTypes';
import {useTripFormat} from '@screens/trips/useTripFormat';
import {capitalizeText} from '@translations/formatters';

/** Hours are decimal here, as in the file. Each `options` is that of `Intl.NumberFormat`. */
export function usePayrollFormat() {
  const {t} = useTranslation();
  const format = useTripFormat();

  const formatUnit = (unit, count, options) =>
    t(`payroll.units.${unit}`, {
      count: Math.abs(count),
      value: format.formatNumber(count, {
        minimumFractionDigits: unit === 'hours' ? 2 : 0,
        maximumFractionDigits: 2,
        ...options,
      }),
    });
  const formatDates = ({from, to}) =>
    from === to
      ? format.formatDate(from)
      : format.formatPeriod({firstDate: from, lastDate: to});
  return {
    ...format,
    formatDates,
    formatHours: (hours, options) => formatUnit('hours', hours, options),
    formatQuantity: ({kind, quantity}, options) =>
      formatUnit(getWageUnit(kind), quantity, options),
    formatPayrollPeriod: period =>
      isCalendarMonth(period)
        ? capitalizeText(format.formatDate(period.from, 'monthYear'))
        : formatDates(period),
  };
}
