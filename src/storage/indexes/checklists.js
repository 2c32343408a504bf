export const checklistIndexes = {};
