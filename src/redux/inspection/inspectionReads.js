import {addDays, getInstantRange} from '@domain/calendar';
import {UNRESOLVED_STATUSES} from '@domain/deviations/deviation';
import {getPersonId} from '@domain/sites/checkIns';
import {listCrew} from '@domain/sites/crew';
import {listDistinct, sumBy} from '@utils/collections';
import {readMachineStates, readServiceState} from '../machines/machineReads';
import {attachPeople, listCrewCheckIns} from '../sites/siteReads';

/** @typedef {{projectId: string, firstDate: string, lastDate: string, today: string, now: number}} InspectionScope */

/**
 * @typedef {object} ProjectRecords
 * @property {object} project
 * @property {object[]} sites
 * @property {import('@domain/sites/crew').CrewMember[]} crew Each has only their latest stay.
 * @property {object[]} employees The users who checked in, logged hours or checked a machine.
 * @property {object[]} employeesWithoutCheckIn Those who logged hours and are not in `crew`.
 * @property {object[]} machineStates Each has `checkCount`, `operatorIds` and `nextService` too.
 * @property {object[]} certificates Those of `employees` and of the machines.
 * @property {object[]} forms Newest first. The last startup meeting is included whatever its age.
 * @property {object[]} deviations Newest first. Unresolved ones are included whatever their age.
 * @property {object[]} chemicals
 */

async function readProjectCrew(reader, sites, scope) {
  const siteIds = sites.map(site => site.id);
  const checkIns = await listCrewCheckIns(reader, siteIds, scope);
  const latestByPerson = new Map(
    checkIns.map(checkIn => [getPersonId(checkIn), checkIn]),
  );
  return listCrew(
    await attachPeople(reader, [...latestByPerson.values()]),
    scope,
  );
}

/** @param {InspectionScope} scope */
export function buildRunQuery({projectId, firstDate, lastDate}) {
  return {
    entity: 'checklistRun',
    projectId,
    status: 'submitted',
    ...getInstantRange(firstDate, lastDate),
  };
}

/** A machine belongs to a project by its checks, and whoever did a daily check is an operator. */
async function readProjectMachines(reader, scope) {
  const groups = await reader.summarizeGroups(buildRunQuery(scope), [
    'parentId',
    'userId',
    'kind',
  ]);
  const machines = await reader.listRecords({
    entity: 'machine',
    id: listDistinct(groups.map(group => group.parentId).filter(Boolean)),
  });
  const states = await readMachineStates(reader, machines, scope.today);
  return Promise.all(
    states.map(async state => {
      const {machine} = state;
      const ownGroups = groups.filter(group => group.parentId === machine.id);
      return {
        ...state,
        ...(await readServiceState(reader, {machine, today: scope.today})),
        checkCount: sumBy(ownGroups, group => group.count),
        operatorIds: ownGroups
          .filter(group => group.kind === 'machineDaily')
          .map(group => group.userId),
      };
    }),
  );
}

async function listForms(reader, {projectId, firstDate, lastDate}) {
  const query = {
    entity: 'safetyForm',
    projectId,
    before: addDays(lastDate, 1),
    isDescending: true,
  };
  const forms = await reader.listRecords({...query, from: firstDate});
  const startup = await reader.findRecord({...query, kind: 'startupMeeting'});
  return startup?.date < firstDate ? [...forms, startup] : forms;
}

async function listDeviations(reader, {projectId, firstDate, lastDate}) {
  const query = {entity: 'deviation', projectId, isDescending: true};
  const range = getInstantRange(firstDate, lastDate);
  return [
    ...(await reader.listRecords({...query, ...range})),
    ...(await reader.listRecords({
      ...query,
      status: UNRESOLVED_STATUSES,
      before: range.from,
    })),
  ];
}

async function listUserIdsWithHours(reader, {projectId, firstDate, lastDate}) {
  const groups = await reader.summarizeGroups(
    {entity: 'timeEntry', projectId, ...getInstantRange(firstDate, lastDate)},
    ['userId'],
  );
  return groups.map(group => group.userId);
}

/**
 * @param {import('@storage/RecordReader').RecordReader} reader
 * @param {InspectionScope} scope
 * @returns {Promise<ProjectRecords>}
 */
export async function readProjectRecords(reader, scope) {
  const {projectId} = scope;
  const sites = await reader.listRecords({entity: 'site', projectId});
  const crew = await readProjectCrew(reader, sites, scope);
  const crewIds = crew.map(person => person.id);
  const machineStates = await readProjectMachines(reader, scope);
  const userIdsWithHours = await listUserIdsWithHours(reader, scope);
  const operatorIds = machineStates.flatMap(state => state.operatorIds);
  const userId = listDistinct([
    ...crewIds,
    ...userIdsWithHours,
    ...operatorIds,
  ]);
  const parentId = machineStates.map(state => state.machine.id);
  const employees = await reader.listRecords({entity: 'user', id: userId});
  return {
    project: await reader.getRecord('project', projectId),
    sites,
    crew,
    employees,
    employeesWithoutCheckIn: employees.filter(
      ({id}) => userIdsWithHours.includes(id) && !crewIds.includes(id),
    ),
    machineStates,
    certificates: [
      ...(await reader.listRecords({entity: 'certificate', userId})),
      ...(await reader.listRecords({entity: 'certificate', parentId})),
    ],
    forms: await listForms(reader, scope),
    deviations: await listDeviations(reader, scope),
    chemicals: await reader.listRecords({entity: 'chemical'}),
  };
}
