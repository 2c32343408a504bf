import {getInstantRange, getIsoWeek} from '@domain/calendar';
import {canReviewUser} from '@domain/review';
import {getEntryDate} from '@domain/time/entries';
import {getWeekStatus, UNSUBMITTED_STATUSES} from '@domain/time/weekStatus';
import {listUserIdsWithoutEntries} from '@storage/time/weekRows';
import {sumBy} from '@utils/collections';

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
 * Returns the ids of the users who have not submitted `week`. A disabled user is among them only
 * if they have hours that are not submitted.
 */
export async function listMissingUserIds({reader, database}, week) {
  const range = getWeekRange(week);
  const [idsWithoutEntries, unsubmittedGroups] = await Promise.all([
    listUserIdsWithoutEntries(database, range),
    reader.summarizeGroups(
      {entity: 'timeEntry', status: UNSUBMITTED_STATUSES, ...range},
      ['userId'],
    ),
  ]);
  return [
    ...idsWithoutEntries,
    ...unsubmittedGroups.map(group => group.userId),
  ];
}

/** Resolves to the result of `getWeekStatus`. */
export async function readWeekStatus({reader}, {userId, week}) {
  const groups = await reader.summarizeGroups(
    {entity: 'timeEntry', userId, ...getWeekRange(week)},
    ['status'],
  );
  return getWeekStatus(groups.map(group => group.status));
}
