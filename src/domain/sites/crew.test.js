import {toInstant} from '../calendar';
import {listCrew, listMissingPersonFields} from './crew';

const MONDAY = '2026-05-04';
const TUESDAY = '2026-05-05';
const PERIOD = {
  firstDate: TUESDAY,
  lastDate: TUESDAY,
  now: toInstant(TUESDAY, '09:00'),
};

function createStay(name, [inDate, inTime], departure) {
  return {
    person: {id: name, name, kind: 'employee'},
    inAt: toInstant(inDate, inTime),
    outAt: departure && toInstant(...departure),
  };
}

test.each([
  ['a night shift', [MONDAY, '22:00'], [TUESDAY, '06:00'], 1],
  ['a night shift in progress', [MONDAY, '22:00'], undefined, 1],
  ['the day before', [MONDAY, '07:00'], [MONDAY, '15:00'], 0],
  ['a forgotten check-out', [MONDAY, '07:00'], undefined, 0],
  ['a stay closed by the next day', [MONDAY, '07:00'], [TUESDAY, '07:00'], 0],
])("Tuesday's crew after %s", (_name, arrival, departure, expectedCount) => {
  const crew = listCrew([createStay('Kari', arrival, departure)], PERIOD);

  expect(crew).toHaveLength(expectedCount);
});

test('a person who returns is listed once, with both stays', () => {
  const stays = [
    createStay('Kari', [TUESDAY, '06:00'], [TUESDAY, '07:00']),
    createStay('Kari', [TUESDAY, '08:00']),
  ];

  expect(listCrew(stays, PERIOD)).toMatchObject([{stays, dates: [TUESDAY]}]);
});

test('the crew is in Norwegian alphabetical order', () => {
  const stays = ['Åse', 'Øystein', 'Łukasz', 'Marek'].map(name =>
    createStay(name, [TUESDAY, '07:00']),
  );

  const names = listCrew(stays, PERIOD).map(member => member.name);

  expect(names).toEqual(['Łukasz', 'Marek', 'Øystein', 'Åse']);
});

test.each([
  ['subcontractor', ['birthDate', 'orgNumber', 'hmsCardNumber']],
  ['visitor', []],
])('the fields that a %s lacks are %j', (kind, expected) => {
  const person = {kind, employer: 'Holm Elektro', hmsCardNumber: ' '};

  expect(listMissingPersonFields(person)).toEqual(expected);
});
