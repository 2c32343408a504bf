import {
  addDays,
  getInstantRange,
  toIsoString,
  toTimestamp,
} from '@domain/calendar';
import {getPersonId, MAX_STAY_MS} from '@domain/sites/checkIns';
import {listCrew} from '@domain/sites/crew';
import {groupBy, listDistinct} from '@utils/collections';

/** Returns the sites of active projects in order of name, each with its `project`. */
export async function listActiveSites(reader) {
  const projects = await reader.listRecords({
    entity: 'project',
    status: 'active',
  });
  const projectsById = new Map(projects.map(project => [project.id, project]));
  const sites = await reader.listRecords({
    entity: 'site',
    projectId: [...projectsById.keys()],
  });
  return sites.map(site => ({
    ...site,
    project: projectsById.get(site.projectId),
  }));
}

/** A person has one open check-in at most. `filters` are those of a `RecordQuery`. */
export function listOpenCheckIns(reader, filters) {
  return reader.listRecords({entity: 'checkIn', status: 'open', ...filters});
}

export function findOpenCheckIn({reader, userId}) {
  return reader.findRecord({
    entity: 'checkIn',
    userId,
    status: 'open',
    isDescending: true,
  });
}

/** @returns {Promise<import('@domain/sites/crew').Stay[]>} */
export async function attachPeople(reader, checkIns) {
  const id = listDistinct(checkIns.map(getPersonId));
  const [users, guests, company] = await Promise.all([
    reader.listRecords({entity: 'user', id}),
    reader.listRecords({entity: 'guest', id}),
    reader.findRecord({entity: 'company'}),
  ]);
  const employees = users.map(user => ({
    ...user,
    kind: 'employee',
    employer: company.name,
    orgNumber: company.orgNumber,
  }));
  const peopleById = new Map(
    [...employees, ...guests].map(person => [person.id, person]),
  );
  return checkIns.map(checkIn => {
    const personId = getPersonId(checkIn);
    // An interrupted pull can deliver a check-in before its person, who must still be counted.
    const unknownPerson = {id: personId, kind: 'subcontractor', name: '?'};
    return {...checkIn, person: peopleById.get(personId) ?? unknownPerson};
  });
}

/** Returns who is on a site now, in order of arrival. */
export async function listOpenStays(reader, siteId) {
  return attachPeople(
    reader,
    await listOpenCheckIns(reader, {parentId: siteId}),
  );
}

/** Lists the check-ins of a period on one site or several. It includes the day before, for night shifts. */
export function listCrewCheckIns(reader, siteIds, {firstDate, lastDate}) {
  return reader.listRecords({
    entity: 'checkIn',
    parentId: siteIds,
    ...getInstantRange(addDays(firstDate, -1), lastDate),
  });
}

/**
 * @param {{siteId: string, firstDate: string, lastDate: string, now: number}} query
 * @returns {Promise<import('@domain/sites/crew').CrewMember[]>}
 */
export async function readCrew(reader, {siteId, firstDate, lastDate, now}) {
  const checkIns = await listCrewCheckIns(reader, siteId, {
    firstDate,
    lastDate,
  });
  const stays = await attachPeople(reader, checkIns);
  return listCrew(stays, {firstDate, lastDate, now});
}

/** Returns the sites with check-ins older than 16 hours, each with its `overlongCount`. */
export async function listSitesWithOverlongStays(reader, now) {
  const checkInsBySite = groupBy(
    await listOpenCheckIns(reader, {
      before: toIsoString(toTimestamp(now) - MAX_STAY_MS),
    }),
    checkIn => checkIn.siteId,
  );
  const sites = await reader.listRecords({
    entity: 'site',
    id: [...checkInsBySite.keys()],
  });
  return sites.map(site => ({
    ...site,
    overlongCount: checkInsBySite.get(site.id).length,
  }));
}

/** Resolves to when the user clocked out of the day on which they checked in, or null. */
export async function findClockOut(reader, {userId, inAt, date}) {
  const entry =
    userId &&
    (await reader.findRecord({
      entity: 'timeEntry',
      userId,
      ...getInstantRange(addDays(date, -1), date),
      isDescending: true,
    }));
  const hasClockedOut =
    entry?.kind === 'work' && Date.parse(entry.end) > Date.parse(inAt);
  return hasClockedOut ? entry.end : null;
}
