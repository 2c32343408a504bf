import isEqual from 'fast-deep-equal';
import {AppError} from '@domain/AppError';
import {toIsoString} from '@domain/calendar';
import {
  dependsOnExport,
  getExportFileName,
  isDifferenceFile,
} from '@domain/payroll/exports';
import {createId} from '@utils/ids';
import {deleteRecord, saveRecord} from '../records';
import {fetchSummary} from './summary';

const entity = 'payrollExport';
const CONFIRMED_FIELDS = ['totals', 'employees', 'overlappingExports'];

/** The file is never decoded as text, which would drop the byte order mark of the Excel format. */
async function downloadExport({api, services}, payrollExport) {
  const {id, from, to, format, scope, dataVersion} = payrollExport;
  const query = new URLSearchParams({from, to, format, scope, dataVersion});
  const path = `payroll/${id}.csv`;
  await api.downloadFile({
    urlPath: `/payroll/export?${query}`,
    path,
    mimeType: 'text/csv; charset=utf-8',
  });
  const base64 = await services.files
    .readBase64(path)
    .finally(() => services.files.deletePath(path));
  const fileName = getExportFileName(payrollExport);
  return {fileName, mimeType: 'text/csv', base64};
}

/** Rejects if an export is pending, or if the server's summary differs from `displayedSummary`. */
async function confirmSummary(workspace, selection, displayedSummary) {
  await workspace.requestSync();
  const isUnsentExport = item => item.entity === entity && !item.lastError;
  if (workspace.outbox.listItems().some(isUnsentExport)) {
    throw new AppError('unreachable', 'the outbox holds an unsent export');
  }
  const summary = await fetchSummary(workspace, selection);
  const isUnchanged = field => isEqual(summary[field], displayedSummary[field]);
  if (!CONFIRMED_FIELDS.every(isUnchanged)) {
    throw new AppError(
      'payroll_changed',
      `pay has changed since dataVersion ${displayedSummary.dataVersion}`,
    );
  }
  return summary;
}

/**
 * Shares the file of a summary and records the export. Resolves to false if the user cancels.
 *
 * @param {import('@domain/payroll/exports').Selection} selection
 * @param {import('@domain/payroll/exports').PayrollSummary} displayedSummary
 */
export const exportPayroll =
  (selection, displayedSummary) =>
  async (dispatch, _getState, {workspace, services}) => {
    const summary = await confirmSummary(
      workspace,
      selection,
      displayedSummary,
    );
    const record = {
      ...selection,
      id: createId(),
      scope: isDifferenceFile(selection, summary) ? 'unexported' : 'all',
      dataVersion: summary.dataVersion,
      userId: workspace.userId,
      exportedAt: toIsoString(services.clock.now()),
    };
    const file = await downloadExport(workspace, record);
    // The record is saved first, because the system can end the app while the share sheet is open.
    await dispatch(saveRecord(entity, record));
    let isShared = false;
    try {
      isShared = await services.share.shareBytes(file);
    } finally {
      if (!isShared) {
        await dispatch(deleteRecord(entity, record));
      }
    }
    return isShared;
  };

/** Shares the figures of a recorded export as they were, and records nothing. */
export const shareExportAgain =
  payrollExport =>
  async (_dispatch, _getState, {workspace, services}) =>
    services.share.shareBytes(await downloadExport(workspace, payrollExport));

/** Makes the content of an export unexported again. */
export const removeExport =
  record =>
  (_dispatch, _getState, {workspace}) =>
    workspace.writer.saveChanges(async () => {
      const differenceExports = await workspace.reader.listRecords({
        entity,
        kind: 'unexported',
      });
      const later = differenceExports.find(other =>
        dependsOnExport(other, record),
      );
      if (later) {
        throw new AppError(
          'export_has_successor',
          `export ${later.id} leaves out the content of export ${record.id}`,
        );
      }
      return [{entity, record, isDelete: true}];
    });
