import axe from 'axe-core';
import {ACCENTS, createTheme, darkTheme, lightTheme} from './theme';

const {Color, getContrast} = axe.commons.color;

const TONES = ['success', 'warning', 'danger', 'info', 'neutral'];

function measureContrast(...colors) {
  return getContrast(...colors.map(color => new Color().parseString(color)));
}

// The audit of the screens cannot measure icons, single characters or text on a gradient.
describe.each([lightTheme, darkTheme])('$colorScheme colours', ({colors}) => {
  test.each([
    ['onPrimary', 'primary'],
    ['onPrimary', 'heroEnd'],
    ['onPrimary', 'destructive'],
    ['onAccent', 'chartHighlight'],
    ['muted', 'surface'],
    ...TONES.map(tone => [tone, `${tone}Tint`]),
    ...TONES.map(tone => [tone, 'surface']),
  ])('%s and %s have the contrast that text needs', (first, second) => {
    expect(
      measureContrast(colors[first], colors[second]),
    ).toBeGreaterThanOrEqual(4.5);
  });

  test.each(Object.keys(ACCENTS))(
    'text is legible on the accent of %s',
    name => {
      expect(
        measureContrast(colors.onAccent, ACCENTS[name]),
      ).toBeGreaterThanOrEqual(4.5);
    },
  );

  test('the outline of an input has the contrast that a control needs', () => {
    expect(
      measureContrast(colors.outline, colors.surface),
    ).toBeGreaterThanOrEqual(3);
  });
});

test.each([
  [390, 1, {isNarrow: false, isTextLarge: false}],
  [320, 1, {isNarrow: true, isTextLarge: false}],
  [390, 1.3, {isNarrow: true, isTextLarge: false}],
  [390, 2, {isNarrow: true, isTextLarge: true}],
])('%d dp at font scale %d gives %j', (width, fontScale, expected) => {
  expect(createTheme({colorScheme: 'light', width, fontScale})).toMatchObject(
    expected,
  );
});
