import {getOsloDate} from '@domain/calendar';
import {createFormatters} from '@translations/formatters';
import {createI18n} from '@translations/i18n';

/** @returns {import('@reports/blocks').ReportContext} */
export function createReportContext({workspace, services}, language) {
  const i18n = createI18n(language);
  const today = getOsloDate(services.clock.now());
  return {
    reader: workspace.reader,
    t: i18n.t,
    format: createFormatters(i18n, today),
    language,
    today,
  };
}
