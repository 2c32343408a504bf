import {
  addDays,
  addMinutes,
  getIsoWeek,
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

/** @param {import('./index').Seed} seed */
export async function seedHours(seed) {
  const {people, today} = seed;
  const users = Object.values(people).map(session => session.user);
  await people.ingrid.saveRecords(
    'timeEntry',
    users.flatMap((user, index) => listEntries(seed, user, index)),
  );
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
