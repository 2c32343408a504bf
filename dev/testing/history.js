import {toInstant} from '@domain/calendar';
import {createDeviation} from '@domain/deviations/deviation';
import {TEST_USER} from './createTestPhone';
import {createEntry} from './timeEntries';

export const HISTORY_RECORD_COUNT = 300;

export const COLLEAGUE = {...TEST_USER, id: 'user-2', name: 'Jan Berg'};

// A phone keeps this date, and it is before the 52 weeks that the overtime limits read.
const DATE = '2025-04-14';
const INSTANT = toInstant(DATE, '07:00');

const MACHINE = {
  id: 'machine-1',
  name: 'Volvo EC220',
  type: 'excavator',
  status: 'active',
  createdAt: INSTANT,
};

const LINKS = {
  userId: TEST_USER.id,
  projectId: 'project-1',
  machineId: MACHINE.id,
  siteId: 'site-1',
  date: DATE,
};

/** A finished record of each entity that accumulates. */
const FINISHED_RECORDS = {
  timeEntry: createEntry(DATE, '07:00-16:00', {
    status: 'approved',
    overtimeMin: 90,
  }),
  trip: {
    ...LINKS,
    status: 'approved',
    startTime: '06:00',
    endTime: '07:00',
    from: 'Orkanger',
    to: 'Melhus',
    km: 42,
    meals: [],
  },
  checkIn: {...LINKS, method: 'qr', inAt: INSTANT, outAt: INSTANT},
  rollCall: {...LINKS, startedAt: INSTANT, finishedAt: INSTANT, people: []},
  maintenance: {
    ...LINKS,
    kind: 'repair',
    description: 'Hose',
    hoursAt: 900,
    createdAt: INSTANT,
  },
  deviation: {
    ...createDeviation({user: TEST_USER, now: INSTANT, title: 'Open trench'}),
    ...LINKS,
    assigneeId: TEST_USER.id,
    status: 'closed',
  },
  checklistRun: {
    ...LINKS,
    kind: 'machineDaily',
    status: 'submitted',
    templateName: 'Daily check',
    submittedAt: INSTANT,
    hoursMeter: 900,
    answers: [],
  },
  safetyForm: {
    ...LINKS,
    kind: 'sja',
    status: 'final',
    title: 'Trench',
    createdAt: INSTANT,
    participantIds: [TEST_USER.id],
    absentIds: [],
    externalParticipants: [],
    steps: [],
    findings: [],
    agenda: [],
  },
  payrollExport: {
    userId: TEST_USER.id,
    from: DATE,
    to: DATE,
    format: 'standard',
    scope: 'all',
    exportedAt: INSTANT,
  },
};

/** Returns `HISTORY_RECORD_COUNT` copies of `record` that differ in their id. */
export function repeatRecord(record) {
  return Array.from({length: HISTORY_RECORD_COUNT}, (_, index) => ({
    ...record,
    id: `copy-${index}`,
  }));
}

/** Returns a long history of one user, project, machine and site, by entity. */
export function createHistory() {
  return {
    user: [COLLEAGUE],
    machine: [{...MACHINE, responsibleUserId: TEST_USER.id}],
    site: [
      {
        id: LINKS.siteId,
        projectId: LINKS.projectId,
        name: 'Rig',
        lat: 63,
        lng: 10,
      },
    ],
    ...Object.fromEntries(
      Object.entries(FINISHED_RECORDS).map(([entity, record]) => [
        entity,
        repeatRecord(record),
      ]),
    ),
  };
}

/** Returns the people and machines of a large firm, by entity. */
export function createRegisters() {
  return {user: repeatRecord(COLLEAGUE), machine: repeatRecord(MACHINE)};
}
