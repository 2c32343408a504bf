import * as yup from 'yup';
import {createBirthDateSchema, formatBirthDate} from '../birthDate';
import {orgNumber} from '../orgNumber';
import {requiredText, text} from '../validation';

export function createGuestFormSchema(today) {
  return yup.object({
    name: requiredText,
    phone: text,
    employer: text,
    orgNumber,
    birthDate: createBirthDateSchema(today),
    hmsCardNumber: text,
  });
}

export function toGuestFormValues(guest) {
  return {
    id: guest.id,
    version: guest.version,
    kind: guest.kind ?? 'subcontractor',
    name: guest.name ?? '',
    phone: guest.phone ?? '',
    employer: guest.employer ?? '',
    orgNumber: guest.orgNumber ?? '',
    birthDate: formatBirthDate(guest.birthDate),
    hmsCardNumber: guest.hmsCardNumber ?? '',
  };
}

/** @param {object} values Cast by the schema of `createGuestFormSchema`. */
export function toGuest(values) {
  return {...values, birthDate: values.birthDate || undefined};
}
