export const PROJECT_ROUTES = {
  list: 'Projects',
  /** Params: `{projectId}`. */
  detail: 'Project',
  /** Params: `{projectId?}`. */
  form: 'ProjectForm',
};
