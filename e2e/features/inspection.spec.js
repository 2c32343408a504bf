import {saveDeviation} from '../support/deviations';
import {expect, test} from '../support/fixtures';
import {shareReport} from '../support/media';
import {addSite} from '../support/sites';

async function openProject(phone) {
  await phone.openTile('Projects');
  await phone.tapButton(/^P-102/);
}

async function addCheckIn(company, times) {
  const site = await addSite(company);
  return company.worker.saveRecord('checkIn', {
    siteId: site.id,
    method: 'manual',
    ...times,
  });
}

test('a deficiency on the project page opens its form, and disappears once corrected', async ({
  company,
  openPhone,
}) => {
  await addSite(company, {address: 'Skolevegen 8'});
  const phone = await openPhone(company.supervisor);
  await openProject(phone);

  await phone.tapButton(/lacks: Construction client/);
  await phone.fillField(/^Construction client/, 'Orkland kommune');
  await phone.tapButton('Save');

  await expect(phone.getText('Nothing found missing or overdue')).toBeVisible();
});

test('a missing SJA opens a new one on that project', async ({
  company,
  openPhone,
}) => {
  await addCheckIn(company, {inAt: new Date().toISOString()});
  const phone = await openPhone(company.supervisor);
  await openProject(phone);

  await phone.tapButton(/^SJA.*None recorded/);

  await expect(
    phone.getControl('button', 'Project: P-102 Solbakken school'),
  ).toBeVisible();
});

test('a supervisor shares the report of one project offline', async ({
  company,
  openPhone,
}) => {
  await saveDeviation(company.worker, {
    projectId: company.projects['P-102'].id,
    title: 'Open trench',
  });
  await saveDeviation(company.worker, {
    projectId: company.projects['100'].id,
    title: 'Icy ramp',
  });
  const phone = await openPhone(company.supervisor);
  await phone.setDeviceState({isOnline: false});
  await phone.openTile('Inspection report');
  await phone.pickOption('Project', /^P-102/);

  const html = await shareReport(phone);

  expect(html).toContain('Open trench');
  expect(html).not.toContain('Icy ramp');
});

test('a period older than the phone keeps is shared only once it has been fetched', async ({
  company,
  openPhone,
}) => {
  await addCheckIn(company, {
    inAt: '2020-03-02T06:00:00Z',
    outAt: '2020-03-02T14:00:00Z',
  });
  const phone = await openPhone(company.supervisor);
  await phone.setDeviceState({isOnline: false});
  await openProject(phone);
  await phone.tapButton(/^Inspection report/);
  await phone.pickDate('From', '2020-03-01');
  await expect(phone.getText('Could not load this')).toBeVisible();
  await expect(phone.getControl('button', 'Share PDF')).toBeDisabled();

  await phone.setDeviceState({isOnline: true});
  await phone.tapButton('Try again');

  expect(await shareReport(phone)).toContain('Kari Nordmann');
});

test('a worker is not offered the report', async ({company, openPhone}) => {
  const phone = await openPhone(company.worker);

  await phone.tapTab('More');

  await expect(phone.getControl('button', 'Privacy')).toBeVisible();
  await expect(phone.getControl('button', 'Inspection report')).toBeHidden();
});
