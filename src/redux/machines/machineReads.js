import {
  MACHINE_CHECK_KINDS,
  findDueCheck,
  getCheckPeriods,
  getMachineStatus,
  listChecks,
} from '@domain/machines/checks';
import {getHoursMeter} from '@domain/machines/hoursMeter';
import {assessInspection, assessTraining} from '@domain/machines/requirements';
import {getNextService} from '@domain/machines/service';
import {hasRole} from '@domain/roles';
import {
  listLastChecks,
  listUnreleasedFailures,
} from '@storage/machines/checkRows';
import {findLatestReading} from '@storage/machines/readingRows';
import {groupBy} from '@utils/collections';

/** @typedef {import('@storage/RecordReader').RecordReader} RecordReader */

/**
 * @typedef {object} MachineState
 * @property {import('@api/types').Schemas['Machine']} machine
 * @property {import('@domain/machines/checks').Check[]} checks
 * @property {string[]} failedRunIds The checks that keep the machine out of service.
 * @property {ReturnType<typeof getMachineStatus>} status
 */

/**
 * @param {RecordReader} reader
 * @returns {Promise<MachineState[]>} In the order of `machines`.
 */
export async function readMachineStates({database}, machines, today) {
  const ids = machines.map(machine => machine.id);
  const getMachineId = row => row.machineId;
  const lastChecks = groupBy(
    await listLastChecks(database, ids, MACHINE_CHECK_KINDS),
    getMachineId,
  );
  const failures = groupBy(
    await listUnreleasedFailures(database, ids),
    getMachineId,
  );
  const periods = getCheckPeriods(today);
  return machines.map(machine => {
    const checks = listChecks(machine, lastChecks.get(machine.id), periods);
    const failedRunIds = failures.get(machine.id)?.map(row => row.runId) ?? [];
    const status = getMachineStatus(machine, checks, failedRunIds);
    return {machine, checks, failedRunIds, status};
  });
}

function listUserMachines(reader, responsibleUserId) {
  return reader.listRecords({
    entity: 'machine',
    status: 'active',
    assigneeId: responsibleUserId,
  });
}

/** Lists the machines that `user` is alerted about: all for a supervisor, and otherwise their own. */
export function listWatchedMachineIds(reader, user) {
  return reader.listIds({
    entity: 'machine',
    status: 'active',
    assigneeId: hasRole(user, 'supervisor') ? undefined : user.id,
  });
}

/**
 * Resolves to the status of each active machine, by id. A machine in service that lacks its
 * required expert inspection has the status `uninspected`, whatever its checks.
 *
 * @param {string} [machineId] Limits the result to one machine.
 */
export async function readMachineStatuses(reader, today, machineId) {
  const machines = await reader.listRecords({
    entity: 'machine',
    status: 'active',
    id: machineId,
  });
  const unexpiredCertificates = groupBy(
    await reader.listRecords({
      entity: 'certificate',
      parentId: machines.map(machine => machine.id),
      from: today,
    }),
    certificate => certificate.machineId,
  );
  const states = await readMachineStates(reader, machines, today);
  return Object.fromEntries(
    states.map(({machine, status}) => {
      const certificates = unexpiredCertificates.get(machine.id) ?? [];
      const isUninspected =
        status !== 'outOfService' &&
        assessInspection(machine, certificates, today)?.status === 'missing';
      return [machine.id, isUninspected ? 'uninspected' : status];
    }),
  );
}

/** Lists the machines in service that the user is responsible for and must check, each with its `dueCheck`. */
export async function listMachinesWithDueChecks(reader, {userId, today}) {
  const machines = await listUserMachines(reader, userId);
  return (await readMachineStates(reader, machines, today))
    .filter(({status}) => status === 'due' || status === 'overdue')
    .map(({machine, checks}) => ({...machine, dueCheck: findDueCheck(checks)}));
}

/** Resolves to the machine's last reading, or 0 if it has none. */
export async function readHoursMeter({database}, machine) {
  const findLatest = (entity, field) =>
    findLatestReading(database, {machineId: machine.id, entity, field});
  return getHoursMeter(machine, {
    run: await findLatest('checklistRun', 'hoursMeter'),
    maintenance: await findLatest('maintenance', 'hoursAt'),
  });
}

/** Resolves to `{hoursMeter, nextService}`. */
export async function readServiceState(reader, {machine, today}) {
  const hoursMeter = await readHoursMeter(reader, machine);
  const lastService = await reader.findRecord({
    entity: 'maintenance',
    parentId: machine.id,
    kind: 'service',
    isDescending: true,
  });
  return {
    hoursMeter,
    nextService: getNextService(lastService, {hoursMeter, today}),
  };
}

/** Resolves to the result of `assessInspection`. */
export async function readInspection(reader, {machine, today}) {
  const query = {entity: 'certificate', parentId: machine.id};
  return assessInspection(machine, await reader.listRecords(query), today);
}

/** Resolves to the result of `assessTraining`. */
export async function readTraining(reader, {machine, userId, today}) {
  const query = {entity: 'certificate', userId};
  return assessTraining(machine, await reader.listRecords(query), today);
}

/** Lists the machines that `user` is alerted about and that are out of service. */
export async function listMachinesOutOfService(reader, user) {
  const failures = await listUnreleasedFailures(
    reader.database,
    await listWatchedMachineIds(reader, user),
  );
  return reader.listRecords({
    entity: 'machine',
    id: failures.map(failure => failure.machineId),
  });
}

/** Lists the user's machines whose service is due soon or overdue, each with its `nextService`. */
export async function listMachinesWithDueService(reader, {userId, today}) {
  const machines = await Promise.all(
    (await listUserMachines(reader, userId)).map(async machine => {
      const {nextService} = await readServiceState(reader, {machine, today});
      return {...machine, nextService};
    }),
  );
  return machines.filter(
    ({nextService}) => nextService && nextService.status !== 'planned',
  );
}
