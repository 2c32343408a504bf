import fc from 'fast-check';
import {createTestPhone} from '@dev/testing/createTestPhone';
import {FILTER_COLUMNS} from './recordQuery';

const PROJECTS = [
  {id: 'a', number: '1', name: 'Åsen', status: 'active'},
  {id: 'b', number: '1', name: '100% betong', status: 'completed'},
  {id: 'c', number: '2', name: 'Skole', status: 'archived'},
];

let reader;

beforeAll(async () => {
  const phone = await createTestPhone();
  PROJECTS.forEach(project => phone.server.storeRecord('project', project));
  await phone.syncRecords();
  reader = phone.workspace.reader;
});

test.each([
  [{status: ['active', 'archived']}, ['a', 'c']],
  [{search: 'ÅSE'}, ['a']],
  [{search: '%'}, ['b']],
  [{id: []}, []],
  [{status: []}, []],
  [{status: null}, []],
  [{id: ['c', 'a']}, ['a', 'c']],
  [{isDescending: true, limit: 2}, ['c', 'b']],
])('the query %j selects %j', async (query, expectedIds) => {
  const records = await reader.listRecords({entity: 'project', ...query});

  expect(records.map(record => record.id)).toEqual(expectedIds);
});

test('a filter takes more values than SQLite has parameters', async () => {
  const id = ['a', ...Array.from({length: 40_000}, (_, index) => `${index}`)];

  expect(await reader.listIds({entity: 'project', id})).toEqual(['a']);
});

test('every combination of filters has an index that can serve it', async () => {
  const values = fc.oneof(
    fc.constant('a'),
    fc.array(fc.constant('a'), {maxLength: 40, size: 'max'}),
  );
  const queries = fc.record(
    {
      entity: fc.constantFrom('deviation', 'timeEntry'),
      ...Object.fromEntries(
        Object.keys(FILTER_COLUMNS).map(name => [
          name,
          fc.oneof({arbitrary: fc.constant(undefined), weight: 3}, values),
        ]),
      ),
      limit: fc.constant(30),
      after: fc.constant(['1', 'a']),
    },
    {requiredKeys: ['entity']},
  );

  await fc.assert(
    fc.asyncProperty(queries, async query => {
      expect(await reader.listRecords(query)).toEqual([]);
      expect(await reader.summarizeGroups(query, ['userId'])).toEqual([]);
    }),
    {seed: 1, numRuns: 500},
  );
});

test('the next page continues between records with the same sort key', async () => {
  const {next} = await reader.readPage({entity: 'project', limit: 1});

  const {records} = await reader.readPage({entity: 'project', after: next});

  expect(records.map(record => record.id)).toEqual(['b', 'c']);
});
