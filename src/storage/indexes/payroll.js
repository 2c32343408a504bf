export const payrollIndexes = {};
