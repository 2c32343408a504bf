import {LANGUAGE_NAMES} from '@translations/i18n';

jest.mock('react-native-get-random-values', () => ({}));

const NodePluralRules = Intl.PluralRules;
const COUNTS = [...Array(130).keys(), 0.5, 1.5, 2.25, 1001, 1002, 1012, 1e6];

beforeAll(() => {
  delete Intl.PluralRules;
  require('./polyfills');
});

test.each(Object.keys(LANGUAGE_NAMES))(
  "without Intl.PluralRules, the polyfill selects Node's plural forms in %s",
  language => {
    const listForms = rules => COUNTS.map(count => rules.select(count));

    expect(listForms(new Intl.PluralRules(language))).toEqual(
      listForms(new NodePluralRules(language)),
    );
  },
);
