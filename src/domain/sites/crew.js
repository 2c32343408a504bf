import {groupBy, listDistinct, sortBy} from '@utils/collections';
import {getOsloDate, isInPeriod} from '../calendar';
import {isBlank, toSortKey} from '../text';
import {isOverlong} from './checkIns';

/**
 * A user or a guest, with the fields of byggherreforskriften § 15.
 *
 * @typedef {object} Person
 * @property {string} id
 * @property {'employee' | 'subcontractor' | 'visitor'} kind
 * @property {string} name
 * @property {string} [phone]
 * @property {string} [birthDate]
 * @property {string} [employer]
 * @property {string} [orgNumber]
 * @property {string} [hmsCardNumber]
 */

/** @typedef {import('./checkIns').CheckIn & {person: Person}} Stay */

/** @typedef {Person & {stays: Stay[], dates: string[], missingFields: string[]}} CrewMember */

export const PERSON_FIELDS = [
  'birthDate',
  'employer',
  'orgNumber',
  'hmsCardNumber',
];
export const SITE_FIELDS = ['address', 'clientName'];

/** The crew list covers those who work on the site, so nothing is required of a visitor. */
export function listMissingPersonFields(person) {
  return person.kind === 'visitor'
    ? []
    : PERSON_FIELDS.filter(field => isBlank(person[field]));
}

export function listMissingSiteFields(site) {
  return SITE_FIELDS.filter(field => isBlank(site[field]));
}

/** Returns the text of one of `PERSON_FIELDS`, which is empty if the value is missing. */
export function formatPersonField(person, field, {formatDate}) {
  const value = person[field] ?? '';
  return value && field === 'birthDate' ? formatDate(value, 'numeric') : value;
}

/** A night shift counts on both its dates. A forgotten check-out adds no date. */
function listStayDates(stay, now) {
  const end = isOverlong(stay, now) ? stay.inAt : (stay.outAt ?? now);
  return [stay.inAt, end].map(getOsloDate);
}

export function sortByName(people) {
  return sortBy(people, ({name}) => toSortKey(name));
}

/**
 * Returns each person who was on site in a period once, in order of name.
 *
 * @param {Stay[]} stays In order of `inAt`.
 * @returns {CrewMember[]}
 */
export function listCrew(stays, {now, ...period}) {
  const listDatesInPeriod = stay =>
    listStayDates(stay, now).filter(date => isInPeriod(date, period));
  const staysByPerson = groupBy(
    stays.filter(stay => listDatesInPeriod(stay).length > 0),
    stay => stay.person.id,
  );
  return sortByName(
    [...staysByPerson.values()].map(ownStays => ({
      ...ownStays[0].person,
      stays: ownStays,
      dates: listDistinct(ownStays.flatMap(listDatesInPeriod)),
      missingFields: listMissingPersonFields(ownStays[0].person),
    })),
  );
}
