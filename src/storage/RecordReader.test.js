import {createTestPhone} from '@dev/testing/createTestPhone';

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
  [{isDescending: true, limit: 2}, ['c', 'b']],
])('the query %j selects %j', async (query, expectedIds) => {
  const records = await reader.listRecords({entity: 'project', ...query});

  expect(records.map(record => record.id)).toEqual(expectedIds);
});

test('the next page continues between records with the same sort key', async () => {
  const {next} = await reader.readPage({entity: 'project', limit: 1});

  const {records} = await reader.readPage({entity: 'project', after: next});

  expect(records.map(record => record.id)).toEqual(['b', 'c']);
});
