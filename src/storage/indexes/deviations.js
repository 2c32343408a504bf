export const deviationIndexes = {};
