export const DEVIATION_ROUTES = {
  /** Params: `{deviationId}` to edit, or `{prefill?}` with initial field values. */
  form: 'DeviationForm',
  /** Params: `{deviationId}`. */
  detail: 'Deviation',
};
