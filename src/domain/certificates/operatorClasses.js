/** The Norwegian classes of certified operator training, by kind of equipment. */
export const OPERATOR_CLASS_GROUPS = {
  earthmoving: ['M1', 'M2', 'M3', 'M4', 'M5', 'M6'],
  forklifts: ['T1', 'T2', 'T3', 'T4', 'T5'],
  lifting: ['G1', 'G2', 'G4', 'G8', 'G11'],
};

export const OPERATOR_CLASSES = Object.values(OPERATOR_CLASS_GROUPS).flat();

/** Returns the search term that selects one class. The brackets keep G1 from matching G11. */
export function toClassSearchTerm(operatorClass) {
  return `[${operatorClass}]`;
}
