import {addDays, listDates} from '@domain/calendar';
import {getYear} from '@domain/trips/trips';
import {isWorkingDay} from '@domain/workingDays';

const HITRA = {
  to: 'Hitra',
  km: 164,
  startTime: '06:30',
  endTime: '15:00',
  purpose: 'Befaring av kaifront',
  projectNumber: 'P-215',
};
const SUPPLIER = {
  to: 'Heimdal',
  km: 76.5,
  trailerKm: 76.5,
  startTime: '07:15',
  endTime: '09:45',
  purpose: 'Hente drensrør og kummer',
  projectNumber: 'P-102',
};
const FARM = {
  to: 'Nordli gård',
  km: 58,
  forestRoadKm: 12,
  startTime: '07:00',
  endTime: '11:30',
  purpose: 'Utstikking av gjødselkum',
  projectNumber: 'P-208',
};
const COURSE = {
  to: 'Oppdal',
  km: 206,
  startTime: '06:00',
  endTime: '19:00',
  nightCount: 2,
  lodging: 'hotel',
  providedMeals: [['breakfast'], ['breakfast', 'lunch']],
  purpose: 'Kurs i grøftesikring',
};

/** Each is a person, the number of working days before today, a trip and its status. */
const TRIPS = [
  ['kari', 1, FARM, 'draft'],
  [
    'kari',
    2,
    {...HITRA, passengers: 1, passengerNames: 'Per Holm'},
    'submitted',
  ],
  ['kari', 3, SUPPLIER, 'approved'],
  ['kari', 12, COURSE, 'approved'],
  ['kari', 17, HITRA, 'approved'],
  ['kari', 30, SUPPLIER, 'approved'],
  ['jan', 4, COURSE, 'submitted'],
  ['jan', 15, FARM, 'approved'],
  ['marek', 2, {...HITRA, passengers: 2}, 'submitted'],
  [
    'per',
    3,
    {...FARM, km: 580, rejectReason: 'Sjekk antall kilometer.'},
    'rejected',
  ],
  ['ola', 1, HITRA, 'submitted'],
  ['ola', 20, SUPPLIER, 'approved'],
];

/** Copies the latest preloaded rates to each later year, so that the seed works on any date. */
async function extendRateTables(admin, today) {
  const tables = await admin.pullRecords('rateTable');
  const [{id, version, ...latest}] = tables.sort(
    (first, second) => second.year - first.year,
  );
  await admin.saveRecords(
    'rateTable',
    Array.from({length: getYear(today) - latest.year}, (_, index) => ({
      ...latest,
      year: latest.year + index + 1,
    })),
  );
}

/** @param {import('./index').Seed} seed */
export async function seedTrips({people, projects, today}) {
  await extendRateTables(people.ingrid, today);
  const workingDays = listDates(addDays(today, -70), addDays(today, -1)).filter(
    isWorkingDay,
  );
  await people.ingrid.saveRecords(
    'trip',
    TRIPS.map(([person, ageInDays, trip, status]) => {
      const {projectNumber, nightCount, ...fields} = trip;
      const date = workingDays.at(-ageInDays);
      return {
        ...fields,
        userId: people[person].user.id,
        projectId: projects[projectNumber]?.id,
        from: 'Orkanger',
        date,
        overnight: Boolean(nightCount),
        endDate: nightCount && addDays(date, nightCount),
        status,
      };
    }),
  );
}
