import {useTranslation} from 'react-i18next';
import {describeMachine} from '@domain/machines/machineTypes';
import {joinTexts} from '@domain/text';
import {useRecord} from '@redux/records';
import {MACHINE_ROUTES} from './routes';
import {useMaintenanceTexts} from './useMaintenanceTexts';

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

function useMaintenanceDescription(maintenance) {
  const {kind, date, hoursAt, cost, nextService} =
    useMaintenanceTexts(maintenance);
  const machine = useRecord('machine', maintenance.machineId);
  return {
    title: joinTexts([kind, machine?.name], ', '),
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
