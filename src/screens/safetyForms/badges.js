import {useTranslation} from 'react-i18next';
import {StatusBadge} from '@components/feedback/StatusBadge';
import {isFinal} from '@domain/safetyForms/form';
import {getRiskLevel, RISK_TONES} from '@domain/safetyForms/risk';

const RISK_ICONS = {
  low: 'check-circle-outline',
  medium: 'alert-circle-outline',
  high: 'alert',
};

/** Renders nothing for a `score` of 0. */
export function RiskBadge({score}) {
  const {t} = useTranslation();
  const level = getRiskLevel(score);
  return score > 0 ? (
    <StatusBadge
      tone={RISK_TONES[level]}
      icon={RISK_ICONS[level]}
      label={t(`safetyForms.riskScores.${level}`, {score})}
    />
  ) : null;
}

export function FormStatusBadge({form}) {
  const {t} = useTranslation();
  return isFinal(form) ? (
    <StatusBadge
      tone="success"
      icon="lock-check-outline"
      label={t('safetyForms.statuses.final')}
    />
  ) : (
    <StatusBadge
      tone="neutral"
      icon="pencil-outline"
      label={t('safetyForms.statuses.draft')}
    />
  );
}
