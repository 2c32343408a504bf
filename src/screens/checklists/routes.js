export const CHECKLIST_ROUTES = {
  /** Params: `{templateId, projectId?, machineId?}`. */
  form: 'ChecklistForm',
  /** Params: `{runId}`. */
  run: 'ChecklistRun',
};
