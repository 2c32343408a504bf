export const tripIndexes = {};
