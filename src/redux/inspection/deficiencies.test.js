import {createProjectPhone, INSPECTION_SCOPE} from '@dev/testing/inspection';
import {listDeficiencies} from '@domain/inspection/deficiencies';
import {describeDeficiency} from '@domain/inspection/descriptions';
import {createFormatters} from '@translations/formatters';
import {createI18n} from '@translations/i18n';
import {readProjectRecords} from './inspectionReads';

const {today} = INSPECTION_SCOPE;
const i18n = createI18n('en');
const context = {t: i18n.t, format: createFormatters(i18n, today)};

const HOT_WORK = {
  entity: 'certificate',
  userId: 'user-1',
  name: 'Hot work',
  issuedOn: '2021-05-03',
  expiresOn: '2026-05-03',
  operatorClasses: [],
};
const SERVICE = {
  entity: 'maintenance',
  machineId: 'machine-1',
  kind: 'service',
  date: '2025-05-01',
  createdAt: '2025-05-01T10:00:00Z',
  nextServiceOn: '2026-05-01',
};

async function listTexts(changes) {
  const {workspace} = await createProjectPhone(changes);
  const records = await readProjectRecords(workspace.reader, INSPECTION_SCOPE);
  return listDeficiencies(records, today)
    .map(deficiency => describeDeficiency(context, deficiency))
    .map(({title, problem}) => `${title}: ${problem}`);
}

test.each([
  [
    'Volvo: Out of service after a critical fault',
    {check: {answers: [{value: 'notOk', isCritical: true}]}},
  ],
  [
    'Volvo: No valid expert inspection',
    {inspection: {expiresOn: '2026-05-03'}},
  ],
  [
    'Volvo: Check not done: daily',
    {check: {submittedAt: '2026-04-20T05:00:00Z'}},
  ],
  ['Volvo: Service is overdue', {service: SERVICE}],
  ['Kari Nordmann: No valid M2 certificate for Volvo', {training: null}],
  ['Kari Nordmann: Hot work expired 3 May', {hotWork: HOT_WORK}],
  [
    'Kari Nordmann: The crew list lacks: Birth date',
    {user: {birthDate: undefined}},
  ],
  [
    'North gate: The crew list lacks: Construction client',
    {site: {clientName: ''}},
  ],
  ['Crew list: Hours but no check-in: Kari Nordmann', {checkIn: null}],
  ['Crew list: The project has no site to check in on', {site: null}],
  [
    'Loose rail: The deviation was due 1 February',
    {deviation: {occurredAt: '2026-01-05T10:00:00Z', dueOn: '2026-02-01'}},
  ],
  [
    'Incident: Nobody is assigned to the deviation',
    {deviation: {type: 'incident', assigneeId: undefined}},
  ],
  [
    'Trench: SJA of 4 May is still a draft',
    {sja: {title: 'Trench', status: 'draft'}},
  ],
  ['Safety round: None recorded in the period', {round: {date: '2026-04-04'}}],
  ['Startup meeting: None recorded on the project', {startup: null}],
  ['Diesel: No safety data sheet', {chemical: {sdsKey: undefined}}],
])('reports "%s"', async (expected, changes) => {
  expect(await listTexts(changes)).toEqual([expected]);
});

test.each([
  ['a complete project', {}],
  [
    'a renewed certificate',
    {hotWork: HOT_WORK, renewal: {...HOT_WORK, expiresOn: '2031-05-03'}},
  ],
  [
    'the certificate of a former employee',
    {hotWork: HOT_WORK, user: {active: false}},
  ],
  [
    'the certificate of someone outside the project',
    {hotWork: {...HOT_WORK, userId: 'user-2'}},
  ],
  ['an archived machine', {machine: {status: 'archived'}, inspection: null}],
  [
    'a machine on another project',
    {check: {projectId: 'project-2'}, inspection: null},
  ],
  [
    'a period without work or forms',
    {checkIn: null, entry: null, check: null, sja: null},
  ],
])('reports nothing for %s', async (_description, changes) => {
  expect(await listTexts(changes)).toEqual([]);
});
