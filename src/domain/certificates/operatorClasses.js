/** The Norwegian classes of certified operator training: earthmoving machines, forklifts and cranes. */
export const OPERATOR_CLASSES = [
  'M1',
  'M2',
  'M3',
  'M4',
  'M5',
  'M6',
  'T1',
  'T2',
  'T3',
  'T4',
  'T5',
  'G1',
  'G2',
  'G4',
  'G8',
  'G11',
];

/** Returns the search term that selects one class. The brackets keep G1 from matching G11. */
export function toClassSearchTerm(operatorClass) {
  return `[${operatorClass}]`;
}

/**
 * Returns a text such as `M2 Excavator`.
 *
 * @param {import('i18next').TFunction} t
 */
export function describeOperatorClass(t, operatorClass) {
  return `${operatorClass} ${t(`certificates.classes.${operatorClass}`)}`;
}
