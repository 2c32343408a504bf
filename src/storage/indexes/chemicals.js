export const chemicalIndexes = {};
