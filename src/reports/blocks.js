/**
 * What a feature supplies to make a PDF. Every string in it is escaped.
 *
 * @typedef {object} Report
 * @property {string} title
 * @property {string} [subtitle] Joins the title in the file name.
 * @property {(Block | false | null | undefined | '')[]} blocks Falsy elements are left out.
 */

/**
 * What a report is built from. `t` and `format` use the language of the report.
 *
 * @typedef {object} ReportContext
 * @property {import('@storage/RecordReader').RecordReader} reader
 * @property {import('i18next').TFunction} t
 * @property {ReturnType<import('@translations/formatters').createFormatters>} format
 * @property {string} language
 * @property {string} today
 */

/** @typedef {{type: keyof typeof import('./templates').BLOCK_TEMPLATES}} Block */

/**
 * `note` is a second, smaller line, and `icons` are small images above the text.
 *
 * @typedef {string | number | {text: string, note?: string, icons?: {uri: string, name: string}[], tone?: import('@constants/theme').Tone} | null | undefined} Cell
 */

function toCell(cell) {
  const {text, note, icons, tone} =
    cell && typeof cell === 'object' ? cell : {text: cell};
  return {text: String(text ?? ''), note: note ?? '', icons, tone: tone ?? ''};
}

/** Starts a new page with a large heading. */
export function createChapter(text) {
  return {type: 'chapter', text};
}

/** Starts one record's part of a chapter. */
export function createRecordTitle(text, note) {
  return {type: 'recordTitle', text, note};
}

export function createHeading(text) {
  return {type: 'heading', text};
}

/** Returns null if `text` is empty. */
export function createParagraph(text, label) {
  return text ? {type: 'paragraph', text, label} : null;
}

/** @param {import('@constants/theme').Tone} tone */
export function createNotice(text, tone) {
  return {type: 'notice', text, tone};
}

/** @param {[label: string, value: Cell][]} fields Those with an empty value are left out. */
export function createFieldList(fields) {
  return {
    type: 'fieldList',
    fields: fields
      .map(([label, value]) => ({label, ...toCell(value)}))
      .filter(field => field.text),
  };
}

/**
 * @param {object} table
 * @param {(string | {label: string, isNumeric: boolean})[]} table.columns
 * @param {Cell[][]} table.rows
 * @param {Cell[]} [table.totals] A last row in bold.
 */
export function createTable({columns, rows, totals}) {
  const headers = columns.map(column =>
    typeof column === 'string' ? {label: column, isNumeric: false} : column,
  );
  const toRow = cells => ({
    isTotal: cells === totals,
    cells: cells.map((cell, index) => ({
      ...toCell(cell),
      isNumeric: headers[index].isNumeric,
    })),
  });
  return {
    type: 'table',
    headers,
    rows: (totals ? [...rows, totals] : rows).map(toRow),
  };
}

/** Returns null if there are no photos. */
export function createPhotoList(photoKeys, label) {
  return photoKeys?.length
    ? {type: 'photoList', label, images: photoKeys.map(key => ({key}))}
    : null;
}

/** @param {{key?: string, name: string, caption?: string}[]} signatures One without a key is an empty line. */
export function createSignatureList(signatures) {
  return {type: 'signatureList', images: signatures};
}

/** A QR code under a large title, to print and put up. */
export function createQrCode({value, title, caption, widthMm}) {
  return {type: 'qrCode', value, title, caption, widthMm};
}
