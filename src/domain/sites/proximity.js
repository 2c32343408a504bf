import {getDistance} from 'geolib';

/**
 * `uncertain` is outside the radius by less than the accuracy of the position.
 *
 * @typedef {{distanceM: number, range: 'inside' | 'uncertain' | 'outside'}} Proximity
 */

/**
 * @param {{lat: number, lng: number, radiusM: number}} site
 * @param {{lat: number, lng: number, accuracyM?: number}} position
 * @returns {Proximity}
 */
export function getProximity(site, {lat, lng, accuracyM = 0}) {
  const distanceM = getDistance({lat: site.lat, lng: site.lng}, {lat, lng});
  if (distanceM <= site.radiusM) {
    return {distanceM, range: 'inside'};
  }
  const isUncertain = distanceM - accuracyM <= site.radiusM;
  return {distanceM, range: isUncertain ? 'uncertain' : 'outside'};
}

/** Adds the `Proximity` to each site. Those that contain the position come first, then the nearest. */
export function sortByProximity(sites, position) {
  const getRank = ({range}) => (range === 'inside' ? 0 : 1);
  return sites
    .map(site => ({...site, ...getProximity(site, position)}))
    .sort(
      (first, second) =>
        getRank(first) - getRank(second) || first.distanceM - second.distanceM,
    );
}

/** Formats a distance as `40 m`, `1.2 km` or `54 km`. */
export function formatDistance(distanceM, {formatNumber}) {
  const maximumFractionDigits = distanceM < 10_000 ? 1 : 0;
  return distanceM < 1000
    ? `${Math.round(distanceM)}\u00a0m`
    : `${formatNumber(distanceM / 1000, {maximumFractionDigits})}\u00a0km`;
}
