export const SAFETY_FORM_ROUTES = {
  /** Params: `{formId}`. */
  detail: 'SafetyForm',
};
