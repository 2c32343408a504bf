export const CHEMICAL_ROUTES = {
  list: 'Chemicals',
  /** Params: `{chemicalId}`. */
  detail: 'Chemical',
  /** Params: `{chemicalId}`, or none for a new chemical. */
  form: 'ChemicalForm',
  /** Params: `{sdsKey, product}`. */
  dataSheet: 'DataSheet',
};
