import {AppError} from '@domain/AppError';
import {refreshInvitationStatus} from './users';

const MAX_FILE_BYTES = 5 * 1024 * 1024;
const BYTE_ORDER_MARK = '\uFEFF';

/** @typedef {import('../../services').PickedFile} PickedFile */

/**
 * Resolves to the `ImportReport` that importing `file` would give. It writes nothing.
 *
 * @param {'user' | 'project'} entity
 * @param {PickedFile} file
 */
export const previewImport =
  (entity, file) =>
  async (_dispatch, _getState, {workspace}) => {
    if (file.sizeBytes > MAX_FILE_BYTES) {
      throw new AppError(
        'import_too_large',
        `file has ${file.sizeBytes} bytes, expected at most ${MAX_FILE_BYTES}`,
      );
    }
    return workspace.api.uploadFile({
      method: 'POST',
      urlPath: `/imports/${entity}/preview`,
      uri: file.uri,
    });
  };

/** Stores the valid rows of a previewed file, pulls them, and resolves to the `ImportReport`. */
export const commitImport =
  (entity, file) =>
  async (dispatch, _getState, {workspace}) => {
    const report = await workspace.api.uploadFile({
      method: 'POST',
      urlPath: `/imports/${entity}`,
      uri: file.uri,
    });
    dispatch(refreshInvitationStatus());
    await workspace.schedulers.records.requestRun();
    return report;
  };

/** Shares a CSV file with only `headings`, in the form that Norwegian Excel opens. */
export const shareImportTemplate =
  (name, headings) =>
  (_dispatch, _getState, {services}) =>
    services.share.shareText({
      fileName: `${name}.csv`,
      mimeType: 'text/csv',
      text: `${BYTE_ORDER_MARK}${headings.join(';')}\r\n`,
    });
