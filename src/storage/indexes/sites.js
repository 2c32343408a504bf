import {toIsoString} from '@domain/calendar';
import {toSearchText, toSortKey} from '@domain/text';

export const siteIndexes = {
  site: site => ({
    sortKey: toSortKey(site.name),
    projectId: site.projectId,
    searchText: toSearchText(site.name, site.address),
  }),
  guest: guest => ({
    sortKey: toSortKey(guest.name),
    searchText: toSearchText(guest.name, guest.employer),
  }),
  checkIn: checkIn => ({
    sortKey: toIsoString(checkIn.inAt),
    userId: checkIn.userId,
    parentId: checkIn.siteId,
    status: checkIn.outAt ? 'closed' : 'open',
  }),
  rollCall: rollCall => ({
    sortKey: toIsoString(rollCall.startedAt),
    parentId: rollCall.siteId,
  }),
};
