import * as yup from 'yup';
import {createBirthDateSchema, formatBirthDate} from '../birthDate';
import {getChangedValues} from '../formValues';
import {decimal, requiredText, text} from '../validation';
import {emailAddress} from './credentials';

/** @typedef {import('@api/types').Schemas['User']} User */

export const NEW_USER = {
  role: 'worker',
  language: 'nb',
  contractHoursPerDay: 7.5,
};

export function createUserFormSchema(today) {
  return yup.object({
    name: requiredText,
    email: emailAddress.max(320),
    phone: text,
    employeeNumber: text.max(50),
    contractHoursPerDay: decimal
      .required()
      .min(0.25)
      .max(24, 'errors.invalid_hours_per_day'),
    contractStartsOn: yup.string().transform(date => date || undefined),
    birthDate: createBirthDateSchema(today),
    hmsCardNumber: text,
  });
}

/**
 * @param {Partial<User>} user
 * @param {(value: number) => string} formatNumberInput
 */
export function toUserFormValues(user, formatNumberInput) {
  return {
    name: user.name ?? '',
    email: user.email ?? '',
    phone: user.phone ?? '',
    role: user.role,
    language: user.language,
    employeeNumber: user.employeeNumber ?? '',
    contractHoursPerDay: formatNumberInput(user.contractHoursPerDay),
    contractStartsOn: '',
    birthDate: formatBirthDate(user.birthDate),
    hmsCardNumber: user.hmsCardNumber ?? '',
  };
}

/** Returns the request fields for the cast form `values` that differ from `originalValues`. */
export function getChangedUserFields(values, originalValues = {}) {
  const fields = getChangedValues(values, originalValues);
  return fields.birthDate === '' ? {...fields, birthDate: null} : fields;
}
