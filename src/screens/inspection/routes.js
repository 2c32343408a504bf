export const INSPECTION_ROUTES = {
  /** For supervisors. Params: `{projectId?}`. */
  report: 'InspectionReport',
};
