export const machineIndexes = {};
