// Records store plain text. A text that equals one of the starter library, in any language, is shown
// in the viewer's language. Editing it, in a template or in the library, leaves it as it was stored.
import bundle from '@translations/starterTemplates';

const LANGUAGES = Object.keys(bundle);

function collectTranslations(selectText) {
  return Object.fromEntries(
    LANGUAGES.map(language => [
      language,
      selectText(bundle[language].starterTemplates),
    ]),
  );
}

/** @returns {Record<string, string>[]} Each name and item of the library, by language. */
export function listStarterTranslations() {
  return Object.entries(bundle.nb.starterTemplates).flatMap(
    ([key, {items}]) => [
      collectTranslations(texts => texts[key].name),
      ...Object.keys(items).map(itemKey =>
        collectTranslations(texts => texts[key].items[itemKey]),
      ),
    ],
  );
}

const TRANSLATIONS_BY_TEXT = new Map(
  listStarterTranslations().flatMap(translations =>
    Object.values(translations).map(text => [text, translations]),
  ),
);

/** Returns `text` unchanged unless it is from the starter library. */
export function translateStarterText(text, language) {
  return TRANSLATIONS_BY_TEXT.get(text)?.[language] ?? text;
}

/** Returns `text` in every language in which it can be shown. */
export function listTextVariants(text) {
  const translations = TRANSLATIONS_BY_TEXT.get(text);
  return translations ? Object.values(translations) : [text];
}
