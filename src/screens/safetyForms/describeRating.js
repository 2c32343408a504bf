/** Formats a rated step as `Likely (4) × Very serious (5)`. */
export function describeRating({probability, consequence}, t) {
  const probabilityName = t(`safetyForms.probabilities.${probability}`);
  const consequenceName = t(`safetyForms.consequences.${consequence}`);
  return `${probabilityName} (${probability}) × ${consequenceName} (${consequence})`;
}
