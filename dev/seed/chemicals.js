import {PRODUCTS_BY_FILE_NAME} from './chemicals/products';

/** @param {Pick<import('./index').Seed, 'people'>} seed */
export async function seedChemicals({people: {ingrid}}) {
  const chemicals = await Promise.all(
    Object.entries(PRODUCTS_BY_FILE_NAME).map(async ([fileName, product]) => ({
      ...product,
      sdsKey: await ingrid.uploadSampleMedia(`chemicals/${fileName}`),
    })),
  );
  return {chemicals: await ingrid.saveRecords('chemical', chemicals)};
}
