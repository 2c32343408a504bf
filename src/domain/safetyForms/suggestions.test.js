import {listStrings} from '@sync/references';
import {getPhrases, translateLines} from './phrases';
import {
  createDefaultAgenda,
  listHazardSuggestions,
  listMeasureSuggestions,
  toggleMeasure,
} from './suggestions';

test('hazards that are typical of the task come first', () => {
  const [hazard] = listHazardSuggestions(
    {task: 'SVEISE bjelke', hazard: ''},
    'nb',
  );

  expect(hazard).toBe('Brann ved varme arbeider');
});

test('typing narrows the suggested hazards', () => {
  expect(listHazardSuggestions({task: '', hazard: 'oxygen'}, 'en')).toEqual([
    'Gas or lack of oxygen',
  ]);
});

test('a hazard chosen in Norwegian suggests its measures in Polish', () => {
  expect(listMeasureSuggestions('Fall i sjø eller elv', 'pl')).toContain(
    'Noś kamizelkę ratunkową',
  );
});

test('a typed hazard suggests general measures', () => {
  expect(listMeasureSuggestions('Wasps', 'en')).toContain(
    'Cordon off the work area',
  );
});

test('toggling a measure adds it below the typed text', () => {
  expect(toggleMeasure('Call Ola\n', 'Wear a life jacket', 'en')).toBe(
    'Call Ola\nWear a life jacket',
  );
});

test('toggling removes a measure that was chosen in another language', () => {
  expect(
    toggleMeasure('Bruk redningsvest\nCall Ola', 'Wear a life jacket', 'en'),
  ).toBe('Call Ola');
});

test.each([
  ['hseMeeting', 7],
  ['startupMeeting', 8],
  ['safetyRound', 0],
])('the default agenda of kind %s has %i items', (kind, expectedLength) => {
  expect(createDefaultAgenda(kind, 'nb')).toHaveLength(expectedLength);
});

test('only suggested lines are translated', () => {
  expect(translateLines('Bruk redningsvest\nRing Ola først', 'en')).toBe(
    'Wear a life jacket\nRing Ola først',
  );
});

test.each(['en', 'pl'])(
  'every phrase in language %s translates to its Norwegian counterpart',
  language => {
    const phrases = listStrings(getPhrases(language));

    expect(phrases.map(phrase => translateLines(phrase, 'nb'))).toEqual(
      listStrings(getPhrases('nb')),
    );
  },
);
