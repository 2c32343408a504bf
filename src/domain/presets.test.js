import {createI18n} from '@translations/i18n';
import {
  listTitleVariants,
  translatePresetSentences,
  translatePresetTitle,
} from './presets';

const {t} = createI18n('en');
const polish = createI18n('pl');

test.each([
  ['Śliska nawierzchnia', 'Slippery surface'],
  ['Operator maszyn', 'Machine operator'],
  ['Ikke OK: Egen tekst', 'Not OK: Egen tekst'],
  ['Śliska nawierzchnia przy bramie', 'Śliska nawierzchnia przy bramie'],
])('the title "%s" reads "%s"', (title, expected) => {
  expect(translatePresetTitle(t, title)).toBe(expected);
});

test('the title of a failed starter item is translated whole', () => {
  expect(translatePresetTitle(t, 'Nie OK: Gąsienice lub opony')).toBe(
    'Not OK: Tracks or tyres',
  );
});

test('a preset title is searchable in every language', () => {
  expect(listTitleVariants('Śliska nawierzchnia')).toContain(
    'Slippery surface',
  );
});

test('typed text between suggested sentences is unchanged', () => {
  expect(
    translatePresetSentences(
      t,
      'Teren odgrodzono. Dół ma 1.5 m...  Wstrzymano pracę.',
    ),
  ).toBe('Cordoned off. Dół ma 1.5 m...  Stopped the work.');
});

test('each line of a rejection is translated', () => {
  const keys = ['approval.reasons.missingDay', 'trips.rejectReasons.distance'];
  const reason = keys.map(key => polish.t(key)).join('\n');

  expect(translatePresetSentences(t, reason)).toBe(
    'A day is missing\nCheck the distance.',
  );
});
