import {isValidCoordinate, toDecimal} from 'geolib';

const FRACTION = /[.,]\d+/.source;
const SIXTIETHS = `\\s*[0-5]?\\d(?:${FRACTION})?`;
// Whole degrees do not match: "63,9" is one number, and a degree is too coarse for a site.
const ANGLE = `-?\\d{1,3}${FRACTION}|\\d{1,3}°${SIXTIETHS}'(?:${SIXTIETHS}")?`;

function buildAxisPattern(hemispheres) {
  return `([${hemispheres}]?) ?(${ANGLE})°? ?([${hemispheres}]?)`;
}

const COORDINATES_PATTERN = new RegExp(
  `^${buildAxisPattern('NS')}[ ,;]+${buildAxisPattern('EØWV')}$`,
);

function normalizeText(text) {
  return text
    .toUpperCase()
    .replace(/[′’‘´]/g, "'")
    .replace(/[″”“]|''/g, '"')
    .replace(/[º˚]/g, '°')
    .replace(/−/g, '-')
    .replace(/[\s()]+/g, ' ')
    .trim();
}

function parseAxis([prefix, angle, suffix]) {
  const degrees = toDecimal(angle.replace(/,/g, '.'));
  return /[SWV]/.test(prefix + suffix) ? -Math.abs(degrees) : Number(degrees);
}

/**
 * Parses latitude and longitude as map apps and GPS units write them: in decimal degrees, or with
 * minutes and seconds.
 *
 * @returns {{lat: number, lng: number} | null} Null for any other text.
 */
export function parseCoordinates(text) {
  const match = COORDINATES_PATTERN.exec(normalizeText(text));
  const point = match && {
    lat: parseAxis(match.slice(1, 4)),
    lng: parseAxis(match.slice(4)),
  };
  return point && isValidCoordinate(point) ? point : null;
}

/** Five decimals are accurate to about a metre. */
export function formatCoordinates({lat, lng}) {
  return `${lat.toFixed(5)}, ${lng.toFixed(5)}`;
}

/** A box around the mainland, Svalbard and Jan Mayen, which catches swapped or mistyped values. */
export function isNearNorway({lat, lng}) {
  return lat >= 56 && lat <= 81 && lng >= -10 && lng <= 35;
}
