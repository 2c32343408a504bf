// Building blocks for form schemas. A message is a translation key, or `{key, values}`.
import * as yup from 'yup';
import {parseDecimal, parseTimeOfDay} from './input';

export const MAX_TEXT_LENGTH = 10_000;
const MAX_LIST_LENGTH = 500;

function createLimitMessage(key) {
  return ({min, max}) => ({key, values: {min, max}});
}

yup.setLocale({
  mixed: {required: 'errors.required', notType: 'errors.invalid_value'},
  string: {
    max: createLimitMessage('errors.max_length'),
    email: 'errors.invalid_email',
  },
  number: {
    min: createLimitMessage('errors.min_value'),
    max: createLimitMessage('errors.max_value'),
    integer: 'errors.not_integer',
  },
  array: {max: createLimitMessage('errors.max_items')},
});

export const text = yup.string().trim().max(MAX_TEXT_LENGTH).default('');

export const requiredText = text.required();

/** A number as people type it. An empty field is undefined. */
export const decimal = yup
  .number()
  .transform((value, typed) => {
    if (typeof typed !== 'string') {
      return value;
    }
    return typed.trim() ? parseDecimal(typed) : undefined;
  })
  .typeError('errors.not_number');

/** A `decimal` that often runs to thousands, where `4.218` or `4,218` must not be read as 4. */
export const largeDecimal = decimal.test(
  'separator',
  'errors.thousands_separator',
  (_value, {originalValue}) => !/[.,]\d{3}/.test(originalValue),
);

/** A time of day as people type it, cast to HH:mm. */
export const timeOfDay = yup
  .string()
  .transform(typed => parseTimeOfDay(typed) ?? typed)
  .test('time', 'errors.not_time', time => !time || !!parseTimeOfDay(time));

/** The id of another record. No selection is undefined. */
export const reference = yup.string().transform(id => id || undefined);

export const list = yup.array().max(MAX_LIST_LENGTH);
