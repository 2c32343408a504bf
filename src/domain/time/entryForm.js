import * as yup from 'yup';
import {
  addDays,
  addMinutes,
  countDaysBetween,
  getOsloDate,
  getOsloTime,
  listDates,
  toInstant,
} from '../calendar';
import {decimal, reference, text, timeOfDay} from '../validation';
import {isWorkingDay} from '../workingDays';
import {getDurationMinutes, getEntryDate} from './entries';
import {getContractMinutes} from './overtime';

const DEFAULT_START_TIME = '07:00';
const MAX_ABSENCE_DAY_COUNT = 366;

const schema = yup.object({
  projectId: reference.when('kind', {
    is: 'work',
    then: field => field.required('errors.project_required'),
  }),
  jobId: reference,
  start: timeOfDay.required(),
  end: timeOfDay.required(),
  lastDate: yup
    .string()
    .test(
      'period',
      'errors.invalid_absence_period',
      (lastDate, {parent}) =>
        !lastDate ||
        parent.kind === 'work' ||
        (countDaysBetween(parent.date, lastDate) < MAX_ABSENCE_DAY_COUNT &&
          listEntryDates(parent).length > 0),
    ),
  breakMin: decimal.integer().min(0).default(0),
  openBreakMin: decimal
    .integer()
    .min(0)
    .when(['isOnBreak', 'end'], ([isOnBreak, end], field) =>
      isOnBreak && end ? field.required('errors.open_break_required') : field,
    ),
  note: text,
});

const timesSchema = schema.omit(['projectId']);

/** A running entry may be edited without an end time, and then keeps running. */
export function createEntryFormSchema({isEndRequired}) {
  return isEndRequired ? schema : schema.shape({end: timeOfDay});
}

/** Returns a draft entry that covers the contract hours of `user` on `date`. */
export function createDefaultEntry({id, user, date}) {
  const start = toInstant(date, DEFAULT_START_TIME);
  return {
    id,
    userId: user.id,
    kind: 'work',
    start,
    end: addMinutes(start, getContractMinutes(user, date)),
    breakMin: 0,
    note: '',
    status: 'draft',
  };
}

/** @param {import('./entries').TimeEntry} entry */
export function toEntryFormValues(entry) {
  return {
    id: entry.id,
    version: entry.version,
    kind: entry.kind,
    date: getEntryDate(entry),
    lastDate: '',
    start: getOsloTime(entry.start),
    end: entry.end ? getOsloTime(entry.end) : '',
    breakMin: String(entry.breakMin),
    isOnBreak: Boolean(entry.breakStartedAt),
    openBreakMin: '',
    projectId: entry.projectId ?? '',
    jobId: entry.jobId ?? '',
    note: entry.note,
  };
}

/** Returns the dates that get an entry: an absence over a period gets one per working day. */
export function listEntryDates({kind, date, lastDate}) {
  const isPeriod = kind !== 'work' && lastDate && lastDate !== date;
  return isPeriod ? listDates(date, lastDate).filter(isWorkingDay) : [date];
}

/** Keeps an unedited instant, which a date and time cannot name in the hour that autumn repeats. */
function resolveInstant(date, time, storedInstant) {
  const isUnedited =
    storedInstant &&
    getOsloDate(storedInstant) === date &&
    getOsloTime(storedInstant) === time;
  return isUnedited ? storedInstant : toInstant(date, time);
}

/** Keeps an unedited range, whose end date the times cannot imply if it lasts 24 hours or spans a clock change. */
function resolveEnd(entry, start, values) {
  if (
    start === entry.start &&
    entry.end &&
    getOsloTime(entry.end) === values.end
  ) {
    return entry.end;
  }
  const endDate = addDays(values.date, values.end < values.start ? 1 : 0);
  return resolveInstant(endDate, values.end, entry.end);
}

/**
 * Applies form values, cast by `createEntryFormSchema`, to `entry`.
 * An end time before the start time is on the next day. `openBreakMin` ends a break in progress.
 */
export function applyEntryFormValues(entry, values) {
  const {id, version, kind, date, breakMin, openBreakMin, note} = values;
  const isWork = kind === 'work';
  const edited = {
    ...entry,
    id,
    version,
    kind,
    breakMin: breakMin + (openBreakMin ?? 0),
    breakStartedAt:
      openBreakMin === undefined ? entry.breakStartedAt : undefined,
    note,
    projectId: isWork ? values.projectId : undefined,
    jobId: isWork ? values.jobId : undefined,
    start: resolveInstant(date, values.start, entry.start),
  };
  if (!values.end) {
    return edited;
  }
  const end = resolveEnd(entry, edited.start, values);
  const status = entry.status === 'running' ? 'draft' : entry.status;
  return {...edited, end, status};
}

/** Returns what the typed values would save, or null while they are incomplete or invalid. */
export function previewEntryFormValues(entry, typedValues) {
  if (!timesSchema.isValidSync(typedValues)) {
    return null;
  }
  const values = timesSchema.cast(typedValues);
  const durationMin = getDurationMinutes(applyEntryFormValues(entry, values));
  const dayCount = listEntryDates(values).length;
  const endsNextDay = values.end < values.start;
  return durationMin > 0 ? {durationMin, dayCount, endsNextDay} : null;
}
