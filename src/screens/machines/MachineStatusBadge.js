import {useTranslation} from 'react-i18next';
import {StatusBadge} from '@components/feedback/StatusBadge';

const STATUS_APPEARANCES = {
  outOfService: {tone: 'danger', icon: 'alert-octagon'},
  uninspected: {tone: 'danger', icon: 'alert-decagram-outline'},
  overdue: {tone: 'danger', icon: 'alert-circle-outline'},
  due: {tone: 'warning', icon: 'clock-outline'},
  done: {tone: 'success', icon: 'check'},
  archived: {tone: 'neutral', icon: 'archive-outline'},
};

/** It renders nothing for a machine without scheduled checks. */
export function MachineStatusBadge({status}) {
  const {t} = useTranslation();
  const appearance = STATUS_APPEARANCES[status];
  return appearance ? (
    <StatusBadge {...appearance} label={t(`machines.statuses.${status}`)} />
  ) : null;
}

/** @param {{check: import('@domain/machines/checks').Check}} props */
export function CheckStatusBadge({check: {kind, status}}) {
  const {t} = useTranslation();
  const labelKey =
    status === 'due'
      ? `machines.checks.${kind}.due`
      : `machines.checks.${status}`;
  return <StatusBadge {...STATUS_APPEARANCES[status]} label={t(labelKey)} />;
}
