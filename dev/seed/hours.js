import {
  addDays,
  addMinutes,
  getIsoWeek,
  getOsloDate,
  isInPeriod,
  listDates,
  toInstant,
} from '@domain/calendar';
import {isWorkingDay} from '@domain/workingDays';

const WEEK_COUNT = 8;
const BREAK_MIN = 30;
const PROJECT_NUMBERS = ['P-102', '100', 'P-102', 'P-208'];
const EXTRA_MINUTES = [0, 90, 30, 0, 0, 45, 0, 0, 120, 0, 15];

/** Last week waits for approval, though some people have not submitted it. */
function getStatus(date, today, personIndex) {
  const monday = getIsoWeek(today).firstDate;
  if (date < addDays(monday, -7)) {
    return 'approved';
  }
  return date < monday && personIndex % 6 !== 0 ? 'submitted' : 'draft';
}

function listEntries({today, projects, jobs}, user, personIndex) {
  const latestFirst = listDates(
    addDays(today, -7 * WEEK_COUNT),
    addDays(today, -1),
  )
    .filter(isWorkingDay)
    .reverse();
  return latestFirst.map((date, dayIndex) => {
    const start = toInstant(date, '07:00');
    const contractMin = user.contractHoursPerDay * 60;
    const entry = {
      userId: user.id,
      start,
      status: getStatus(date, today, personIndex),
    };
    if (dayIndex === 8 + personIndex) {
      return {...entry, kind: 'timeOff', end: addMinutes(start, contractMin)};
    }
    const projectIndex =
      (personIndex + 1 + Math.floor(dayIndex / 2)) % PROJECT_NUMBERS.length;
    const projectId = projects[PROJECT_NUMBERS[projectIndex]].id;
    const extraMin =
      EXTRA_MINUTES[(personIndex * 4 + dayIndex) % EXTRA_MINUTES.length];
    return {
      ...entry,
      projectId,
      jobId: jobs.find(job => job.projectId === projectId)?.id,
      end: addMinutes(start, contractMin + extraMin + BREAK_MIN),
      breakMin: BREAK_MIN,
    };
  });
}

/** Gives last week something to review: Jan has a day that breaks the limits, and Per's hours are sent back. */
function addExceptions(entries, {people, today}) {
  const lastWeek = getIsoWeek(addDays(today, -7));
  const listLastWeek = ({user}) =>
    entries.filter(
      ({userId, start}) =>
        userId === user.id && isInPeriod(getOsloDate(start), lastWeek),
    );
  const longDay = listLastWeek(people.jan).at(-2);
  longDay.end = addMinutes(longDay.start, 15 * 60);
  longDay.note = 'Vannlekkasje, måtte bli ferdig';
  for (const entry of listLastWeek(people.per)) {
    entry.status = 'rejected';
    entry.rejectReason = 'Tirsdag var du på Hitra kai. Bytt prosjekt.';
  }
}

/** @param {import('./index').Seed} seed */
export async function seedHours(seed) {
  const {people, today} = seed;
  const users = Object.values(people).map(session => session.user);
  const entries = users.flatMap((user, index) =>
    listEntries(seed, user, index),
  );
  addExceptions(entries, seed);
  await people.ingrid.saveRecords('timeEntry', entries);
  await people.ingrid.saveRecords(
    'timeBankAdjustment',
    users.map((user, index) => ({
      userId: user.id,
      kind: 'openingBalance',
      date: addDays(today, -7 * WEEK_COUNT),
      amountMin: 60 + index * 30,
      reason: 'Overført fra forrige system',
    })),
  );
}
