import {addDays, getOsloDate} from '@domain/calendar';
import {
  countDisplayedPhotos,
  openDeviation,
  saveDeviation,
} from '../support/deviations';
import {expect, test} from '../support/fixtures';
import {shareReport, takePhoto} from '../support/media';

const CLOSED = {status: 'closed', correctiveAction: 'Sanded'};

function expectServerDeviations({supervisor}, expected) {
  return expect
    .poll(() => supervisor.pullRecords('deviation'))
    .toMatchObject(expected);
}

test('a hazard with a photo, a preset title and the position takes four taps from Home', async ({
  company,
  openPhone,
}) => {
  const phone = await openPhone(company.worker);

  await phone.tapButton('Report');
  await takePhoto(phone);
  await phone.tapButton('Missing guard rail');
  await phone.tapButton('Send report');

  await expectServerDeviations(company, [
    {
      type: 'hazard',
      title: 'Missing guard rail',
      photoKeys: [expect.any(String)],
      lat: 63.3069,
    },
  ]);
});

test('a field worker picks the assignee, who starts the work from Home', async ({
  company,
  openPhone,
}) => {
  const colleague = await company.addUser('Łukasz Wiśniewski');
  const phone = await openPhone(company.worker);
  await phone.tapButton('Report');
  await phone.tapButton('Slippery surface');
  await phone.openPicker('Assignee');
  await phone.fillSearch('łuk');
  await phone.tapOption(/^Łukasz/);
  await phone.tapButton('Send report');

  const colleaguePhone = await openPhone(colleague);
  await colleaguePhone.tapButton(/^Slippery surface.*Assigned to you/);
  await colleaguePhone.tapButton('Start work');

  await expectServerDeviations(company, [
    {assigneeId: colleague.user.id, status: 'inProgress'},
  ]);
  await expect(colleaguePhone.getText('Work started')).toBeVisible();
  await expect(colleaguePhone.getText('Close deviation')).toBeHidden();
});

test('the photo of an assigned deviation is downloaded before the assignee opens it', async ({
  company,
  openPhone,
}) => {
  const key = await company.supervisor.uploadSampleMedia('scaffold.jpg');
  const phone = await openPhone(company.worker);
  const download = phone.page.waitForResponse(`**/media/${key}`);

  await saveDeviation(company.supervisor, {
    assigneeId: company.worker.user.id,
    photoKeys: [key],
  });

  await download;
  await phone.setDeviceState({isOnline: false});
  await openDeviation(phone, 'Loose guard rail');
  await expect.poll(() => countDisplayedPhotos(phone)).toBe(1);
});

test('a half-filled report keeps its text, photo and position when the app is killed', async ({
  company,
  openPhone,
}) => {
  const phone = await openPhone(company.worker);
  await phone.tapButton('Report');
  await phone.fillField('Where?', 'North gate');
  await takePhoto(phone);
  await expect(phone.getText('Draft saved')).toBeVisible();
  await phone.setDeviceState({position: {lat: 60, lng: 10, accuracyM: 5}});

  await phone.restartApp();
  await phone.tapButton('Report');

  await expect.poll(() => countDisplayedPhotos(phone)).toBe(1);
  await phone.tapButton('Slippery surface');
  await phone.tapButton('Send report');
  await expectServerDeviations(company, [
    {locationText: 'North gate', photoKeys: [expect.any(String)], lat: 63.3069},
  ]);
});

test('a serious injury shows who to call, and can be reported with location denied', async ({
  company,
  openPhone,
}) => {
  const phone = await openPhone(company.worker);
  await phone.setDeviceState({isLocationAllowed: false});
  await phone.tapButton('Report');
  await phone.tapOption('Incident');
  await phone.tapOption('Seriously');

  for (const name of [/^Ambulance 113/, /^Police 112/, /73\s19\s97\s00$/]) {
    await expect(phone.getControl('button', name)).toBeVisible();
  }
  await phone.tapButton('Fall');
  await phone.tapButton('Send report');
  await expectServerDeviations(company, [{title: 'Fall', injury: 'serious'}]);
  const [incident] = await company.worker.pullRecords('deviation');
  expect(incident).not.toHaveProperty('lat');
});

