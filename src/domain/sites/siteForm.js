import * as yup from 'yup';
import {decimal, reference, requiredText, text} from '../validation';
import {formatCoordinates, parseCoordinates} from './coordinates';

const DEFAULT_RADIUS_M = 200;
const MIN_RADIUS_M = 10;
const MAX_RADIUS_M = 50_000;

export const siteFormSchema = yup.object({
  projectId: reference.required('errors.project_required'),
  name: requiredText,
  address: text,
  clientName: text,
  coordinates: requiredText.test(
    'coordinates',
    'errors.not_coordinates',
    typed => !typed || parseCoordinates(typed) !== null,
  ),
  radiusM: decimal.required().integer().min(MIN_RADIUS_M).max(MAX_RADIUS_M),
});

export function toSiteFormValues(site) {
  return {
    id: site.id,
    version: site.version,
    projectId: site.projectId ?? '',
    name: site.name ?? '',
    address: site.address ?? '',
    clientName: site.clientName ?? '',
    coordinates: site.lat === undefined ? '' : formatCoordinates(site),
    radiusM: String(site.radiusM ?? DEFAULT_RADIUS_M),
  };
}

/** @param {object} values Cast by `siteFormSchema`. */
export function applySiteFormValues(site, {coordinates, ...fields}) {
  return {...site, ...fields, ...parseCoordinates(coordinates)};
}

/** The site has no token until the server has made the new one, so the old poster is not reprinted. */
export function requestNewCode({qrToken, ...site}) {
  return {...site, codeRevision: site.codeRevision + 1};
}
