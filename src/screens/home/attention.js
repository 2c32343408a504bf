import {useCurrentUser} from '@hooks/useCurrentUser';
import {useToday} from '@hooks/useNow';
import {listFromFeatures} from '@navigation/features';
import {defineLocalQuery} from '@redux/queries';
import {listDistinct} from '@utils/collections';

/** @type {import('@navigation/features').AttentionSource[]} */
const SOURCES = listFromFeatures('attentionSources');

const useAttentionRowsQuery = defineLocalQuery(
  'attentionRows',
  listDistinct(SOURCES.flatMap(source => source.entities)),
  async (workspace, context) => {
    const rowsBySource = await Promise.all(
      SOURCES.map(async ({name, listItems}) => {
        const items = await listItems(workspace, context);
        return items.map(item => ({
          id: `${name}/${item.id}`,
          sourceName: name,
          item,
        }));
      }),
    );
    return rowsBySource.flat();
  },
);

/** Queries every feature for what needs the user's attention. */
export function useAttentionQuery() {
  return useAttentionRowsQuery({user: useCurrentUser(), today: useToday()});
}

export function AttentionRow({row}) {
  const {Row} = SOURCES.find(source => source.name === row.sourceName);
  return <Row item={row.item} />;
}
