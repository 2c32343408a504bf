/**
 * Returns the `values` that differ from `originalValues`, so that a save keeps concurrent changes
 * to the other fields. Store `originalValues` in the form, where a restored draft includes them.
 */
export function getChangedValues(values, originalValues) {
  return Object.fromEntries(
    Object.entries(values).filter(
      ([name, value]) => value !== originalValues[name],
    ),
  );
}