test('a supervisor assigns, closes with a corrective action, and reopens', async ({
  company,
  openPhone,
}) => {
  await saveDeviation(company.worker);
  const phone = await openPhone(company.supervisor);
  await phone.tapButton(/^Loose guard rail.*Needs an assignee/);
  await phone.tapButton('Assign');
  await phone.pickOption('Assignee', /^Kari/);
  await phone.pickDate('Due date', '2031-03-04');
  await phone.tapButton('Save');
  await expect(phone.getText('Assigned to Kari Nordmann')).toBeVisible();

  await phone.tapButton('Close deviation');
  await expect(phone.getControl('textbox', 'Corrective action')).toBeVisible();
  await phone.tapButton('Close deviation');
  await expect(phone.getText(/^Describe the corrective action/)).toBeVisible();
  await phone.tapButton('Repaired and checked');
  await phone.tapButton('Close deviation');
  await expect(phone.getText('Deviation closed')).toBeVisible();

  await phone.tapButton('Reopen');
  await phone.page
    .getByRole('dialog')
    .getByLabel('Reopen', {exact: true})
    .click();
  await expect(phone.getText('Reopened')).toBeVisible();
  await expectServerDeviations(company, [
    {
      status: 'open',
      dueOn: '2031-03-04',
      correctiveAction: 'Repaired and checked.',
    },
  ]);
});

test('an offline PDF holds the report, a new comment with its photo, and marks a missing photo', async ({
  company,
  openPhone,
}) => {
  await saveDeviation(company.supervisor, {
    description: '<b>Level 2</b>',
    photoKeys: [await company.supervisor.uploadSampleMedia('scaffold.jpg')],
  });
  const phone = await openPhone(company.worker);
  await phone.setDeviceState({isOnline: false});
  await openDeviation(phone, 'Loose guard rail');
  await phone.tapButton('Comment');
  await phone.fillField('Comment', 'Two bolts are missing');
  await takePhoto(phone);
  await phone.tapButton('Send comment');

  const html = await shareReport(phone);

  expect(html).toMatch(
    /Test Anlegg AS.*Deviation #1.*&lt;b&gt;Level 2.*Image missing.*Two bolts are missing.*data:image\/jpeg/s,
  );
});

test('search and filter narrow the list, and show under which status the matches are', async ({
  company,
  openPhone,
}) => {
  await saveDeviation(company.worker);
  await saveDeviation(company.supervisor, {title: 'Åpen kum'});
  await saveDeviation(company.supervisor, {title: 'Åpen grøft', ...CLOSED});
  const phone = await openPhone(company.worker);
  await phone.tapTab('Safety');

  await phone.fillSearch('åPEN');
  await expect(phone.getControl('radio', 'Closed 1')).toBeVisible();
  await expect(phone.getText('Åpen kum')).toBeVisible();
  await expect(phone.getText('Loose guard rail')).toBeHidden();

  await phone.tapButton('Clear search');
  await phone.tapButton('Filter');
  await phone.tapOption('Reported by me');
  await phone.tapButton('Done');
  await expect(phone.getText('Loose guard rail')).toBeVisible();
  await expect(phone.getText('Åpen kum')).toBeHidden();
});

test('a deviation that becomes an incident disappears from the open screen of a colleague', async ({
  company,
  openPhone,
}) => {
  const deviation = await saveDeviation(company.supervisor);
  const phone = await openPhone(company.worker);
  await openDeviation(phone, 'Loose guard rail');

  await saveDeviation(company.supervisor, {...deviation, type: 'incident'});

  await expect(phone.getText('No longer available')).toBeVisible();
});

test('the reporter must confirm an edit that makes an incident readable by everyone', async ({
  company,
  openPhone,
}) => {
  await saveDeviation(company.worker, {type: 'incident', injury: 'none'});
  const phone = await openPhone(company.worker);
  await openDeviation(phone, 'Loose guard rail');
  await phone.tapButton('Edit report');
  await phone.tapOption('Near miss');
  await phone.tapButton('Save');

  await phone.tapButton('Change the type');

  await expectServerDeviations(company, [{type: 'nearMiss'}]);
});

test('the overview counts deviations for the company and for one project', async ({
  company,
  openPhone,
}) => {
  const {supervisor, projects} = company;
  const projectId = projects['P-102'].id;
  const dueOn = addDays(getOsloDate(Date.now()), -2);
  const createdAt = new Date(Date.now() - 3 * 24 * 3_600_000).toISOString();
  await saveDeviation(supervisor, {projectId, dueOn});
  await saveDeviation(supervisor, {projectId, createdAt, ...CLOSED});
  await saveDeviation(supervisor, {type: 'nearMiss', title: 'Falling object'});
  const phone = await openPhone(supervisor);

  await phone.openTile('Safety overview');
  await expect(phone.getText('Near miss 1')).toBeVisible();
  await phone.tapButton(/^P-102.*2 reports · closed in 3 days.*1 overdue/);

  await expect(phone.getText('Near miss 0')).toBeVisible();
  await expect(phone.getText('Hazard 2')).toBeVisible();
  await expect(phone.getControl('button', /^Loose.*\d days/)).toBeVisible();
});
