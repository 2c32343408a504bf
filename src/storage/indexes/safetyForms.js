export const safetyFormIndexes = {};
