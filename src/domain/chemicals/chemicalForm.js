import * as yup from 'yup';
import {list, reference, requiredText, text} from '../validation';
import {getSignalLevel} from './chemical';

/** @typedef {import('@api/types').Schemas['DataSheetLabel']} DataSheetLabel */

const EMPTY_LABEL = {
  product: '',
  supplier: '',
  revisedOn: '',
  signalWord: '',
  pictograms: [],
  hStatements: [],
  pStatements: [],
};
const LABEL_FIELDS = Object.keys(EMPTY_LABEL);

export const chemicalFormSchema = yup.object({
  product: requiredText,
  supplier: text,
  revisedOn: reference,
  hStatements: list,
  pStatements: list,
  sdsKey: reference,
});

export const statementFormSchema = yup.object({text: requiredText});

/** @param {Partial<import('./chemical').Chemical>} chemical */
export function toChemicalFormValues(chemical) {
  return {
    ...EMPTY_LABEL,
    sdsKey: '',
    fileName: '',
    ...chemical,
    signalWord: getSignalLevel(chemical),
  };
}

/** @param {DataSheetLabel} label */
export function listEmptyFields(label) {
  return LABEL_FIELDS.filter(field => !label[field]?.length);
}

export function hasLabelValues(values) {
  return listEmptyFields(values).length < LABEL_FIELDS.length;
}

/**
 * Returns `values` with the label of a data sheet. Only `product` and `supplier` are kept if it lacks them:
 * the date and the hazards of an earlier revision must not be attributed to this one.
 *
 * @param {DataSheetLabel} label
 */
export function applyLabel(values, label) {
  return {
    ...values,
    ...EMPTY_LABEL,
    ...label,
    product: label.product || values.product,
    supplier: label.supplier || values.supplier,
  };
}
