import {createInstance} from 'i18next';
import {TRANSLATION_BUNDLES} from './bundles';

/** Each language under its own name. */
export const LANGUAGE_NAMES = {nb: 'Norsk', en: 'English', pl: 'Polski'};

const LANGUAGES_BY_PHONE_CODE = {
  nb: 'nb',
  nn: 'nb',
  no: 'nb',
  en: 'en',
  pl: 'pl',
};

/** Returns the first of the phone's languages that the app has, or English. */
export function selectLanguage(phoneLanguageCodes) {
  return (
    phoneLanguageCodes
      .map(code => LANGUAGES_BY_PHONE_CODE[code])
      .find(Boolean) ?? 'en'
  );
}

/** Returns an i18next instance for one language. The bundles are merged, so each can add `errors`. */
export function createI18n(language) {
  const i18n = createInstance();
  i18n.init({
    lng: language,
    resources: {},
    // React escapes text, and so does Mustache in the reports.
    interpolation: {escapeValue: false},
  });
  for (const bundle of TRANSLATION_BUNDLES) {
    i18n.addResourceBundle(language, 'translation', bundle[language], true);
  }
  return i18n;
}
