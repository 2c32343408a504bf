import {useTranslation} from 'react-i18next';
import {StatusBadge} from '@components/feedback/StatusBadge';
import {STATUS_TONES} from '@domain/deviations/deviation';
import {STATUS_ICONS} from './appearances';

export function DeviationStatusBadge({status}) {
  const {t} = useTranslation();
  return (
    <StatusBadge
      tone={STATUS_TONES[status]}
      icon={STATUS_ICONS[status]}
      label={t(`deviations.statuses.${status}`)}
    />
  );
}

export function OverdueBadge({label}) {
  const {t} = useTranslation();
  return (
    <StatusBadge
      tone="danger"
      icon="clock-alert-outline"
      label={label ?? t('deviations.overdue')}
    />
  );
}
