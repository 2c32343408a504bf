import {getInstantRange, getIsoWeek} from '@domain/calendar';
import {canReviewUser} from '@domain/review';
import {getEntryDate} from '@domain/time/entries';
import {getWeekStatus, isWeekSubmitted} from '@domain/time/weekStatus';
import {groupBy, sumBy} from '@utils/collections';

function getWeekRange({firstDate, lastDate}) {
  return getInstantRange(firstDate, lastDate);
}

/** Counts by user the submitted records of `query` that the signed-in user may review. */
async function countReviewableByUser({reader, userId}, query) {
  const reviewer = await reader.getRecord('user', userId);
  const groups = await reader.summarizeGroups({...query, status: 'submitted'}, [
    'userId',
  ]);
  return groups.filter(group => canReviewUser(reviewer, group.userId));
}

export async function countReviewableTrips(workspace) {
  const groups = await countReviewableByUser(workspace, {entity: 'trip'});
  return sumBy(groups, group => group.count);
}

/** Returns the ids of the users whose hours in `week` wait for the signed-in user's review. */
export async function listWaitingUserIds(workspace, week) {
  const groups = await countReviewableByUser(workspace, {
    entity: 'timeEntry',
    ...getWeekRange(week),
  });
  return groups.map(group => group.userId);
}

async function findSubmittedWeek(reader, previousWeek) {
  const entry = await reader.findRecord({
    entity: 'timeEntry',
    status: 'submitted',
    from: previousWeek && getWeekRange(previousWeek).before,
  });
  return entry && getIsoWeek(getEntryDate(entry));
}

/**
 * Returns the first `limit` submissions that wait for review, by week and then by name.
 * `waitingCount` is the number in the same week.
 *
 * @returns {Promise<{id: string, user: object, week: object, waitingCount: number, isFirstOfWeek: boolean}[]>}
 */
export async function listSubmissions(workspace, {limit}) {
  const {reader} = workspace;
  const submissions = [];
  let week = await findSubmittedWeek(reader);
  while (week && submissions.length < limit) {
    const userIds = await listWaitingUserIds(workspace, week);
    const users = await reader.listRecords({
      entity: 'user',
      id: userIds,
      limit: limit - submissions.length,
    });
    for (const user of users) {
      submissions.push({
        id: `${week.firstDate}/${user.id}`,
        user,
        week,
        waitingCount: userIds.length,
        isFirstOfWeek: user === users[0],
      });
    }
    week = await findSubmittedWeek(reader, week);
  }
  return submissions;
}

/**
 * Returns every user in name order with the status of their `week`. A disabled user is missing
 * only if they have hours that are not submitted.
 *
 * @returns {Promise<{id: string, name: string, active: boolean, status: string, isMissing: boolean}[]>}
 */
export async function listEmployeeWeeks({reader}, week) {
  const [users, groups] = await Promise.all([
    reader.listRecords({entity: 'user'}),
    reader.summarizeGroups({entity: 'timeEntry', ...getWeekRange(week)}, [
      'userId',
      'status',
    ]),
  ]);
  const groupsByUser = groupBy(groups, group => group.userId);
  return users.map(({id, name, active}) => {
    const statuses = (groupsByUser.get(id) ?? []).map(group => group.status);
    const status = getWeekStatus(statuses);
    const isMissing = status === 'empty' ? active : !isWeekSubmitted(status);
    return {id, name, active, status, isMissing};
  });
}
