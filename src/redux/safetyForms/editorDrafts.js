/**
 * What the editor works on: a saved form, a new one, or a new one that copies an SJA.
 *
 * @typedef {{formId: string} | {kind: string, sourceFormId?: string}} EditorTarget
 */

const KEY_PREFIX = 'safetyForm/';

/** @param {EditorTarget} target */
export function getDraftKey({formId, kind, sourceFormId = ''}) {
  return KEY_PREFIX + (formId ?? `new/${kind}/${sourceFormId}`);
}

/** @returns {EditorTarget} */
function parseDraftKey(key) {
  const [formId, kind, sourceFormId] = key.slice(KEY_PREFIX.length).split('/');
  return kind ? {kind, sourceFormId} : {formId};
}

/** Resolves to `{target, values}` for each editor that the user left without saving. */
export const listEditorDrafts =
  () =>
  async (_dispatch, _getState, {workspace: {drafts}}) => {
    const keys = await drafts.listKeys();
    return Promise.all(
      keys
        .filter(key => key.startsWith(KEY_PREFIX))
        .map(async key => ({
          target: parseDraftKey(key),
          values: await drafts.readValue(key),
        })),
    );
  };
