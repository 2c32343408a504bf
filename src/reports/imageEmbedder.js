/**
 * The total length of a report's data URIs, by block type. The phone's web view receives the
 * document as one string. Signatures have a limit of their own, so that photos never displace them.
 */
const MAX_CHARACTER_COUNTS = {photoList: 9_000_000, signatureList: 4_000_000};

/**
 * Returns a function that resolves to a block's images, each with `dataUri` or `missingText`.
 *
 * @param {{t: import('i18next').TFunction, loadDataUri: (key: string) => Promise<string | null>}} options
 */
export function createImageEmbedder({t, loadDataUri}) {
  const remainingCounts = {...MAX_CHARACTER_COUNTS};

  async function embedImage(image, blockType) {
    if (!image.key) {
      return image;
    }
    const dataUri =
      remainingCounts[blockType] >= 0 ? await loadDataUri(image.key) : null;
    remainingCounts[blockType] -= dataUri?.length ?? 0;
    if (remainingCounts[blockType] < 0) {
      return {...image, missingText: t('reports.omittedImage')};
    }
    return dataUri
      ? {...image, dataUri}
      : {...image, missingText: t('reports.missingImage')};
  }

  return ({type, images}) =>
    Promise.all(images.map(image => embedImage(image, type)));
}
