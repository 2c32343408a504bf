import fc from 'fast-check';
import {formatCoordinates, isNearNorway, parseCoordinates} from './coordinates';

test.each([
  '63.3069, 9.8502',
  '63.3069,9.8502',
  ' (63.3069\u00a09.8502)\n',
  '63,3069 9,8502',
  '63,3069, 9,8502',
  '63,3069,9,8502',
  '63,3069; 9,8502',
  '63.3069° N, 9.8502° E',
  '63,30690° N, 9,85020° Ø',
  'n63.3069 ø9.8502',
  'N 63.3069 E 9.8502',
  `63°18'24.8"N 9°51'00.7"E`,
  '63°18′24,8″ N 9°51′0,7″ Ø',
  '63° 18’ 24.8” N, 9° 51’ 00.7” E',
  `N 63°18.414' E 009°51.012'`,
])('%j is parsed', text => {
  expect(parseCoordinates(text)).toEqual({
    lat: expect.closeTo(63.3069, 4),
    lng: expect.closeTo(9.8502, 4),
  });
});

test.each([
  '70.92, -8.71',
  '70,92 −8,71',
  '70.92 N 8.71 W',
  '70,92° N, 8,71° V',
  'N 70.92 W 8.71',
])('%j is west of Greenwich', text => {
  expect(parseCoordinates(text)).toEqual({lat: 70.92, lng: -8.71});
});

test.each([
  '',
  '63,9',
  '63.3069',
  '7020000 542000',
  '7020000.5, 542000.1',
  '93.1, 9.8',
  '63.3, 189.8',
  `63°78'N 9°51'E`,
  '9.8502 E, 63.3069 N',
  '63.3, 9.8, 12.5',
  'Skolevegen 8',
])('%j is refused', text => {
  expect(parseCoordinates(text)).toBeNull();
});

test('formatted coordinates are parsed back', () => {
  const degrees = max => fc.double({min: -max, max, noNaN: true});
  fc.assert(
    fc.property(degrees(90), degrees(180), (lat, lng) => {
      expect(parseCoordinates(formatCoordinates({lat, lng}))).toEqual({
        lat: expect.closeTo(lat, 4),
        lng: expect.closeTo(lng, 4),
      });
    }),
    {seed: 1},
  );
});

test.each([
  ['Orkanger', 63.3069, 9.8502, true],
  ['Longyearbyen', 78.22, 15.63, true],
  ['Orkanger with the values swapped', 9.8502, 63.3069, false],
])('%s at %d, %d is near Norway: %s', (_name, lat, lng, expected) => {
  expect(isNearNorway({lat, lng})).toBe(expected);
});
