import {createTestPhone} from '@dev/testing/createTestPhone';
import {buildRowStatements} from './recordRows';

const STORED = {
  entity: 'job',
  id: 'job-1',
  record: {id: 'job-1', title: 'Dig'},
};
const DELETED = {...STORED, record: null};

test('a page of 2,000 records takes four statements', () => {
  const rows = Array.from({length: 2000}, (_, index) => ({
    ...STORED,
    id: `job-${index}`,
  }));

  expect(buildRowStatements(rows)).toHaveLength(4);
});

test.each([
  ['stored and then deleted', 0, [STORED, DELETED]],
  ['deleted and then stored', 1, [DELETED, STORED]],
])(
  'a record that is %s in one write has %i rows',
  async (_name, expectedCount, rows) => {
    const phone = await createTestPhone();

    await phone.workspace.database.executeBatch(buildRowStatements(rows));

    expect(await phone.listRecords('job')).toHaveLength(expectedCount);
  },
);
