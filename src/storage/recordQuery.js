import {listSearchTerms} from '@domain/text';

/** @typedef {import('./RecordReader').RecordQuery} RecordQuery */

export const FILTER_COLUMNS = {
  id: 'id',
  userId: 'user_id',
  projectId: 'project_id',
  parentId: 'parent_id',
  sourceId: 'source_id',
  assigneeId: 'assignee_id',
  status: 'status',
  kind: 'kind',
};

/** The indexes of `migrations.js`, most selective first. One with `entity` covers only that entity. */
const INDEXES = [
  {name: 'records_by_id', filters: ['id']},
  {name: 'records_by_source_id', filters: ['sourceId']},
  {name: 'records_by_parent_kind', filters: ['parentId', 'kind']},
  {name: 'records_by_parent_status', filters: ['parentId', 'status']},
  {name: 'records_by_user_status', filters: ['userId', 'status']},
  {name: 'records_by_assignee_status', filters: ['assigneeId', 'status']},
  {
    name: 'deviations_by_project_status',
    filters: ['projectId', 'status'],
    entity: 'deviation',
  },
  {name: 'records_by_parent_id', filters: ['parentId']},
  {name: 'records_by_user_id', filters: ['userId']},
  {name: 'records_by_assignee_id', filters: ['assigneeId']},
  {name: 'records_by_project_kind', filters: ['projectId', 'kind']},
  {name: 'records_by_project_id', filters: ['projectId']},
  {name: 'records_by_kind_status', filters: ['kind', 'status']},
  {name: 'records_by_status', filters: ['status']},
  {name: 'records_by_kind', filters: ['kind']},
  {name: 'records_by_sort_key', filters: []},
];

// Looking up each of more values than this costs more than reading a page or a range in order.
const MAX_LOOKUP_COUNT = 30;

function isSelective(query, filter) {
  const value = query[filter];
  const isBounded = query.limit || (query.from && query.before);
  const hasManyValues =
    filter !== 'id' && Array.isArray(value) && value.length > MAX_LOOKUP_COUNT;
  return value !== undefined && !(isBounded && hasManyValues);
}

/**
 * The statements name their index because SQLite's planner cannot tell how selective a filter is
 * for one entity of a shared table. For a list of statuses, it would read the entity's whole history.
 */
function selectIndex(query) {
  return INDEXES.find(
    ({filters, entity = query.entity}) =>
      entity === query.entity &&
      filters.every(filter => isSelective(query, filter)),
  );
}

/** A list is bound as one JSON parameter, since SQLite limits the number of parameters. */
function buildFilterCondition(column, value) {
  const values = [value].flat();
  return values.length === 1
    ? [`${column} = ?`, values[0]]
    : [`${column} IN (SELECT value FROM json_each(?))`, JSON.stringify(values)];
}

function listConditions(query) {
  const conditions = [['entity = ? AND is_deleted = 0', query.entity]];
  for (const [filter, column] of Object.entries(FILTER_COLUMNS)) {
    if (query[filter] !== undefined) {
      conditions.push(buildFilterCondition(column, query[filter]));
    }
  }
  if (query.from) {
    conditions.push(['sort_key >= ?', query.from]);
  }
  if (query.before) {
    conditions.push(['sort_key < ?', query.before]);
  }
  if (query.after) {
    const operator = query.isDescending ? '<' : '>';
    conditions.push([`(sort_key, id) ${operator} (?, ?)`, ...query.after]);
  }
  if (query.hasAmount) {
    conditions.push(['amount <> 0']);
  }
  for (const term of listSearchTerms(query.search)) {
    conditions.push(['instr(search_text, ?) > 0', term]);
  }
  return conditions;
}

/**
 * Returns the FROM and WHERE clauses that select the rows of `query`.
 *
 * @param {RecordQuery} query
 * @returns {{sql: string, parameters: unknown[]}}
 */
export function buildSelection(query) {
  const index = selectIndex(query);
  const conditions = listConditions(query);
  if (index.entity) {
    // SQLite matches the condition of a partial index against literals, not parameters.
    conditions.push([`entity = '${index.entity}'`]);
  }
  return {
    sql: `FROM records INDEXED BY ${index.name} WHERE ${conditions.map(([sql]) => sql).join(' AND ')}`,
    parameters: conditions.flatMap(([, ...parameters]) => parameters),
  };
}
