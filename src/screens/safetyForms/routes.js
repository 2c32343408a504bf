export const SAFETY_FORM_ROUTES = {
  /** Params: `{formId, section?: 'content' | 'signatures'}`. */
  detail: 'SafetyForm',
  /** Params: `{formId, stepIndex?}` to edit, or `{kind, projectId?, sourceFormId?}` for a new form or a copy of an SJA. */
  editor: 'SafetyFormEditor',
};
