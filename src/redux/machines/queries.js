import {getOsloDate} from '@domain/calendar';
import {MACHINE_CHECK_KINDS} from '@domain/machines/checks';
import {isArchivedDate} from '@domain/retention';
import {defineLocalQuery} from '../queries';
import {useRecordsQuery} from '../records';
import {
  readHoursMeter,
  readInspection,
  readMachineStates,
  readMachineStatuses,
  readServiceState,
  readTraining,
} from './machineReads';

/** The entities from which a machine's state is derived. */
export const MACHINE_STATE_ENTITIES = [
  'machine',
  'checklistRun',
  'maintenance',
];

/** Takes today's date. Its data is the status of each active machine, by id. */
export const useMachineStatusesQuery = defineLocalQuery(
  'machineStatuses',
  [...MACHINE_STATE_ENTITIES, 'certificate'],
  ({reader}, today) => readMachineStatuses(reader, today),
);

/** Takes `{machineId, today}`. Its data is the machine's status, or null if it is not active. */
export const useMachineStatusQuery = defineLocalQuery(
  'machineStatus',
  [...MACHINE_STATE_ENTITIES, 'certificate'],
  async ({reader}, {machineId, today}) =>
    (await readMachineStatuses(reader, today, machineId))[machineId],
);

/**
 * Takes `{machine, today}`. Its data is a `MachineState` with `hoursMeter`, `nextService`,
 * `inspection` and the signed-in user's `training`.
 */
export const useMachineOverviewQuery = defineLocalQuery(
  'machineOverview',
  [...MACHINE_STATE_ENTITIES, 'certificate'],
  async ({reader, userId}, {machine, today}) => {
    const [state] = await readMachineStates(reader, [machine], today);
    return {
      ...state,
      ...(await readServiceState(reader, {machine, today})),
      inspection: await readInspection(reader, {machine, today}),
      training: await readTraining(reader, {machine, userId, today}),
    };
  },
);

/** Takes a machine. Its data is the last reading of its hours meter, or 0. */
export const useMachineHoursQuery = defineLocalQuery(
  'machineHours',
  MACHINE_STATE_ENTITIES,
  ({reader}, machine) => readHoursMeter(reader, machine),
);

/** Its data is the active templates for machine checks. */
export function useCheckTemplatesQuery() {
  return useRecordsQuery({
    entity: 'checklistTemplate',
    status: 'active',
    kind: MACHINE_CHECK_KINDS,
  });
}

/**
 * Takes `{today, machineId?}`. Its data indicates whether the machine, or without `machineId` any
 * machine, is old enough to have checks that a first pull omits.
 */
export const useHasArchivedChecksQuery = defineLocalQuery(
  'hasArchivedChecks',
  ['machine'],
  async ({reader}, {today, machineId}) => {
    const machines = await reader.listRecords({
      entity: 'machine',
      id: machineId,
    });
    return machines.some(
      ({createdAt}) =>
        createdAt && isArchivedDate(getOsloDate(createdAt), today),
    );
  },
);
