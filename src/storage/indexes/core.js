import {toIsoString} from '@domain/calendar';
import {getReviewStatus} from '@domain/review';
import {toSearchText, toSortKey} from '@domain/text';
import {getBankMinutes} from '@domain/time/entries';

export const coreIndexes = {
  user: user => ({
    sortKey: toSortKey(user.name),
    status: user.active ? 'active' : 'disabled',
    kind: user.role,
    searchText: toSearchText(user.name, user.email, user.employeeNumber),
  }),
  project: project => ({
    sortKey: toSortKey(project.number),
    status: project.status,
    searchText: toSearchText(project.number, project.name),
  }),
  job: job => ({
    sortKey: toSortKey(job.title),
    projectId: job.projectId,
    status: job.status,
  }),
  timeEntry: entry => ({
    sortKey: toIsoString(entry.start),
    userId: entry.userId,
    projectId: entry.projectId,
    status: getReviewStatus(entry),
    amount: getBankMinutes(entry),
  }),
  timeBankAdjustment: adjustment => ({
    sortKey: adjustment.date,
    userId: adjustment.userId,
    amount: adjustment.amountMin,
  }),
};
