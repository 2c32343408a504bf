import {HOUR_MS, toIsoString, toTimestamp} from '../calendar';
import {sortByName} from './crew';

/** @typedef {import('@api/types').Schemas['RollCall']} RollCall */

const MAX_IDLE_MS = HOUR_MS;

/** @returns {RollCall} */
export function startRollCall({id, siteId, userId}, now) {
  return {id, siteId, userId, startedAt: toIsoString(now), people: []};
}

/** An abandoned roll call expires, so that its `accountedAt` values are not reused in a later evacuation. */
export function canResumeRollCall({startedAt, people}, now) {
  return [startedAt, ...people.map(person => person.accountedAt)].some(
    instant => instant && now - toTimestamp(instant) < MAX_IDLE_MS,
  );
}

/** Adds those of `people` who are not yet listed. Nobody is ever removed. */
export function addPeople(rollCall, people) {
  const peopleById = new Map(
    [...people, ...rollCall.people].map(person => [person.id, person]),
  );
  return {...rollCall, people: sortByName([...peopleById.values()])};
}

/** @param {import('./crew').Stay} stay */
export function toRollCallPerson({person, inAt}) {
  const {id, kind, name, phone, employer} = person;
  return {id, name, phone, inAt, ...(kind !== 'employee' && {employer})};
}

export function togglePerson(rollCall, personId, now) {
  const people = rollCall.people.map(person => {
    const accountedAt = person.accountedAt ? undefined : toIsoString(now);
    return person.id === personId ? {...person, accountedAt} : person;
  });
  return {...rollCall, people};
}

export function listMissingPeople({people}) {
  return people.filter(person => !person.accountedAt);
}

export function listAccountedPeople({people}) {
  return people.filter(person => person.accountedAt);
}

export function listPeopleByStatus(rollCall) {
  return [...listMissingPeople(rollCall), ...listAccountedPeople(rollCall)];
}

/** Returns the tone, icon and label of a roll call's outcome. */
export function describeOutcome(t, rollCall) {
  const count = listMissingPeople(rollCall).length;
  return count > 0
    ? {
        tone: 'danger',
        icon: 'account-alert-outline',
        label: t('sites.rollCall.missingCount', {count}),
      }
    : {
        tone: 'success',
        icon: 'check',
        label: t('sites.rollCall.nobodyMissing'),
      };
}
