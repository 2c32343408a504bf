import {formatSiteCode} from '@domain/qrCodes';

const METRES_PER_DEGREE = 111_319.49;

/** Creates the site "North gate" on project P-102, with a radius of 200 m. */
export function addSite(company, fields) {
  return company.supervisor.saveRecord('site', {
    projectId: company.projects['P-102'].id,
    name: 'North gate',
    lat: 63.3069,
    lng: 9.8502,
    ...fields,
  });
}

/** Sets the phone's position to `distanceM` north of `site`. */
export function movePhone(phone, site, distanceM, accuracyM = 10) {
  const lat = site.lat + distanceM / METRES_PER_DEGREE;
  return phone.setDeviceState({position: {lat, lng: site.lng, accuracyM}});
}

/** Taps "Scan code" with the camera pointed at the poster of `site`. */
export async function scanPoster(phone, site) {
  await phone.setDeviceState({scannedCode: formatSiteCode(site)});
  await phone.tapButton(phone.t('sites.scan.title'));
}

/** Opens a supervisor's site screen from any tab. */
export async function openSite(phone, site) {
  await phone.openTile(phone.t('sites.title'));
  await phone.tapButton(new RegExp(`^${site.name}`));
}
