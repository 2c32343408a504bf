// A phone prints the whole document in memory, so every chapter has a bounded size.
import {createParagraph, createTable} from '../blocks';

const DEFAULT_MAX_ROW_COUNT = 300;
const MAX_PHOTOS_PER_LIST = 2;

/** Returns a table of the first rows, and a paragraph that counts the others. */
export function createLimitedTable(
  t,
  {columns, rows, maxRowCount = DEFAULT_MAX_ROW_COUNT},
) {
  const omittedCount = rows.length - maxRowCount;
  return [
    createTable({columns, rows: rows.slice(0, maxRowCount)}),
    omittedCount > 0 &&
      createParagraph(
        t('inspection.report.omittedRows', {number: omittedCount}),
      ),
  ];
}

/** Keeps the first `maxPhotoCount` photos of `blocks`, and counts the others where they would have been. */
export function limitPhotos(t, blocks, maxPhotoCount) {
  let remainingCount = maxPhotoCount;
  return blocks.filter(Boolean).flatMap(block => {
    if (block.type !== 'photoList') {
      return [block];
    }
    const images = block.images.slice(
      0,
      Math.min(remainingCount, MAX_PHOTOS_PER_LIST),
    );
    const omittedCount = block.images.length - images.length;
    remainingCount -= images.length;
    return [
      images.length > 0 && {...block, images},
      omittedCount > 0 &&
        createParagraph(
          t('inspection.report.omittedPhotos', {number: omittedCount}),
        ),
    ];
  });
}
