import {getOsloDate} from '@domain/calendar';
import {getMimeType} from '@domain/media';
import {getReportFileName, renderReport} from '@reports/renderReport';
import {createFormatters} from '@translations/formatters';
import {createI18n} from '@translations/i18n';

/** After one download finds no connection, the rest are not attempted: each could wait for its timeout. */
function createImageLoader({downloader, media, services}) {
  let isUnreachable = false;
  return async key => {
    if (isUnreachable && !(await media.hasFile(key))) {
      return null;
    }
    try {
      const base64 = await services.files.readBase64(
        await downloader.loadFile(key),
      );
      return `data:${getMimeType(key)};base64,${base64}`;
    } catch (error) {
      isUnreachable ||= error.code === 'unreachable';
      return null;
    }
  };
}

/**
 * Builds a report in `language` and opens the share sheet with it as a PDF.
 *
 * @param {(context: import('@reports/blocks').ReportContext) => Promise<import('@reports/blocks').Report>} buildReport
 */
export const shareReport =
  (buildReport, language) =>
  async (_dispatch, _getState, {services, workspace}) => {
    const {reader, userId} = workspace;
    const now = services.clock.now();
    const today = getOsloDate(now);
    const i18n = createI18n(language);
    const {t} = i18n;
    const format = createFormatters(i18n, today);
    const user = await reader.getRecord('user', userId);
    const report = await buildReport({reader, t, format, language, today});
    const html = await renderReport(report, {
      t,
      language,
      company: await reader.getRecord('company', user.companyId),
      createdText: t('reports.created', {
        name: user.name,
        time: format.formatDateTime(now),
      }),
      loadDataUri: createImageLoader(workspace),
    });
    return services.share.sharePdf({fileName: getReportFileName(report), html});
  };
