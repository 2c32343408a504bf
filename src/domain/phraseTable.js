function listPhrases(texts, prefix = '') {
  return Object.entries(texts).flatMap(([name, value]) =>
    typeof value === 'string'
      ? [{key: prefix + name, text: value}]
      : listPhrases(value, `${prefix}${name}.`),
  );
}

/**
 * Records store plain text. This table recognizes a text that the app suggested, in any language,
 * so that it can be shown in the viewer's. Any other text stays as it was stored.
 *
 * @param {Record<string, object>} bundle A translation bundle, by language.
 * @param {(texts: object) => object} selectPhrases Selects the part of one language that holds the phrases.
 */
export function createPhraseTable(bundle, selectPhrases) {
  const keysByText = new Map();
  const translationsByKey = new Map();
  for (const [language, texts] of Object.entries(bundle)) {
    for (const {key, text} of listPhrases(selectPhrases(texts))) {
      keysByText.set(text, key);
      translationsByKey.set(key, {
        ...translationsByKey.get(key),
        [language]: text,
      });
    }
  }
  const findTranslations = text => translationsByKey.get(keysByText.get(text));
  return {
    /** Returns the dotted key of `text` within the phrases, or undefined. */
    findKey: text => keysByText.get(text),
    translateText: (text, language) =>
      findTranslations(text)?.[language] ?? text,
    /** Returns `text` in every language in which it can be shown. */
    listVariants: text => Object.values(findTranslations(text) ?? {text}),
  };
}
