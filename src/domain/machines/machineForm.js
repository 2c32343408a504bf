import * as yup from 'yup';
import {toIsoString} from '../calendar';
import {reference, requiredText, text} from '../validation';
import {TEMPLATE_FIELDS} from './checks';
import {meterHours} from './hoursMeter';
import {parseMachineType} from './machineTypes';

/** `shownHoursMeter` is the reading with which the form opened. */
export const machineFormSchema = yup.object({
  name: requiredText,
  type: text,
  serial: text,
  hoursMeter: meterHours.default(0),
  shownHoursMeter: meterHours.default(0),
  photoKey: reference,
  responsibleUserId: reference,
  operatorClass: reference,
  requiresInspection: yup.boolean(),
  dailyTemplateId: reference,
  weeklyTemplateId: reference,
  monthlyTemplateId: reference,
});

/** Returns a new machine. It has each kind of check for which `templates` leaves one choice. */
export function createMachine(id, templates) {
  const machine = {
    id,
    name: '',
    type: '',
    status: 'active',
    requiresInspection: false,
  };
  for (const [kind, field] of Object.entries(TEMPLATE_FIELDS)) {
    const choices = templates.filter(template => template.kind === kind);
    machine[field] = choices.length === 1 ? choices[0].id : undefined;
  }
  return machine;
}

/**
 * Returns `machine` with the cast values of its form. The reading is stored only if the user
 * changed it, so that editing another field does not hide the reading of a later check.
 */
export function applyMachineFormValues(machine, values, now) {
  const {hoursMeter, shownHoursMeter, ...fields} = values;
  const reading =
    hoursMeter === shownHoursMeter
      ? {hoursMeter: machine.hoursMeter, hoursMeterAt: machine.hoursMeterAt}
      : {hoursMeter, hoursMeterAt: toIsoString(now)};
  return {
    ...fields,
    ...reading,
    type: parseMachineType(fields.type),
    status: machine.status,
  };
}
