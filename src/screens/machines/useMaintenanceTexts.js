import {useTranslation} from 'react-i18next';
import {useFormat} from '@hooks/useFormat';

/** Returns the texts of a maintenance record's values. An absent value has no text. */
export function useMaintenanceTexts(maintenance) {
  const {t} = useTranslation();
  const {formatAmount, formatDate} = useFormat();
  const {kind, date, hoursAt, cost, nextServiceHours, nextServiceOn} =
    maintenance;
  const formatHours = hours =>
    hours !== undefined && t('machines.hours', {hours});
  return {
    kind: t(`machines.maintenance.kinds.${kind}`),
    date: formatDate(date, 'medium'),
    hoursAt: formatHours(hoursAt),
    cost:
      cost !== undefined &&
      t('machines.maintenance.kroner', {amount: formatAmount(cost)}),
    nextService: [
      formatHours(nextServiceHours),
      nextServiceOn && formatDate(nextServiceOn, 'medium'),
    ]
      .filter(Boolean)
      .join(' / '),
  };
}
