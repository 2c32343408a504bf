import {useTranslation} from 'react-i18next';
import {StatusBadge} from '@components/feedback/StatusBadge';
import {CRITICAL_ICON} from './appearances';

export function CriticalBadge() {
  const {t} = useTranslation();
  return (
    <StatusBadge
      tone="warning"
      icon={CRITICAL_ICON}
      label={t('checklists.critical')}
    />
  );
}
