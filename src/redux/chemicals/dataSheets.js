/* global atob -- Hermes provides it. */
import {AppError} from '@domain/AppError';
import {getExtension, getMimeType} from '@domain/media';
import {getReportFileName} from '@reports/renderReport';
import {uploadMediaFile} from '@sync/mediaUpload';

// Longer than the server's queue and worker timeouts together.
const EXTRACTION_TIMEOUT_MS = 60_000;
// The server looks for the signature in the first 16 bytes, and this many base64 characters hold 15.
const SIGNATURE_BASE64_LENGTH = 20;

function createNotPdfError(file) {
  return new AppError('data_sheet_not_pdf', `file ${file.name} is not a PDF`);
}

/** Lets the user pick a PDF, and stores it on the phone. Resolves to `{sdsKey, fileName}`, or null if they cancel. */
export const chooseDataSheet =
  () =>
  async (_dispatch, _getState, {services, workspace: {media}}) => {
    const file = await services.pickers.chooseDocument('pdf');
    if (!file) {
      return null;
    }
    if (getExtension(file.mimeType) !== 'pdf') {
      throw createNotPdfError(file);
    }
    const sdsKey = await media.addPickedFile(file);
    // A web page saved as .pdf would fail its upload, and the chemical would never sync.
    const base64 = await services.files.readBase64(media.getPath(sdsKey));
    if (!atob(base64.slice(0, SIGNATURE_BASE64_LENGTH)).includes('%PDF-')) {
      await media.deleteFiles([sdsKey]);
      throw createNotPdfError(file);
    }
    return {sdsKey, fileName: file.name};
  };

/** Uploads a data sheet unless the server has it, and resolves to its `DataSheetLabel`. */
export const extractLabel =
  key =>
  async (_dispatch, _getState, {workspace}) => {
    if (workspace.media.unsentKeys.has(key)) {
      await uploadMediaFile(workspace, key, {number: 1, total: 1});
    }
    return workspace.api.sendRequest('GET', '/data-sheets/{key}', {
      params: {path: {key}},
      timeoutMs: EXTRACTION_TIMEOUT_MS,
    });
  };

/** @param {{title: string, subtitle: string}} name Becomes the name of the file. */
export const shareDataSheet =
  (key, name) =>
  async (_dispatch, _getState, {services, workspace}) =>
    services.share.shareBytes({
      fileName: `${getReportFileName(name)}.pdf`,
      mimeType: getMimeType(key),
      base64: await services.files.readBase64(
        await workspace.downloader.loadFile(key),
      ),
    });
