// What Node and Chromium have, and Hermes or React Native 0.86 lacks. Tests would not detect its use.
const MESSAGE =
  'It is missing or incomplete on the phone. See docs/building.md.';

const GLOBALS = [
  'Buffer',
  'document',
  'FinalizationRegistry',
  'Iterator',
  'localStorage',
  'navigator',
  'ReadableStream',
  'structuredClone',
  'Temporal',
  'TextDecoder',
  'URL',
  'window',
];

const STATIC_MEMBERS = {
  AbortSignal: ['abort', 'any', 'timeout'],
  Array: ['fromAsync'],
  crypto: ['randomUUID', 'subtle'],
  Intl: [
    'Collator',
    'DateTimeFormat',
    'DisplayNames',
    'DurationFormat',
    'ListFormat',
    'Locale',
    'RelativeTimeFormat',
    'Segmenter',
    'supportedValuesOf',
  ],
  Map: ['groupBy'],
  Object: ['groupBy'],
  Promise: ['try'],
  RegExp: ['escape'],
  Response: ['json'],
  Uint8Array: ['fromBase64', 'fromHex'],
};

const INSTANCE_METHODS = [
  'formatRange',
  'formatToParts',
  'getReader',
  'localeCompare',
  'throwIfAborted',
  'toBase64',
  'toLocaleDateString',
  'toLocaleString',
  'toLocaleTimeString',
  'toSorted',
];

const SYNTAX_SELECTORS = {
  'The regular expression flag v': 'Literal[regex.flags=/v/]',
  // Babel adds the groups in a RegExp subclass, which matchAll in Hermes does not construct.
  'A named group in a global regular expression':
    'Literal[regex.flags=/g/][regex.pattern=/[(][?]<[a-zA-Z]/]',
  'An iterator helper':
    'MemberExpression[object.arguments.length=0][object.callee.property.name=/^(keys|values|entries)$/][property.name!="next"]',
  'An iterator helper on matchAll':
    'MemberExpression[object.callee.property.name="matchAll"][property.name!="next"]',
  'This option of Intl.NumberFormat':
    'Property[key.name=/^(notation|compactDisplay|roundingMode|trailingZeroDisplay|unitDisplay)$/]',
};

// `count && <View />` renders 0, and React Native throws for a number outside Text. Unlike
// react/jsx-no-leaked-render, this allows `&&` after a boolean.
const NUMBER_NAME =
  '/(^(count|index|length|size|total)|Count|Hours|Index|Min|Ms|Nok)$/';
const LEAKED_NUMBER = {
  selector: `:matches(JSXElement, JSXFragment) > JSXExpressionContainer > LogicalExpression[operator="&&"] > .left:matches([name=${NUMBER_NAME}], [property.name=${NUMBER_NAME}], [expression.property.name=${NUMBER_NAME}])`,
  message: 'Compare the number with 0, or 0 is rendered outside Text.',
};

module.exports = {
  files: ['App.js', 'index.js', 'src/**'],
  ignores: ['**/*.test.js'],
  rules: {
    'no-restricted-globals': [
      'error',
      ...GLOBALS.map(name => ({name, message: MESSAGE})),
    ],
    'no-restricted-properties': [
      'error',
      ...Object.entries(STATIC_MEMBERS).flatMap(([object, properties]) =>
        properties.map(property => ({object, property, message: MESSAGE})),
      ),
      ...INSTANCE_METHODS.map(property => ({property, message: MESSAGE})),
    ],
    'no-restricted-syntax': [
      'error',
      ...Object.entries(SYNTAX_SELECTORS).map(([name, selector]) => ({
        selector,
        message: `${name} is restricted. ${MESSAGE}`,
      })),
      LEAKED_NUMBER,
    ],
  },
};
