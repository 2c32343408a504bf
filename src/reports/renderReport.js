import Mustache from 'mustache';
import QRCode from 'qrcode';
import {createImageEmbedder} from './imageEmbedder';
import {STYLE_SHEET} from './styleSheet';
import {BLOCK_TEMPLATES, PAGE_TEMPLATE, PARTIALS} from './templates';

const MAX_FILE_NAME_LENGTH = 80;

async function renderBlock(block, embedImages) {
  const view = {...block};
  if (block.images) {
    view.images = await embedImages(block);
  }
  if (block.type === 'qrCode') {
    // Level Q still scans with a quarter of the code covered in dirt.
    view.svg = await QRCode.toString(block.value, {
      type: 'svg',
      errorCorrectionLevel: 'Q',
    });
  }
  return Mustache.render(BLOCK_TEMPLATES[block.type], view, PARTIALS);
}

/**
 * Resolves to a self-contained HTML document.
 *
 * @param {import('./blocks').Report} report
 * @param {object} options
 * @param {import('i18next').TFunction} options.t
 * @param {string} options.language
 * @param {{name: string, orgNumber: string}} options.company
 * @param {string} options.createdText
 * @param {(key: string) => Promise<string | null>} options.loadDataUri Null marks the image as missing.
 */
export async function renderReport({title, subtitle, blocks}, options) {
  const {t, language, company, createdText} = options;
  const embedImages = createImageEmbedder(options);
  const parts = [];
  for (const block of blocks.filter(Boolean)) {
    parts.push(await renderBlock(block, embedImages));
  }
  return Mustache.render(PAGE_TEMPLATE, {
    language,
    title,
    subtitle,
    createdText,
    companyName: company.name,
    orgNumberText: t('reports.orgNumber', {number: company.orgNumber}),
    styleSheet: STYLE_SHEET,
    body: parts.join('\n'),
  });
}

/** Returns a name without extension that is safe in a path and in a file URL. */
export function getReportFileName({title, subtitle}) {
  const words = `${title} ${subtitle ?? ''}`.match(/[\wÀ-ž]+/g);
  return words.join('-').slice(0, MAX_FILE_NAME_LENGTH);
}
