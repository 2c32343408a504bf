import {createI18n} from '@translations/i18n';
import {explainStatement} from './explanations';

const {t} = createI18n('en');

test.each([
  ['a code', 'H315 Irriterer.', 'Skin turns red and sore. Wear gloves.'],
  [
    'a combination in any order',
    'H332 + H302',
    'It can poison you through the mouth or lungs.',
  ],
  [
    'an unknown combination code by code',
    'H315+H319',
    'Skin turns red and sore. Wear gloves. Eyes sting and turn red. Wear goggles.',
  ],
  ['a suffix', 'H361d', 'There are signs that it harms a baby in the womb.'],
  [
    'an unknown suffix by its code',
    'H315a',
    'Skin turns red and sore. Wear gloves.',
  ],
])('explains %s', (_name, statement, expectedText) => {
  expect(explainStatement(t, statement)).toBe(expectedText);
});

test.each(['H999', 'P280 Bruk hansker.', 'P301+P310', 'Uten kode'])(
  'has no explanation for %j',
  statement => {
    expect(explainStatement(t, statement)).toBe('');
  },
);
