import * as yup from 'yup';
import {addMonths, countDaysBetween} from '../calendar';
import {list, reference, requiredText, text} from '../validation';

const DAYS_PER_MONTH = 365.25 / 12;

/** Common certificates by holder, with the form values that choosing one sets. 0 months is no expiry. */
export const CERTIFICATE_PRESETS = {
  person: {
    machineOperator: {validMonthCount: 0},
    hmsCard: {validMonthCount: 24},
    hotWork: {validMonthCount: 60},
    forklift: {validMonthCount: 0},
    crane: {validMonthCount: 0},
    roadWorks: {validMonthCount: 60},
    firstAid: {validMonthCount: 0},
    electricalSafety: {validMonthCount: 12},
    scaffolding: {validMonthCount: 0},
    fallProtection: {validMonthCount: 0},
    professionalDriver: {validMonthCount: 60},
    pesticides: {validMonthCount: 120},
  },
  machine: {
    inspection: {validMonthCount: 12, isInspection: true},
    conformity: {validMonthCount: 0, isInspection: false},
    roadworthiness: {validMonthCount: 0, isInspection: false},
    calibration: {validMonthCount: 0, isInspection: false},
  },
};

export const certificateFormSchema = yup.object({
  userId: reference.when('machineId', {
    is: undefined,
    then: schema => schema.required('certificates.employeeRequired'),
  }),
  machineId: reference,
  name: requiredText,
  issuer: text,
  number: text,
  issuedOn: yup.string().required(),
  expiresOn: reference
    .when('isInspection', {is: true, then: schema => schema.required()})
    .test(
      'order',
      'errors.expiry_before_issue',
      (expiresOn, {parent}) => !expiresOn || expiresOn >= parent.issuedOn,
    ),
  photoKey: reference,
  operatorClasses: list,
  isInspection: yup.boolean(),
});

/** Returns the expiry date that the form suggests, or the empty string. */
export function getSuggestedExpiry({issuedOn, validMonthCount}) {
  return validMonthCount ? addMonths(issuedOn, validMonthCount) : '';
}

/** @param {Partial<import('./validity').Certificate>} certificate */
export function toCertificateFormValues(certificate) {
  return {
    name: '',
    issuer: '',
    number: '',
    expiresOn: '',
    photoKey: '',
    operatorClasses: [],
    isInspection: false,
    validMonthCount: 0,
    ...certificate,
  };
}

/** Returns the values of `certificate` issued again `today` for the same number of months. */
export function toRenewalFormValues(certificate, today) {
  const {issuedOn, expiresOn = issuedOn} = certificate;
  const values = {
    ...toCertificateFormValues(certificate),
    issuedOn: today,
    validMonthCount: Math.round(
      countDaysBetween(issuedOn, expiresOn) / DAYS_PER_MONTH,
    ),
  };
  return {...values, expiresOn: getSuggestedExpiry(values)};
}
