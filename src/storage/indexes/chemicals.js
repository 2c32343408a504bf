import {parseStatement} from '@domain/chemicals/statements';
import {toSearchText, toSortKey} from '@domain/text';

export const chemicalIndexes = {
  chemical: chemical => ({
    sortKey: toSortKey(chemical.product),
    searchText: toSearchText(
      chemical.product,
      chemical.supplier,
      ...chemical.pictograms,
      ...[...chemical.hStatements, ...chemical.pStatements].map(statement =>
        parseStatement(statement).codes.join('+'),
      ),
    ),
    offlineKey: chemical.sdsKey,
  }),
};
