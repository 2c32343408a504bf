import {UNRESOLVED_STATUSES} from '@domain/deviations/deviation';
import {listMachinesWithDueChecks} from '../machines/machineReads';
import {MACHINE_STATE_ENTITIES} from '../machines/queries';
import {defineLocalQuery} from '../queries';
import {listFormsAwaitingSignature} from '../safetyForms/formReads';
import {
  attachPeople,
  findClockOut,
  findOpenCheckIn,
  listActiveSites,
  listOpenStays,
  readCrew,
} from './siteReads';

const STAY_ENTITIES = ['checkIn', 'user', 'guest', 'company'];

export const useActiveSitesQuery = defineLocalQuery(
  'activeSites',
  ['site', 'project'],
  ({reader}) => listActiveSites(reader),
);

/** Its data is the signed-in user's open check-in, or null. */
export const useOpenCheckInQuery = defineLocalQuery(
  'openCheckIn',
  ['checkIn'],
  findOpenCheckIn,
);

/** Takes a check-in. */
export const useClockOutQuery = defineLocalQuery(
  'clockOutAfterCheckIn',
  ['timeEntry'],
  ({reader}, checkIn) => findClockOut(reader, checkIn),
);

/** Its data is the number of people on each occupied site, by site id. */
export const useHeadcountsQuery = defineLocalQuery(
  'headcounts',
  ['checkIn'],
  async ({reader}) => {
    const groups = await reader.summarizeGroups(
      {entity: 'checkIn', status: 'open'},
      ['parentId'],
    );
    return Object.fromEntries(
      groups.map(({parentId, count}) => [parentId, count]),
    );
  },
);

/** Takes a site id. */
export const useOpenStaysQuery = defineLocalQuery(
  'openStays',
  STAY_ENTITIES,
  ({reader}, siteId) => listOpenStays(reader, siteId),
);

/** Takes a check-in. Its data is the check-in with its `person`. */
export const useStayQuery = defineLocalQuery(
  'stay',
  STAY_ENTITIES,
  async ({reader}, checkIn) => (await attachPeople(reader, [checkIn]))[0],
);

/** Takes the query of `readCrew`. */
export const useCrewQuery = defineLocalQuery(
  'crew',
  STAY_ENTITIES,
  ({reader}, query) => readCrew(reader, query),
);

/** Takes `{projectId, today}`. Its data is `{forms, hazards, machines}`. */
export const useBriefingQuery = defineLocalQuery(
  'siteBriefing',
  ['safetyForm', 'safetyFormSignature', 'deviation', ...MACHINE_STATE_ENTITIES],
  async ({reader, userId}, {projectId, today}) => {
    const [forms, deviations, machines] = await Promise.all([
      listFormsAwaitingSignature(reader, userId),
      reader.listRecords({
        entity: 'deviation',
        projectId,
        status: UNRESOLVED_STATUSES,
        isDescending: true,
      }),
      listMachinesWithDueChecks(reader, {userId, today}),
    ]);
    return {
      forms: forms.filter(form => form.projectId === projectId),
      hazards: deviations.filter(deviation => deviation.type === 'hazard'),
      machines,
    };
  },
);
