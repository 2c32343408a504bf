// Working-time limits under arbeidsmiljøloven §§ 10-6, 10-8 and 10-9.

/**
 * @typedef {object} Limits
 * @property {number} dailyWorkMin The most work in 24 hours.
 * @property {number} dailyRestMin The shortest continuous rest in 24 hours.
 * @property {number} weeklyRestMin The shortest continuous rest in 7 days.
 * @property {{dayCount: number, limitMin: number}[]} overtime The most statutory overtime in any `dayCount` days.
 */

/**
 * A limit that is broken, or for `overtimeNear` almost reached.
 *
 * @typedef {object} Flag
 * @property {'dailyWork' | 'dailyRest' | 'weeklyRest' | 'noBreak' | 'shortBreak' | 'overtimeNear' | 'overtimeExceeded'} kind
 * @property {string} date The date of the work that causes it.
 * @property {number} limitMin
 * @property {number} [actualMin] The rest or the overtime.
 * @property {number} [dayCount] The window of an overtime limit.
 */

const HOUR_MIN = 60;

/** @type {Record<'statutory' | 'unionAgreement', Limits>} */
export const LIMITS = {
  statutory: {
    dailyWorkMin: 13 * HOUR_MIN,
    dailyRestMin: 11 * HOUR_MIN,
    weeklyRestMin: 35 * HOUR_MIN,
    overtime: [
      {dayCount: 7, limitMin: 10 * HOUR_MIN},
      {dayCount: 28, limitMin: 25 * HOUR_MIN},
      {dayCount: 364, limitMin: 200 * HOUR_MIN},
    ],
  },
  unionAgreement: {
    dailyWorkMin: 16 * HOUR_MIN,
    dailyRestMin: 8 * HOUR_MIN,
    weeklyRestMin: 28 * HOUR_MIN,
    overtime: [
      {dayCount: 7, limitMin: 20 * HOUR_MIN},
      {dayCount: 28, limitMin: 50 * HOUR_MIN},
      {dayCount: 364, limitMin: 300 * HOUR_MIN},
    ],
  },
};

/** Identifies a flag: an overtime flag by its window, any other by its date. */
function getFlagKey({kind, dayCount, date}) {
  return `${kind}/${dayCount ?? date}`;
}

/** Returns the `flags` that are not among `knownFlags`. */
export function listNewFlags(flags, knownFlags) {
  const knownKeys = new Set(knownFlags.map(getFlagKey));
  return flags.filter(flag => !knownKeys.has(getFlagKey(flag)));
}
