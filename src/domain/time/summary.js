import {sumBy} from '@utils/collections';
import {getMinutesUntil} from './clock';

/** Totals `entries`. A running entry counts as worked up to `now`, and earns overtime when it ends. */
export function summarizeEntries(entries, now) {
  const sumMinutes = isIncluded =>
    sumBy(entries.filter(isIncluded), entry => getMinutesUntil(entry, now));
  return {
    workedMin: sumMinutes(entry => entry.kind === 'work'),
    absenceMin: sumMinutes(entry => entry.kind !== 'work'),
    overtimeMin: sumBy(entries, entry => entry.overtimeMin),
  };
}
