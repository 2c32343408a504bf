import {useTranslation} from 'react-i18next';
import {StatusBadge} from '@components/feedback/StatusBadge';
import {getSignalLevel} from '@domain/chemicals/chemical';

export const SIGNAL_ICONS = {danger: 'alert', warning: 'alert-circle-outline'};

export function SignalBadge({chemical}) {
  const {t} = useTranslation();
  const level = getSignalLevel(chemical);
  return level ? (
    <StatusBadge
      tone={level}
      icon={SIGNAL_ICONS[level]}
      label={t(`chemicals.signalWords.${level}`)}
    />
  ) : null;
}
