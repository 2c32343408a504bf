import * as yup from 'yup';
import {requiredText, text} from './validation';

export const PROJECT_STATUSES = ['active', 'completed', 'archived'];

const FIRST_PROJECT_NUMBER = '100';

export const projectFormSchema = yup.object({
  number: requiredText.max(50),
  name: requiredText,
  address: text,
});

export const jobFormSchema = yup.object({title: requiredText});

/** @param {{number: string, name: string} | null | undefined} project */
export function getProjectLabel(project) {
  return project ? `${project.number} ${project.name}` : '';
}

/** Returns the number after `lastNumber`, as `P-010` follows `P-009`. It is empty unless that ends in a digit. */
export function getNextProjectNumber(lastNumber) {
  if (!lastNumber) {
    return FIRST_PROJECT_NUMBER;
  }
  const [, prefix, digits] = /^(.*?)(\d{1,9})$/.exec(lastNumber) ?? [];
  return digits
    ? prefix + String(Number(digits) + 1).padStart(digits.length, '0')
    : '';
}
