// The characters after "z" in code point order stand in for the last letters of the alphabet.
const SORT_REPLACEMENTS = {æ: '{', ä: '{', ø: '|', ö: '|', å: '}', ł: 'l'};
const NUMBER_SORT_WIDTH = 12;

/** Joins the truthy elements of `texts`. */
export function joinTexts(texts, separator = ' · ') {
  return texts.filter(Boolean).join(separator);
}

/** Returns `parts` as one string for `matchesSearch` and the search column. */
export function toSearchText(...parts) {
  return joinTexts(parts, ' ').normalize('NFC').toLowerCase();
}

export function listSearchTerms(query) {
  return toSearchText(query).split(/\s+/).filter(Boolean);
}

/** Reports whether `text` contains every word of `query`, in any letter case. */
export function matchesSearch(query, text) {
  const searchText = toSearchText(text);
  return listSearchTerms(query).every(term => searchText.includes(term));
}

/** Returns a key whose code point order is Norwegian alphabetical order, with numbers by value. */
export function toSortKey(text) {
  return toSearchText(text.trim())
    .replace(/[æäøöåł]/g, letter => SORT_REPLACEMENTS[letter])
    .normalize('NFD')
    .replace(/[\u0300-\u036f]/g, '')
    .replace(/\d+/g, digits => digits.padStart(NUMBER_SORT_WIDTH, '0'));
}

export function isBlank(text) {
  return !text?.trim();
}
