import {
  getSignalLevel,
  POISON_INFORMATION_NUMBER,
} from '@domain/chemicals/chemical';
import {createFieldList, createNotice, createTable} from '../blocks';
import {createPictogramUri} from './pictogramSvg';

function toRow({t, format}, chemical) {
  const {product, supplier, pictograms, hStatements, sdsKey, revisedOn} =
    chemical;
  const level = getSignalLevel(chemical);
  return [
    {text: product, note: supplier},
    {
      text: level && t(`chemicals.signalWords.${level}`),
      tone: level,
      icons: pictograms.map(code => ({
        uri: createPictogramUri(code),
        name: t(`chemicals.pictogramNames.${code}`),
      })),
    },
    {note: hStatements.join('\n')},
    sdsKey
      ? revisedOn && format.formatDate(revisedOn, 'numeric')
      : {text: t('chemicals.sheet.statuses.missing'), tone: 'danger'},
  ];
}

/**
 * Resolves to the blocks that list every chemical, without a heading.
 *
 * @param {import('../blocks').ReportContext} context
 * @returns {Promise<import('../blocks').Block[]>}
 */
export async function buildChemicalBlocks(context) {
  const {reader, t} = context;
  const chemicals = await reader.listRecords({entity: 'chemical'});
  if (chemicals.length === 0) {
    return [createNotice(t('chemicals.empty'), 'neutral')];
  }
  return [
    createFieldList([
      [t('chemicals.report.productCount'), chemicals.length],
      [t('chemicals.poisonInformation'), POISON_INFORMATION_NUMBER],
    ]),
    createTable({
      columns: [
        t('chemicals.product'),
        t('chemicals.report.label'),
        t('chemicals.hStatements'),
        {label: t('chemicals.revisedOn'), isNumeric: true},
      ],
      rows: chemicals.map(chemical => toRow(context, chemical)),
    }),
  ];
}

/** @param {import('../blocks').ReportContext} context */
export async function buildRegisterReport(context) {
  const {t, format, today} = context;
  return {
    title: t('chemicals.register'),
    subtitle: format.formatDate(today, 'full'),
    blocks: await buildChemicalBlocks(context),
  };
}
