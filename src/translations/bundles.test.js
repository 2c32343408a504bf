import {readdirSync, readFileSync} from 'node:fs';
import {listDistinct} from '@utils/collections';
import {TRANSLATION_BUNDLES} from './bundles';

const PLURAL_SUFFIX = /_(one|few|many|other)$/;

function flattenTexts(texts, prefix = '') {
  return Object.entries(texts).flatMap(([name, value]) =>
    typeof value === 'string'
      ? [[prefix + name, value]]
      : flattenTexts(value, `${prefix}${name}.`),
  );
}

function listTexts(language) {
  return TRANSLATION_BUNDLES.flatMap(bundle => flattenTexts(bundle[language]));
}

function listKeys(language) {
  return listTexts(language).map(([key]) => key);
}

function listBaseKeys(language) {
  return listDistinct(
    listKeys(language).map(key => key.replace(PLURAL_SUFFIX, '')),
  ).sort();
}

/** Returns `<key>: <variable>` for each interpolated variable. A plural form may omit `count`. */
function listVariables(language) {
  const variables = listTexts(language).flatMap(([key, text]) =>
    [...text.matchAll(/\{\{(?!count)(\w+)/g)].map(
      match => `${key.replace(PLURAL_SUFFIX, '')}: ${match[1]}`,
    ),
  );
  return listDistinct(variables).sort();
}

function listSourceMatches(directory, filePattern, pattern) {
  return readdirSync(directory, {recursive: true})
    .filter(path => filePattern.test(path))
    .flatMap(path => [
      ...readFileSync(`${directory}/${path}`, 'utf8').matchAll(pattern),
    ])
    .map(match => match[1]);
}

function listMissingKeys(keys) {
  const knownKeys = new Set(listBaseKeys('en'));
  return listDistinct(keys).filter(key => !knownKeys.has(key));
}

describe.each(['nb', 'pl'])('language %s', language => {
  test('has the keys of English', () => {
    expect(listBaseKeys(language)).toEqual(listBaseKeys('en'));
  });

  test('interpolates the variables of English', () => {
    expect(listVariables(language)).toEqual(listVariables('en'));
  });
});

test.each(['en', 'nb', 'pl'])('language %s has every plural form', language => {
  const keys = listKeys(language);
  const {pluralCategories} = new Intl.PluralRules(language).resolvedOptions();
  const expectedKeys = keys
    .filter(key => PLURAL_SUFFIX.test(key))
    .flatMap(key =>
      pluralCategories.map(category =>
        key.replace(PLURAL_SUFFIX, `_${category}`),
      ),
    );

  expect(expectedKeys.filter(key => !keys.includes(key))).toEqual([]);
});

test('no two bundles define the same key', () => {
  const keys = listKeys('en');

  expect(keys.filter((key, index) => keys.indexOf(key) !== index)).toEqual([]);
});

test('every literal key in the source has a text', () => {
  const keys = listSourceMatches(
    'src',
    /(?<!\.test)\.js$/,
    /(?:\bt\(\s*|labelKey: )'([\w.]+)'/g,
  );

  expect(listMissingKeys(keys)).toEqual([]);
});

test('every error code of the app has a text', () => {
  const codes = listSourceMatches(
    'src',
    /(?<!\.test)\.js$/,
    /(?:new AppError\(\s*'|'errors\.)(\w+)'/g,
  );

  expect(listMissingKeys(codes.map(code => `errors.${code}`))).toEqual([]);
});
