export const countDrafts =
  () =>
  async (_dispatch, _getState, {workspace}) =>
    (await workspace.drafts.listKeys()).length;

export const readDraft =
  key =>
  (_dispatch, _getState, {workspace}) =>
    workspace.drafts.readValue(key);

export const writeDraft =
  (key, values) =>
  (_dispatch, _getState, {workspace}) =>
    workspace.drafts.writeValue(key, values);

export const deleteDraft =
  key =>
  (_dispatch, _getState, {workspace}) =>
    workspace.drafts.deleteValue(key);
