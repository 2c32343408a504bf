import {
  createStarterTemplate,
  isStarterAdded,
  STARTER_KEYS,
} from './starterTemplates';
import {listStarterTranslations, translateStarterText} from './starterTexts';
import {TEMPLATE_SCHEMA, translateTemplate} from './template';

test.each(STARTER_KEYS)('starter %s is valid and has a critical item', key => {
  const template = createStarterTemplate(key);

  expect(TEMPLATE_SCHEMA.isValidSync(template)).toBe(true);
  expect(template.items.some(item => item.isCritical)).toBe(true);
});

test('the daily machine check has ten items', () => {
  expect(createStarterTemplate('machineDaily').items).toHaveLength(10);
});

test('no starter text has two different translations', () => {
  for (const translations of listStarterTranslations()) {
    for (const text of Object.values(translations)) {
      expect({
        en: translateStarterText(text, 'en'),
        nb: translateStarterText(text, 'nb'),
        pl: translateStarterText(text, 'pl'),
      }).toEqual(translations);
    }
  }
});

test('an edited item is shown as written, and the others are translated', () => {
  const template = createStarterTemplate('machineDaily');
  template.items[0].text = 'Olje og AdBlue';

  const {items} = translateTemplate(template, 'pl');

  expect(items[0].text).toBe('Olje og AdBlue');
  expect(items[1].text).toBe('Węże i złącza hydrauliczne');
});

test('a starter that was saved in another language counts as added', () => {
  const starter = createStarterTemplate('scaffolding');

  expect(isStarterAdded(starter, [{name: 'Rusztowanie'}])).toBe(true);
  expect(isStarterAdded(starter, [{name: 'Stillas (kopi)'}])).toBe(false);
});
