import {createFormatters} from '@translations/formatters';
import {createI18n} from '@translations/i18n';
import {formatDistance, getProximity, sortByProximity} from './proximity';

const METRES_PER_DEGREE = 111_319.49;
const SITE = {lat: 63, lng: 10, radiusM: 200};

function moveNorth(distanceM) {
  return {lat: 63 + distanceM / METRES_PER_DEGREE, lng: 10};
}

test.each([
  [0, 5, 'inside'],
  [200.4, 5, 'inside'],
  [200.6, 0, 'outside'],
  [230, 80, 'uncertain'],
  [500, 10, 'outside'],
])('%d m ± %d m from a 200 m radius is %s', (distanceM, accuracyM, range) => {
  expect(getProximity(SITE, {...moveNorth(distanceM), accuracyM})).toEqual({
    distanceM: Math.round(distanceM),
    range,
  });
});

test('a site that contains the position precedes a nearer one that does not', () => {
  const sites = [
    {id: 'far', ...moveNorth(9000), radiusM: 200},
    {id: 'near', ...moveNorth(300), radiusM: 200},
    {id: 'road', ...moveNorth(1500), radiusM: 2000},
  ];

  const sorted = sortByProximity(sites, moveNorth(0));

  expect(sorted.map(site => site.id)).toEqual(['road', 'near', 'far']);
});

test.each([
  [40, '40\u00a0m'],
  [1240, '1,2\u00a0km'],
  [54_400, '54\u00a0km'],
])('%d metres is %s in Norwegian', (distanceM, expected) => {
  const format = createFormatters(createI18n('nb'), '2026-05-04');

  expect(formatDistance(distanceM, format)).toBe(expected);
});
