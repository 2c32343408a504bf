import {isValid} from 'date-fns/isValid';
import {parseISO} from 'date-fns/parseISO';
import {text} from './validation';

const FIRST_BIRTH_DATE = '1900-01-01';
const DAY_FIRST_PATTERNS = [
  /^(\d{1,2})[\s.,/-]+(\d{1,2})[\s.,/-]+(\d{4}|\d{2})$/,
  /^(\d{2})(\d{2})(\d{4}|\d{2})$/,
];

function listCandidateDates(typed) {
  const match = DAY_FIRST_PATTERNS.map(pattern => pattern.exec(typed)).find(
    Boolean,
  );
  if (!match) {
    return /^\d{4}-\d{2}-\d{2}$/.test(typed) ? [typed] : [];
  }
  const [, day, month, year] = match;
  const years = year.length === 2 ? [`20${year}`, `19${year}`] : [year];
  return years.map(
    fullYear => `${fullYear}-${month.padStart(2, '0')}-${day.padStart(2, '0')}`,
  );
}

/** Parses `31.01.1990`, `31.1.90`, `310190` or `1990-01-31`. Returns null for anything else, or a future date. */
export function parseBirthDate(typed, today) {
  const isPossible = date =>
    date >= FIRST_BIRTH_DATE && date <= today && isValid(parseISO(date));
  return listCandidateDates(typed.trim()).find(isPossible) ?? null;
}

/** Formats a date for a text field, as `31.01.1990`. */
export function formatBirthDate(date) {
  return date ? date.split('-').reverse().join('.') : '';
}

/** A birth date as people type it, cast to YYYY-MM-DD or the empty string. */
export function createBirthDateSchema(today) {
  return text
    .transform(typed => parseBirthDate(typed, today) ?? typed)
    .test(
      'birthDate',
      'errors.invalid_birth_date',
      date => !date || parseBirthDate(date, today) !== null,
    );
}
