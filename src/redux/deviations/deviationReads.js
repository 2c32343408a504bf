import {getInstantRange} from '@domain/calendar';
import {sortByDueDate, UNRESOLVED_STATUSES} from '@domain/deviations/deviation';
import {buildOverview} from '@domain/deviations/overview';
import {listDistinct} from '@utils/collections';

const MAX_ASSIGNED_COUNT = 200;

/** @returns {Promise<import('@domain/deviations/descriptions').DeviationDetails>} */
export async function readDeviationDetails(reader, deviation) {
  const [events, project, machine, checklistRun, safetyForm] =
    await Promise.all([
      reader.listRecords({entity: 'deviationEvent', parentId: deviation.id}),
      reader.getRecord('project', deviation.projectId),
      reader.getRecord('machine', deviation.machineId),
      reader.getRecord('checklistRun', deviation.checklistRunId),
      reader.getRecord('safetyForm', deviation.safetyFormId),
    ]);
  const userIds = [deviation, ...events]
    .flatMap(({userId, assigneeId}) => [userId, assigneeId])
    .filter(Boolean);
  const users = await reader.listRecords({
    entity: 'user',
    id: listDistinct(userIds),
  });
  return {
    deviation,
    events,
    userNames: Object.fromEntries(users.map(({id, name}) => [id, name])),
    project,
    machine,
    checklistRun,
    safetyForm,
  };
}

/** Resolves to the unresolved deviations that are assigned to `userId`, the earliest due first. */
export async function listAssignedDeviations(reader, userId) {
  return sortByDueDate(
    await reader.listRecords({
      entity: 'deviation',
      assigneeId: userId,
      status: UNRESOLVED_STATUSES,
      isDescending: true,
      limit: MAX_ASSIGNED_COUNT,
    }),
  );
}

/** `projectId` is undefined for the whole company. */
export async function readOverview(reader, {projectId, period, today}) {
  const query = {entity: 'deviation', projectId};
  const [reported, unresolved] = await Promise.all([
    reader.listRecords({
      ...query,
      ...getInstantRange(period.firstDate, period.lastDate),
    }),
    reader.listRecords({...query, status: UNRESOLVED_STATUSES}),
  ]);
  return buildOverview({reported, unresolved, period, today});
}
