/** Parses `7,5`, `7.5` or `1 250`. Returns NaN for anything else. */
export function parseDecimal(text) {
  const normalized = text
    .replace(/\s/g, '')
    .replace(',', '.')
    .replace('−', '-');
  return /^[+-]?(\d+\.?\d*|\.\d+)$/.test(normalized) ? Number(normalized) : NaN;
}

/** Parses `7`, `730`, `7.30` or `07:30` to HH:mm. Returns null for anything else. */
export function parseTimeOfDay(text) {
  const match = /^(\d{1,2}?)(?:[:.,\s]?([0-5]\d))?$/.exec(text.trim());
  if (!match) {
    return null;
  }
  const time = `${match[1].padStart(2, '0')}:${match[2] ?? '00'}`;
  if (time === '24:00') {
    return '00:00';
  }
  return time < '24:00' ? time : null;
}
