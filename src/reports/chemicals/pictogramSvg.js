import {
  listPictogramShapes,
  PICTOGRAM_VIEW_BOX,
} from '@domain/chemicals/pictograms';

/** Returns a pictogram as the data URI of an SVG image. */
export function createPictogramUri(code) {
  const paths = listPictogramShapes(code).map(
    ({d, fill, stroke, strokeWidth}) =>
      `<path d="${d}" fill="${fill}" stroke="${stroke}" stroke-width="${strokeWidth}"/>`,
  );
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" viewBox="${PICTOGRAM_VIEW_BOX}" stroke-linecap="round" stroke-linejoin="round">${paths.join('')}</svg>`;
  return `data:image/svg+xml,${encodeURIComponent(svg)}`;
}
