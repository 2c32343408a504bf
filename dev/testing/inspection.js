import {toInstant} from '@domain/calendar';
import {createDeviation} from '@domain/deviations/deviation';
import {createId} from '@utils/ids';
import {createTestPhone, START_TIME, TEST_USER} from './createTestPhone';

const projectId = 'project-1';
const userId = TEST_USER.id;

export const INSPECTION_SCOPE = {
  projectId,
  firstDate: '2026-04-05',
  lastDate: '2026-05-04',
  today: '2026-05-04',
  now: Date.parse(START_TIME),
};

export function buildForm(kind, changes) {
  const lists = {
    steps: [],
    findings: [],
    agenda: [],
    participantIds: [],
    externalParticipants: [],
    absentIds: [],
  };
  return {
    entity: 'safetyForm',
    id: createId(),
    projectId,
    kind,
    date: '2026-05-04',
    status: 'final',
    createdAt: START_TIME,
    finalizedAt: START_TIME,
    ...lists,
    ...changes,
  };
}

export function buildDeviation(changes) {
  const fields = {
    projectId,
    title: 'Loose rail',
    assigneeId: userId,
    ...changes,
  };
  return {
    entity: 'deviation',
    ...createDeviation({user: TEST_USER, now: START_TIME, ...fields}),
  };
}

const COMPLETE_PROJECT = {
  company: {
    entity: 'company',
    id: TEST_USER.companyId,
    name: 'Test AS',
    orgNumber: '981566378',
  },
  user: {
    entity: 'user',
    ...TEST_USER,
    birthDate: '1985-03-02',
    hmsCardNumber: '4120310',
  },
  project: {
    entity: 'project',
    id: projectId,
    number: '100',
    name: 'Culvert',
    status: 'active',
  },
  site: {
    entity: 'site',
    id: 'site-1',
    projectId,
    name: 'North gate',
    address: 'Skolevegen 8',
    clientName: 'Orkland',
  },
  checkIn: {entity: 'checkIn', siteId: 'site-1', userId, inAt: START_TIME},
  entry: {
    entity: 'timeEntry',
    projectId,
    userId,
    kind: 'work',
    status: 'draft',
    breakMin: 0,
    overtimeMin: 0,
    start: toInstant('2026-04-30', '07:00'),
    end: toInstant('2026-04-30', '14:00'),
  },
  machine: {
    entity: 'machine',
    id: 'machine-1',
    name: 'Volvo',
    type: 'excavator',
    status: 'active',
    operatorClass: 'M2',
    requiresInspection: true,
    dailyTemplateId: 'template-1',
  },
  check: {
    entity: 'checklistRun',
    projectId,
    userId,
    machineId: 'machine-1',
    kind: 'machineDaily',
    templateName: 'Daily',
    status: 'submitted',
    submittedAt: START_TIME,
    answers: [],
  },
  training: {
    entity: 'certificate',
    userId,
    name: 'Operator',
    issuedOn: '2020-01-01',
    operatorClasses: ['M2'],
  },
  inspection: {
    entity: 'certificate',
    machineId: 'machine-1',
    name: 'Inspection',
    isInspection: true,
    issuedOn: '2026-01-01',
    expiresOn: '2027-01-01',
    operatorClasses: [],
  },
  startup: buildForm('startupMeeting', {date: '2025-09-01'}),
  sja: buildForm('sja'),
  round: buildForm('safetyRound'),
  deviation: buildDeviation({dueOn: '2026-05-04'}),
  chemical: {
    entity: 'chemical',
    product: 'Diesel',
    sdsKey: 'diesel.pdf',
    pictograms: [],
    hStatements: [],
    pStatements: [],
  },
};

/**
 * Returns a phone that holds a project without deficiencies, with `changes` applied.
 *
 * @param {Record<string, object | null>} changes Fields by the name of a record. Null removes
 *   the record, and a new name adds one.
 */
export async function createProjectPhone(changes = {}) {
  const phone = await createTestPhone();
  for (const name of Object.keys({...COMPLETE_PROJECT, ...changes})) {
    const {entity, ...record} = {
      id: name,
      ...COMPLETE_PROJECT[name],
      ...changes[name],
    };
    if (changes[name] !== null) {
      phone.server.storeRecord(entity, record);
    }
  }
  await phone.syncRecords();
  return phone;
}
