export const CHEMICAL_ROUTES = {
  list: 'Chemicals',
  /** Params: `{chemicalId}`. */
  detail: 'Chemical',
};
