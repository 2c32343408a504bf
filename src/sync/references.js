/** Returns every string in a payload, at any depth. Record ids and media keys are among them. */
export function listStrings(value) {
  if (typeof value === 'string') {
    return [value];
  }
  return value && typeof value === 'object'
    ? Object.values(value).flatMap(listStrings)
    : [];
}
