/** @typedef {import('@api/types').Schemas['Chemical']} Chemical */

export const POISON_INFORMATION_NUMBER = '22 59 13 00';

const SIGNAL_LEVELS_BY_WORD = {
  danger: 'danger',
  fare: 'danger',
  warning: 'warning',
  advarsel: 'warning',
};

/** @returns {'danger' | 'warning' | ''} The signal word, whatever the language in which it is stored. */
export function getSignalLevel({signalWord = ''}) {
  return SIGNAL_LEVELS_BY_WORD[signalWord.toLowerCase()] ?? '';
}
