/**
 * Gives each of `values` a candidate of its own, and returns those left without one: a maximum
 * bipartite matching by augmenting paths. Earlier values take precedence.
 *
 * @template T
 * @param {T[]} values
 * @param {(value: T) => object[]} listCandidates
 */
export function listUnmatched(values, listCandidates) {
  const valuesByCandidate = new Map();
  const assignCandidate = (value, visited) =>
    listCandidates(value).some(candidate => {
      if (visited.has(candidate)) {
        return false;
      }
      visited.add(candidate);
      const holder = valuesByCandidate.get(candidate);
      if (holder && !assignCandidate(holder, visited)) {
        return false;
      }
      valuesByCandidate.set(candidate, value);
      return true;
    });
  return values.filter(value => !assignCandidate(value, new Set()));
}
