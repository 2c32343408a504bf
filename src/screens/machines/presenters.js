import {useTranslation} from 'react-i18next';
import {describeMachine} from '@domain/machines/machineTypes';
import {useFormat} from '@hooks/useFormat';
import {useRecord} from '@redux/records';
import {MACHINE_ROUTES} from './routes';

function useMachineDescription(machine) {
  const {t} = useTranslation();
  const responsible = useRecord('user', machine.responsibleUserId);
  return {
    title: machine.name,
    subtitle: describeMachine(t, machine),
    details: [
      `${t('machines.responsible')}: ${responsible?.name ?? t('machines.nobody')}`,
      machine.operatorClass,
      machine.hoursMeter > 0 &&
        t('machines.hours', {hours: machine.hoursMeter}),
      machine.status === 'archived' && t('machines.statuses.archived'),
    ],
  };
}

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

function useMaintenanceDescription(maintenance) {
  const {kind, date, hoursAt, cost, nextService} =
    useMaintenanceTexts(maintenance);
  const machine = useRecord('machine', maintenance.machineId);
  return {
    title: [kind, machine?.name].filter(Boolean).join(', '),
    subtitle: `${date} · ${maintenance.description}`,
    details: [hoursAt, cost, nextService],
  };
}

/** @type {import('@navigation/features').RecordPresenter} */
export const machinePresenter = {
  icon: 'excavator',
  accent: 'machines',
  useDescription: useMachineDescription,
  // The card offers each role the edits that it may make.
  getEditDestination: ({id}) => [MACHINE_ROUTES.card, {machineId: id}],
};

/** @type {import('@navigation/features').RecordPresenter} */
export const maintenancePresenter = {
  icon: 'wrench-outline',
  accent: 'machines',
  useDescription: useMaintenanceDescription,
  getEditDestination: ({id, machineId}) => [
    MACHINE_ROUTES.maintenance,
    {machineId, maintenanceId: id},
  ],
};
