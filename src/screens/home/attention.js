import {useCurrentUser} from '@hooks/useCurrentUser';
import {useToday} from '@hooks/useNow';
import {listFromFeatures} from '@navigation/features';
import {defineLocalQuery} from '@redux/queries';
import {listDistinct} from '@utils/collections';

/** @type {import('@navigation/features').AttentionSource[]} */
const SOURCES = listFromFeatures('attentionSources');

// These change whenever anyone clocks or checks in. Their sources have a query of their own,
// so that the other sources do not run again each time.
const FREQUENT_ENTITIES = ['timeEntry', 'checkIn'];

function isFrequent(source) {
  return source.entities.some(entity => FREQUENT_ENTITIES.includes(entity));
}

/** Returns a query hook whose data is the items of each of `sources`, by source name. */
function defineItemsQuery(queryName, sources) {
  return defineLocalQuery(
    queryName,
    listDistinct(sources.flatMap(source => source.entities)),
    async (workspace, context) =>
      Object.fromEntries(
        await Promise.all(
          sources.map(async ({name, listItems}) => [
            name,
            await listItems(workspace, context),
          ]),
        ),
      ),
  );
}

const useFrequentItemsQuery = defineItemsQuery(
  'frequentAttentionItems',
  SOURCES.filter(isFrequent),
);
const useOtherItemsQuery = defineItemsQuery(
  'otherAttentionItems',
  SOURCES.filter(source => !isFrequent(source)),
);

function listRows(itemsBySource) {
  return SOURCES.flatMap(({name}) =>
    itemsBySource[name].map(item => ({
      id: `${name}/${item.id}`,
      sourceName: name,
      item,
    })),
  );
}

/** Queries every feature for what needs the user's attention. */
export function useAttentionQuery() {
  const context = {user: useCurrentUser(), today: useToday()};
  const queries = [useFrequentItemsQuery(context), useOtherItemsQuery(context)];
  const incompleteQuery = queries.find(({data, isError}) => !data || isError);
  return incompleteQuery
    ? {...incompleteQuery, data: undefined}
    : {data: listRows(Object.assign({}, ...queries.map(({data}) => data)))};
}

export function AttentionRow({row}) {
  const {Row} = SOURCES.find(source => source.name === row.sourceName);
  return <Row item={row.item} />;
}
