import {listDistinct} from '@utils/collections';

// A suffix is part of the code only if the word ends there: "H225Flammable" has none.
const CODE = '(?:EUH|H|P) ?\\d{3}(?!\\d)(?:(?:[fd]{1,2}|[ia])(?![a-zæøå]))?';
const CODE_SEQUENCE = `${CODE}(?:\\s*[+/]\\s*(?:${CODE}|\\d{3}))*`;
const STATEMENT = new RegExp(`^(${CODE_SEQUENCE})[\\s:;.,–-]*(.*)$`, 'i');
const CODE_LIST = new RegExp(`^(?:${CODE_SEQUENCE}[\\s,;.-]*)+$`, 'i');
const TRAILING_CODES = new RegExp(`\\((${CODE_SEQUENCE})\\)\\.?`, 'i');
const CODE_PARTS = /^([a-z]*) ?(\d+)([a-z]*)$/i;

/** Only a mixed-case suffix of H360 tells by its letter case which effect is proven. */
function normalizeSuffix(number, suffix) {
  if (number === '350' || number === '361') {
    return suffix.toLowerCase();
  }
  return ['Fd', 'Df'].includes(suffix) ? suffix : suffix.toUpperCase();
}

function parseCodes(sequence) {
  const parts = sequence
    .split(/\s*[+/]\s*/)
    .map(code => code.match(CODE_PARTS));
  const [, firstPrefix] = parts[0];
  return parts.map(
    ([, prefix, number, suffix]) =>
      (prefix || firstPrefix).toUpperCase() +
      number +
      normalizeSuffix(number, suffix),
  );
}

/**
 * Splits an H or P statement such as "p305 + 351: Rinse".
 *
 * @returns {{codes: string[], wording: string}} A combined statement has several codes. Either part may be empty.
 */
export function parseStatement(statement) {
  const text = statement.replace(/\s+/g, ' ').trim();
  const match = text.match(STATEMENT);
  return match
    ? {codes: parseCodes(match[1]), wording: match[2]}
    : {codes: [], wording: text};
}

/** Returns `statement` as it is stored: "P305+P351 Rinse". */
function normalizeStatement(statement) {
  const {codes, wording} = parseStatement(statement);
  return `${codes.join('+')} ${wording}`.trim();
}

/** Rewrites each "Rinse. (P351)" as a line "P351 Rinse.". */
function moveTrailingCodes(text) {
  const parts = text.split(TRAILING_CODES);
  if (!parts[0]) {
    return parts.join('\n');
  }
  const lines = [];
  for (let index = 0; index < parts.length; index += 2) {
    lines.push(`${parts[index + 1] ?? ''} ${parts[index]}`.trim());
  }
  return lines.join('\n');
}

/** Splits typed or pasted text at each code that starts a line or a sentence, or that is in a list of codes. */
export function splitStatements(text) {
  const plainText = moveTrailingCodes(
    text
      .replace(/[\r\u2028\u2029]/g, '\n')
      .replace(/^[ \t•·*–-]+/gm, '')
      .replace(/\+\s+/g, '+ ')
      .trim(),
  );
  const statements = CODE_LIST.test(plainText)
    ? plainText.match(new RegExp(CODE_SEQUENCE, 'gi'))
    : plainText
        .replace(new RegExp(`([.!])\\s+(?=${CODE})`, 'gi'), '$1\n')
        .split(new RegExp(`(?:\n|[,;] *)(?=${CODE})`, 'i'));
  return statements.map(normalizeStatement).filter(Boolean);
}

/** Returns `statements` with those in `text` in place of the one at `index`, which may be past the end. */
export function replaceStatement(statements, index, text) {
  return listDistinct([
    ...statements.slice(0, index),
    ...splitStatements(text),
    ...statements.slice(index + 1),
  ]);
}
