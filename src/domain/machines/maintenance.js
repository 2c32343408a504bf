import * as yup from 'yup';
import {createId} from '@utils/ids';
import {getOsloDate, toIsoString} from '../calendar';
import {largeDecimal, reference, requiredText} from '../validation';
import {meterHours} from './hoursMeter';

/** @typedef {import('@api/types').Schemas['Maintenance']} Maintenance */

const MAX_COST_KRONER = 100_000_000;

/** Keeps a limit only for a service, and requires it to exceed the value of `earlierField`. */
function createServiceLimitSchema(schema, earlierField) {
  return schema.when('kind', {
    is: 'service',
    then: limit =>
      limit.test(
        'order',
        'errors.next_service_too_early',
        (value, {parent}) =>
          value === undefined ||
          parent[earlierField] === undefined ||
          value > parent[earlierField],
      ),
    otherwise: () => yup.mixed().strip(),
  });
}

export const maintenanceFormSchema = yup.object({
  kind: yup.string(),
  date: yup.string().required(),
  description: requiredText,
  hoursAt: meterHours,
  cost: largeDecimal.min(0).max(MAX_COST_KRONER),
  nextServiceHours: createServiceLimitSchema(meterHours, 'hoursAt'),
  nextServiceOn: createServiceLimitSchema(reference, 'date'),
});

export const releaseFormSchema = yup.object({description: requiredText});

/** @returns {Maintenance} A service today, unless `fields` overrides that. */
export function createMaintenance({user, now, ...fields}) {
  return {
    id: createId(),
    userId: user.id,
    kind: 'service',
    date: getOsloDate(now),
    description: '',
    createdAt: toIsoString(now),
    ...fields,
  };
}

export function canEditMaintenance(maintenance, user) {
  return maintenance.userId === user.id && maintenance.kind !== 'release';
}
