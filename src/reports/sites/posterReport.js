import {getProjectLabel} from '@domain/projects';
import {formatSiteCode} from '@domain/qrCodes';
import {createI18n, LANGUAGE_NAMES} from '@translations/i18n';
import {createFieldList, createNotice, createQrCode} from '../blocks';

// Leaves room on the page for a site name that wraps.
const CODE_WIDTH_MM = 128;

/**
 * An A4 poster for the gate. Its instruction is in every language of the app.
 *
 * @param {import('../blocks').ReportContext} context
 * @returns {Promise<import('../blocks').Report>}
 */
export async function buildPosterReport({reader, t}, site) {
  const project = await reader.getRecord('project', site.projectId);
  const instructions = Object.keys(LANGUAGE_NAMES).map(language =>
    createI18n(language).t('sites.code.instruction'),
  );
  return {
    title: t('sites.code.posterTitle'),
    subtitle: site.name,
    blocks: [
      createFieldList([
        [t('common.project'), getProjectLabel(project)],
        [t('sites.fields.address'), site.address],
        [t('sites.fields.clientName'), site.clientName],
      ]),
      createQrCode({
        value: formatSiteCode(site),
        title: site.name,
        caption: instructions.join('\n'),
        widthMm: CODE_WIDTH_MM,
      }),
      createNotice(t('sites.code.emergencyNumbers'), 'danger'),
    ],
  };
}
