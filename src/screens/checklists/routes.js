export const CHECKLIST_ROUTES = {
  /** Params: `{projectId?}`. */
  start: 'ChecklistStart',
  /** Params: `{templateId, projectId?, machineId?}` to start a run, or `{runId}` to resume one. */
  form: 'ChecklistForm',
  /** Params: `{runId}`. */
  run: 'ChecklistRun',
  templates: 'ChecklistTemplates',
  /** Params: `{templateId}`. */
  template: 'ChecklistTemplate',
  /** Params: `{templateId?, isDuplicate?}`. */
  templateEditor: 'ChecklistTemplateEditor',
  library: 'ChecklistLibrary',
};
