import {expect, test} from '../support/fixtures';
import {buildEntry, MONDAY} from '../support/time';

test('a supervisor creates a project and a job offline', async ({
  company,
  openPhone,
}) => {
  const phone = await openPhone(company.supervisor);
  await phone.setDeviceState({isOnline: false});
  await phone.openTile('Projects');

  await phone.tapButton('Add project');
  await phone.fillField('Project name', 'Hitra kai');
  await phone.tapButton('Save');
  await phone.tapButton('Add job');
  await phone.fillField('Job name', 'Peling');
  await phone.tapButton('Save');
  await expect(
    phone.getControl('button', /^Peling.*Pending sync/),
  ).toBeVisible();
  await phone.setDeviceState({isOnline: true});

  await expect(phone.getControl('button', /^Peling.*Open/)).toBeVisible();
  const [job] = await company.worker.pullRecords('job');
  expect(await company.worker.pullRecords('project')).toContainEqual(
    expect.objectContaining({
      id: job.projectId,
      number: 'P-103',
      name: 'Hitra kai',
    }),
  );
});

test('the project page shows the hours and deviations of that project only', async ({
  company,
  openPhone,
}) => {
  const {supervisor, projects} = company;
  await supervisor.saveRecords('timeEntry', [
    buildEntry(company),
    buildEntry(company, {
      start: '16:00',
      end: '18:00',
      projectId: projects['100'].id,
    }),
  ]);
  await supervisor.saveRecords('deviation', [
    {
      type: 'hazard',
      title: 'Open trench',
      status: 'open',
      projectId: projects['P-102'].id,
    },
    {
      type: 'hazard',
      title: 'Loose rail',
      status: 'open',
      projectId: projects['100'].id,
    },
  ]);
  const phone = await openPhone(supervisor);
  await phone.setClock(MONDAY, '19:00');

  await phone.openTile('Projects');
  await phone.tapButton(/^P-102/);

  await phone.tapButton(/^Hours this month\s*8:00/);
  await expect(phone.getText('Ola Haugen')).toBeVisible();
  await phone.tapTab('Deviations');
  await expect(phone.getText('Open trench')).toBeVisible();
  await expect(phone.getText('Loose rail')).toBeHidden();
});

test('a month that the phone does not keep needs a connection', async ({
  company,
  openPhone,
}) => {
  await company.worker.saveRecord(
    'timeEntry',
    buildEntry(company, {date: '2025-09-01'}),
  );
  const phone = await openPhone(company.supervisor);
  await phone.setClock(MONDAY, '19:00');
  await phone.setDeviceState({isOnline: false});
  await phone.openTile('Projects');
  await phone.tapButton(/^P-102/);
  await phone.tapButton(/^Hours this month/);

  for (let monthCount = 0; monthCount < 14; monthCount++) {
    await phone.tapButton('Previous month');
  }
  await expect(phone.getText(/^No connection to the server/)).toBeVisible();
  await phone.setDeviceState({isOnline: true});
  await phone.tapButton('Try again');

  await expect(phone.getText('Kari Nordmann')).toBeVisible();
});
