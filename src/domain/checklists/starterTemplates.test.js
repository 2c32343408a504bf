import {listStrings} from '@sync/references';
import bundle from '@translations/starterTemplates';
import {
  createStarterTemplate,
  isStarterAdded,
  STARTER_KEYS,
} from './starterTemplates';
import {translateStarterText} from './starterTexts';
import {templateSchema, translateTemplate} from './template';

test.each(STARTER_KEYS)('starter %s is valid', key => {
  expect(templateSchema.isValidSync(createStarterTemplate(key))).toBe(true);
});

test.each(STARTER_KEYS)('starter %s has a critical item', key => {
  const template = createStarterTemplate(key);

  expect(template.items.some(item => item.isCritical)).toBe(true);
});

test('the daily machine check has ten items', () => {
  expect(createStarterTemplate('machineDaily').items).toHaveLength(10);
});

test.each([
  ['nb', 'en'],
  ['en', 'pl'],
  ['pl', 'nb'],
])(
  'every starter text in %s translates to its own counterpart in %s',
  (source, target) => {
    const listTexts = language => listStrings(bundle[language]);

    expect(
      listTexts(source).map(text => translateStarterText(text, target)),
    ).toEqual(listTexts(target));
  },
);

test('an edited item is shown as written, and the others are translated', () => {
  const template = createStarterTemplate('machineDaily');
  template.items[0].text = 'Olje og AdBlue';

  const {items} = translateTemplate(template, 'pl');

  expect(items[0].text).toBe('Olje og AdBlue');
  expect(items[1].text).toBe('Węże i złącza hydrauliczne');
});

test.each([
  ['Rusztowanie', true],
  ['Stillas (kopi)', false],
])(
  'with a template named %j, isStarterAdded for scaffolding is %s',
  (name, expected) => {
    const starter = createStarterTemplate('scaffolding');

    expect(isStarterAdded(starter, [{name}])).toBe(expected);
  },
);
