import {createTestPhone} from '@dev/testing/createTestPhone';
import {applyMigrations} from './migrations';

const FIRST_MIGRATION = [
  'CREATE TABLE notes (text TEXT)',
  "INSERT INTO notes VALUES ('first')",
];
const ADD_COLUMN = 'ALTER TABLE notes ADD COLUMN author TEXT';

let database;

beforeEach(async () => {
  database = await (
    await createTestPhone()
  ).services.openDatabase('migrations');
  await applyMigrations(database, [FIRST_MIGRATION]);
});

test('an upgrade applies only the new migrations, and keeps the rows', async () => {
  await applyMigrations(database, [FIRST_MIGRATION, [ADD_COLUMN]]);

  expect(await database.queryRows('SELECT * FROM notes')).toEqual([
    {text: 'first', author: null},
  ]);
});

test('a migration that fails changes nothing', async () => {
  await expect(
    applyMigrations(database, [FIRST_MIGRATION, [ADD_COLUMN, 'INVALID']]),
  ).rejects.toThrow('syntax error');

  expect(
    await database.queryRows('SELECT * FROM notes, pragma_user_version'),
  ).toEqual([{text: 'first', user_version: 1}]);
});
