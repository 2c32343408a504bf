import {clamp} from 'date-fns/clamp';
import {
  addDays,
  addMinutes,
  HOUR_MS,
  listDates,
  toInstant,
} from '@domain/calendar';
import {isWorkingDay} from '@domain/workingDays';

const HISTORY_DAY_COUNT = 4;
const ARRIVAL_MINUTES = [-2, 3, 4, 9, 12, 21, 34];
const METHODS = ['qr', 'gps', 'qr', 'qr', 'manual'];

const SITES = {
  school: {
    projectNumber: 'P-102',
    name: 'Solbakken skole',
    address: 'Skolevegen 8, Orkanger',
    clientName: 'Solbakken Eiendom KF',
    lat: 63.3072,
    lng: 9.8506,
  },
  culvert: {
    projectNumber: '100',
    name: 'Fv. 714 Gjølme',
    address: 'Gjølme, Orkanger',
    clientName: 'Kystvegen Utbygging AS',
    lat: 63.3115,
    lng: 9.8265,
    radiusM: 400,
  },
  barn: {
    projectNumber: 'P-208',
    name: 'Nordli gård',
    address: 'Nordlivegen 12',
    lat: 63.2368,
    lng: 9.7889,
  },
  quay: {
    projectNumber: 'P-215',
    name: 'Sandstad kai',
    address: 'Sandstad, Hitra',
    clientName: 'Øyhavn Drift AS',
    lat: 63.5213,
    lng: 9.0937,
  },
};

// Kari is in no crew, so that her login starts the day with a scan.
const CREWS = {
  school: ['jan', 'ola', 'lukasz', 'amina', 'eirik'],
  culvert: ['silje', 'marek', 'oystein'],
};

const GUESTS = [
  {
    name: 'Geir Solem',
    phone: '68 05 00 41',
    employer: 'Solem Elektro AS',
    orgNumber: '999999964',
    birthDate: '1979-03-14',
    hmsCardNumber: '5230417',
  },
  {name: 'Tomasz Nowak', phone: '68 05 00 42', employer: 'Fjordrør AS'},
  {
    kind: 'visitor',
    name: 'Hanne Rise',
    phone: '68 05 00 43',
    employer: 'Solbakken Eiendom KF',
  },
];

/** Returns 07:00 today, clamped to 2–12 hours ago, so that no stay is in the future or over 16 hours. */
function getShiftStart(today) {
  return clamp(toInstant(today, '07:00'), {
    start: Date.now() - 12 * HOUR_MS,
    end: Date.now() - 2 * HOUR_MS,
  }).getTime();
}

function listCheckIns(site, personIndex, today) {
  const delayMin = ARRIVAL_MINUTES[personIndex];
  const arrival = {
    siteId: site.id,
    method: METHODS[personIndex],
    qrToken: site.qrToken,
    lat: site.lat + 0.0003,
    lng: site.lng,
  };
  const earlierStays = listDates(
    addDays(today, -HISTORY_DAY_COUNT),
    addDays(today, -1),
  )
    .filter(isWorkingDay)
    .map(date => ({
      ...arrival,
      inAt: addMinutes(toInstant(date, '06:55'), delayMin),
      outAt: addMinutes(toInstant(date, '15:10'), delayMin * 2),
    }));
  const inAt = addMinutes(getShiftStart(today), delayMin);
  return [...earlierStays, {...arrival, inAt}];
}

async function seedGuestsAndForgottenStay({people, today}, site) {
  const [electrician, , visitor] = await people.ola.saveRecords(
    'guest',
    GUESTS,
  );
  const arrival = {siteId: site.id, method: 'qr', qrToken: site.qrToken};
  const shiftStart = getShiftStart(today);
  await people.ola.saveRecords('checkIn', [
    {...arrival, guestId: electrician.id, inAt: addMinutes(shiftStart, 45)},
    {...arrival, guestId: visitor.id, inAt: addMinutes(shiftStart, 90)},
  ]);
  await people.tor.saveRecord('checkIn', {
    ...arrival,
    inAt: toInstant(addDays(today, -1), '07:06'),
  });
}

function seedDrill({people, today}, site) {
  const date = addDays(today, -21);
  const startedAt = toInstant(date, '10:00');
  return people.ola.saveRecord('rollCall', {
    siteId: site.id,
    startedAt,
    finishedAt: addMinutes(startedAt, 6),
    note: 'Brannøvelse. Alle møtte ved porten.',
    people: CREWS.school.map((key, index) => ({
      id: people[key].user.id,
      name: people[key].user.name,
      phone: people[key].user.phone,
      inAt: toInstant(date, '07:00'),
      accountedAt: addMinutes(startedAt, index + 1),
    })),
  });
}

/** @param {import('./index').Seed} seed */
export async function seedSites(seed) {
  const {people, projects, today} = seed;
  const records = await people.ola.saveRecords(
    'site',
    Object.values(SITES).map(({projectNumber, ...site}) => ({
      ...site,
      projectId: projects[projectNumber].id,
    })),
  );
  const sites = Object.fromEntries(
    Object.keys(SITES).map((key, index) => [key, records[index]]),
  );
  await Promise.all([
    ...Object.entries(CREWS).flatMap(([siteKey, crew]) =>
      crew.map((key, index) =>
        people[key].saveRecords(
          'checkIn',
          listCheckIns(sites[siteKey], index, today),
        ),
      ),
    ),
    seedGuestsAndForgottenStay(seed, sites.school),
    seedDrill(seed, sites.school),
  ]);
  return {sites};
}
