import * as yup from 'yup';
import {decimal, text} from '../validation';

export const ADJUSTMENT_KINDS = ['payout', 'correction', 'openingBalance'];

const MAX_HOURS = 9999;

function getMagnitudeMinutes({hours, minutes}) {
  return Math.round(hours * 60) + minutes;
}

const amountSchema = yup.object({
  hours: decimal
    .min(0)
    .max(MAX_HOURS)
    .default(0)
    .test(
      'nonzero',
      'errors.adjustment_empty',
      (_hours, {parent}) => getMagnitudeMinutes(parent) !== 0,
    ),
  minutes: decimal.integer().min(0).max(59).default(0),
});

export const adjustmentFormSchema = amountSchema.shape({
  reason: text.required('errors.reason_required'),
});

/** Returns the signed minutes of form values, or 0 while they are invalid. A payout always subtracts. */
export function getAdjustmentMinutes(values) {
  if (!amountSchema.isValidSync(values)) {
    return 0;
  }
  const magnitudeMin = getMagnitudeMinutes(amountSchema.cast(values));
  const isSubtraction =
    values.kind === 'payout' || values.direction === 'subtract';
  return isSubtraction ? -magnitudeMin : magnitudeMin;
}

/** @param {import('@api/types').Schemas['TimeBankAdjustment']} adjustment */
export function toAdjustmentFormValues(adjustment) {
  const {id, userId, kind, date, amountMin, reason} = adjustment;
  const magnitudeMin = Math.abs(amountMin);
  return {
    id,
    userId,
    kind,
    date,
    reason,
    direction: amountMin < 0 ? 'subtract' : 'add',
    hours: String(Math.floor(magnitudeMin / 60) || ''),
    minutes: String(magnitudeMin % 60 || ''),
  };
}

/** @returns {import('@api/types').Schemas['TimeBankAdjustment']} */
export function toAdjustment(values) {
  const {id, userId, kind, date, reason} = values;
  return {
    id,
    userId,
    kind,
    date,
    reason,
    amountMin: getAdjustmentMinutes(values),
  };
}
