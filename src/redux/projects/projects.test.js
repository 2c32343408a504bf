import {createTestPhone} from '@dev/testing/createTestPhone';
import {saveProject} from './projects';

const PROJECT = {
  id: 'project-1',
  number: 'Ø-10',
  name: 'Kai',
  status: 'archived',
};

let phone;

beforeEach(async () => {
  phone = await createTestPhone();
  await phone.dispatch(saveProject(PROJECT));
});

test('the number of another project is refused in any letter case', async () => {
  await expect(
    phone.dispatch(saveProject({...PROJECT, id: 'project-2', number: 'ø-10'})),
  ).rejects.toMatchObject({
    code: 'project_number_taken',
    field: 'number',
  });
});

test('a number that is part of another one is accepted', async () => {
  await phone.dispatch(
    saveProject({...PROJECT, id: 'project-2', number: 'Ø-1'}),
  );

  expect(await phone.listRecords('project')).toHaveLength(2);
});

test('an edited project keeps its own number', async () => {
  await phone.dispatch(saveProject({...PROJECT, name: 'Hitra kai'}));

  expect(await phone.listRecords('project')).toMatchObject([
    {name: 'Hitra kai'},
  ]);
});
