// In Hermes, constructing a format calls into Java or Objective-C, which is too slow for each row of a list.
const formatsByKey = new Map();

function getNumberFormat(language, options) {
  const key = language + JSON.stringify(options);
  if (!formatsByKey.has(key)) {
    formatsByKey.set(key, new Intl.NumberFormat(language, options));
  }
  return formatsByKey.get(key);
}

/**
 * @param {string} language
 * @param {number} value
 * @param {object} [options] The options of `Intl.NumberFormat` that work on both platforms.
 * @param {number} [options.minimumFractionDigits]
 * @param {number} [options.maximumFractionDigits]
 * @param {boolean} [options.useGrouping]
 * @param {'auto' | 'exceptZero'} [options.signDisplay] Applied here, since Hermes on iOS ignores it.
 */
export function formatLocalizedNumber(
  language,
  value,
  {signDisplay, ...options} = {},
) {
  const text = getNumberFormat(language, options).format(value);
  return signDisplay === 'exceptZero' && value > 0 ? `+${text}` : text;
}
