export const certificateIndexes = {};
