import {sumBy} from '@utils/collections';
import {text} from './validation';

// The last weight is the check digit's: the weighted sum of a valid number is divisible by 11.
const WEIGHTS = [3, 2, 7, 6, 5, 4, 3, 2, 1];

/** Returns the nine digits of a Norwegian organisation number or VAT number, or null if it is invalid. */
export function parseOrgNumber(typed) {
  const digits = /^(?:NO)?(\d{9})(?:MVA)?$/i.exec(
    typed.replace(/\s/g, ''),
  )?.[1];
  if (!digits) {
    return null;
  }
  const weightedSum = sumBy(
    [...WEIGHTS.entries()],
    ([index, weight]) => weight * Number(digits[index]),
  );
  return weightedSum % 11 === 0 ? digits : null;
}

/** An organisation number as people type it, cast to nine digits or the empty string. */
export const orgNumber = text
  .transform(typed => parseOrgNumber(typed) ?? typed)
  .test(
    'orgNumber',
    'errors.invalid_org_number',
    value => !value || parseOrgNumber(value) !== null,
  );
