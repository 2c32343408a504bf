import {useTranslation} from 'react-i18next';
import {useFormat} from '@hooks/useFormat';

const STATUS_COLORS = {overdue: 'danger', dueSoon: 'warning', planned: 'text'};

/** Returns the props of a `Figure` for the result of `getNextService`. */
export function useNextServiceFigure(nextService) {
  const {t} = useTranslation();
  const {formatDate} = useFormat();
  if (!nextService) {
    return {label: t('machines.service.next'), value: '–', color: 'muted'};
  }
  const {status, remainingHours, date} = nextService;
  const isOverdue = status === 'overdue';
  const color = STATUS_COLORS[status];
  if (date) {
    return {
      label: t(isOverdue ? 'machines.service.wasDue' : 'machines.service.next'),
      value: formatDate(date, 'medium'),
      color,
    };
  }
  return {
    label: t(
      isOverdue ? 'machines.service.overdueBy' : 'machines.service.nextIn',
    ),
    value: t('machines.hours', {hours: Math.abs(remainingHours)}),
    color,
  };
}
