import {
  getDeficiencyTone,
  listDeficiencies,
} from '@domain/inspection/deficiencies';
import {describeDeficiency} from '@domain/inspection/descriptions';
import {readSyncValue} from '@storage/syncValues';
import {listDistinct} from '@utils/collections';
import {
  createFieldList,
  createHeading,
  createNotice,
  createParagraph,
  createTable,
} from '../blocks';
import {createLimitedTable} from './limits';
import {listPrintedRecords} from './recordChapters';

function listDeficiencyBlocks(context, records) {
  const {t, format, today} = context;
  const rows = listDeficiencies(records, today).map(deficiency => {
    const {title, problem, status} = describeDeficiency(context, deficiency);
    return [
      title,
      problem,
      {text: status, tone: getDeficiencyTone(deficiency)},
    ];
  });
  const columns = [
    t('inspection.report.subject'),
    t('inspection.report.problem'),
    {label: t('common.status'), isNumeric: true},
  ];
  return [
    createHeading(
      t('inspection.report.deficienciesOn', {
        date: format.formatDate(today, 'full'),
      }),
    ),
    ...(rows.length > 0
      ? createLimitedTable(t, {columns, rows})
      : [createNotice(t('inspection.noDeficiencies'), 'success')]),
  ];
}

function createContentTable({t}, records, chapters) {
  const rows = chapters.map(({name, title, count}) => {
    const printedCount = listPrintedRecords(records, name)?.length;
    return [
      title,
      count > 0
        ? t(`inspection.counts.${name}`, {count})
        : t('inspection.none'),
      printedCount < count
        ? t('inspection.report.printedCount', {number: printedCount})
        : '',
    ];
  });
  return createTable({
    columns: [t('inspection.report.chapter'), t('inspection.report.count'), ''],
    rows,
  });
}

/** @param {{name: string, title: string, count: number}[]} chapters */
export async function buildFirstPage(context, records, chapters) {
  const {reader, t, format} = context;
  const lastSyncedAt = await readSyncValue(reader.database, 'lastSyncedAt');
  const clientNames = records.sites
    .map(site => site.clientName)
    .filter(Boolean);
  return [
    createFieldList([
      [t('sites.fields.address'), records.project.address],
      [t('sites.fields.clientName'), listDistinct(clientNames).join(', ')],
      [
        t('inspection.report.lastSynced'),
        lastSyncedAt && format.formatDateTime(lastSyncedAt),
      ],
    ]),
    ...listDeficiencyBlocks(context, records),
    createHeading(t('inspection.contents')),
    createContentTable(context, records, chapters),
    createParagraph(
      t('inspection.report.omissions'),
      t('inspection.report.omissionsTitle'),
    ),
  ];
}
