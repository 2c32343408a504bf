import {HOUR_MS, toIsoString} from '@domain/calendar';

const markText = field => number => ({[field]: `marker-${number}`});

/**
 * Every entity that the app writes through the outbox.
 *
 * - `role` may write it, and `weight` says how often it is chosen.
 * - `getMarker` returns a field with a value that identifies one write.
 * - `createFields` takes a `WorkContext`. Values are drawn from small ranges, so that some writes
 *   overlap or repeat another and are refused.
 * - Only the owner changes a record if `isPersonal`, nobody if `isImmutable`, and nobody deletes it if `isPermanent`.
 */
export const ENTITIES = {
  company: {role: 'admin', getMarker: markText('name'), isPermanent: true},
  project: {
    role: 'supervisor',
    weight: 3,
    getMarker: markText('name'),
    createFields: ({random}) => ({
      number: String(random.drawInteger(1, 5)),
      status: 'active',
    }),
  },
  job: {
    role: 'supervisor',
    getMarker: markText('title'),
    createFields: async context => ({
      projectId: await context.pickId('project'),
      status: 'open',
    }),
  },
  timeEntry: {
    weight: 4,
    isPersonal: true,
    getMarker: markText('note'),
    async createFields(context) {
      const start = context.now - context.random.drawInteger(48, 100) * HOUR_MS;
      return {
        userId: context.user.id,
        projectId: await context.pickId('project'),
        kind: 'work',
        start: toIsoString(start),
        end: toIsoString(start + 5 * HOUR_MS),
        breakMin: 0,
        status: 'draft',
      };
    },
  },
  timeBankAdjustment: {
    role: 'admin',
    isImmutable: true,
    getMarker: markText('reason'),
    createFields: async context => ({
      userId: await context.pickId('user'),
      kind: 'correction',
      date: context.today,
      amountMin: 30,
    }),
  },
  rateTable: {
    role: 'admin',
    getMarker: number => ({perKm: 10 + number}),
    createFields: ({random}) => ({
      year: random.drawInteger(2090, 2092),
      perPassengerKm: 1,
      dayTrip6to12h: 200,
      dayTripOver12h: 400,
      overnightPerDay: 700,
    }),
  },
  trip: {
    weight: 2,
    isPersonal: true,
    getMarker: markText('purpose'),
    createFields: ({user, today, random}) => ({
      userId: user.id,
      date: today,
      startTime: '07:00',
      endTime: random.drawElement(['09:00', '15:00']),
      from: 'Orkanger',
      to: 'Hitra',
      km: 80,
      status: 'draft',
    }),
  },
  wageType: {
    role: 'admin',
    getMarker: markText('number'),
    createFields: ({random}) => ({
      kind: random.drawElement(['ordinaryHours', 'mileage']),
    }),
  },
  payrollExport: {
    role: 'admin',
    isImmutable: true,
    getMarker: number => ({
      from: `${2100 + number}-01-01`,
      to: `${2100 + number}-01-31`,
    }),
    createFields: ({time}) => ({exportedAt: time}),
  },
  chemical: {
    role: 'admin',
    getMarker: markText('product'),
    createFields: async context => ({
      pictograms: [],
      hStatements: [],
      pStatements: [],
      sdsKey: await context.addFile('pdf'),
    }),
  },
  checklistTemplate: {
    role: 'supervisor',
    getMarker: markText('name'),
    createFields: () => ({
      kind: 'checklist',
      items: [{id: 'rails', text: 'Guard rails'}],
    }),
  },
  machine: {
    role: 'supervisor',
    weight: 2,
    getMarker: markText('name'),
    createFields: async context => ({
      status: 'active',
      photoKey: await context.addFile('jpg'),
    }),
  },
  maintenance: {
    isPersonal: true,
    getMarker: markText('description'),
    createFields: async context => ({
      userId: context.user.id,
      machineId: await context.pickId('machine'),
      date: context.today,
      createdAt: context.time,
    }),
  },
  certificate: {
    getMarker: markText('name'),
    createFields: async context => ({
      userId: context.user.id,
      issuedOn: context.today,
      photoKey: await context.addFile('jpg'),
    }),
  },
  safetyForm: {
    weight: 2,
    getMarker: markText('notes'),
    createFields: async context => ({
      userId: context.user.id,
      createdAt: context.time,
      kind: 'startupMeeting',
      projectId: await context.pickId('project'),
      date: context.today,
      steps: [],
      findings: [],
      agenda: [],
      participantIds: [await context.pickId('user')],
      externalParticipants: [],
      status: 'draft',
    }),
  },
  deviation: {
    weight: 3,
    isPersonal: true,
    isPermanent: true,
    getMarker: markText('title'),
    createFields: async context => ({
      userId: context.user.id,
      type: context.random.drawElement(['hazard', 'incident']),
      projectId: await context.pickId('project'),
      occurredAt: context.time,
      photoKeys: context.random.drawBoolean()
        ? [await context.addFile('jpg')]
        : [],
      status: 'open',
    }),
  },
  deviationEvent: {
    isImmutable: true,
    getMarker: markText('text'),
    createFields: async context => ({
      deviationId: await context.pickId('deviation'),
      kind: 'comment',
      createdAt: context.time,
      photoKeys: [await context.addFile('jpg')],
    }),
  },
  site: {
    role: 'supervisor',
    getMarker: markText('name'),
    createFields: async context => ({
      projectId: await context.pickId('project'),
      lat: 63,
      lng: 10,
    }),
  },
  guest: {
    role: 'supervisor',
    getMarker: markText('name'),
    createFields: () => ({kind: 'visitor'}),
  },
  rollCall: {
    role: 'supervisor',
    isImmutable: true,
    getMarker: markText('note'),
    createFields: async context => ({
      siteId: await context.pickId('site'),
      startedAt: context.time,
      finishedAt: context.time,
      people: [{id: context.user.id, name: context.user.name}],
    }),
  },
};
