import {toIsoString} from '@domain/calendar';

export const payrollIndexes = {
  wageType: wageType => ({kind: wageType.kind}),
  payrollExport: payrollExport => ({
    sortKey: toIsoString(payrollExport.exportedAt),
    kind: payrollExport.scope,
  }),
};
