import {addDays, getOsloDate, toInstant} from '@domain/calendar';
import {expect, test} from '../../support/fixtures';
import {shareReport} from '../../support/media';
import {addSite, openSite, scanPoster} from '../../support/sites';

function checkInAt(session, site, inAt, outAt) {
  const checkIn = {siteId: site.id, method: 'manual', inAt, outAt};
  return session.saveRecord('checkIn', checkIn);
}

/** A virtualized list positions its rows, so their order in the document says nothing. */
async function getRowOffset(phone, name) {
  return (await phone.getControl('checkbox', name).boundingBox()).y;
}

test('a supervisor creates a site from typed coordinates, prints its poster and replaces the code', async ({
  company,
  openPhone,
}) => {
  const pullSites = () => company.supervisor.pullRecords('site');
  const phone = await openPhone(company.supervisor);
  await phone.openTile('Sites');
  await phone.tapButton('New site');
  await phone.pickOption('Project', /P-102/);
  await phone.fillField('Coordinates', '63,3069 9,8502');
  await phone.tapButton('Save');

  expect(await shareReport(phone, 'Print A4 poster')).toContain('<svg');
  const [site] = await pullSites();
  expect(site).toMatchObject({
    name: 'Solbakken school',
    lat: 63.3069,
    lng: 9.8502,
    radiusM: 200,
  });

  await phone.tapButton('Replace the code');
  await phone.page.getByRole('dialog').waitFor();
  await phone.tapButton('Replace the code');

  await expect.poll(pullSites).not.toMatchObject([{qrToken: site.qrToken}]);
});

test("a worker's scan appears on the supervisor's open list without a refresh", async ({
  company,
  openPhone,
}) => {
  const site = await addSite(company);
  const supervisorPhone = await openPhone(company.supervisor);
  const workerPhone = await openPhone(company.worker);
  await openSite(supervisorPhone, site);
  await expect(supervisorPhone.getText('Nobody is checked in')).toBeVisible();
  await expect(supervisorPhone.getText('Live · up to date')).toBeVisible();

  await scanPoster(workerPhone, site);
  await workerPhone.tapButton('Check in and clock in');

  await expect(
    supervisorPhone.getControl('button', /^Kari Nordmann In .* QR code/),
  ).toBeVisible();
});

test('a supervisor closes a flagged check-in at the time of the clock-out', async ({
  company,
  openPhone,
}) => {
  const site = await addSite(company);
  const date = addDays(getOsloDate(Date.now()), -2);
  const [start, end] = ['07:00', '15:30'].map(time => toInstant(date, time));
  await checkInAt(company.worker, site, start);
  await company.worker.saveRecord('timeEntry', {
    projectId: site.projectId,
    status: 'draft',
    start,
    end,
  });
  const phone = await openPhone(company.supervisor);

  await phone.tapButton(/1 check-in is over 16 hours old/);
  await phone.tapButton(/^Kari Nordmann.*Over 16 hours/);
  await phone.tapButton('Check out');
  await expect(phone.getControl('textbox', 'Time')).toHaveValue('15:30');
  await phone.tapButton('Check out');

  await expect
    .poll(() => company.worker.pullRecords('checkIn'))
    .toMatchObject([{outAt: end.replace('.000', '')}]);
});

test('a new guest and a colleague are counted in an offline roll call, whose result syncs', async ({
  company,
  openPhone,
}) => {
  const site = await addSite(company);
  const phone = await openPhone(company.supervisor);
  await phone.setDeviceState({isOnline: false});
  await openSite(phone, site);
  await phone.tapButton('Add person');
  await phone.tapButton('New guest');
  await phone.fillField('Name', 'Geir Solem');
  await phone.tapButton('Save and check in');
  await phone.tapButton('Add person');
  await expect(phone.getText('Geir Solem')).toBeVisible();
  await phone.tapTab('Employees');
  await phone.getControl('checkbox', /^Kari Nordmann/).click();
  await phone.tapButton('Check in 1 person');

  await phone.tapButton('Start roll call');
  await phone.getControl('checkbox', /^Geir Solem/).click();

  await expect(phone.getControl('heading', 'Accounted for')).toBeVisible();
  expect(await getRowOffset(phone, /^Kari/)).toBeLessThan(
    await getRowOffset(phone, /^Geir/),
  );

  await phone.tapButton('Add a person not listed');
  await phone.fillField('Name', 'Lorry driver');
  await phone.tapOption('Accounted for');
  await phone.tapButton('Add');
  await phone.tapButton('Finish roll call');
  await phone.tapButton('Save the result');
  await phone.setDeviceState({isOnline: true});

  await expect
    .poll(async () => {
      const [rollCall] = await company.supervisor.pullRecords('rollCall');
      return rollCall?.people.map(({name, accountedAt}) => [
        name,
        !accountedAt,
      ]);
    })
    .toEqual([
      ['Geir Solem', false],
      ['Kari Nordmann', true],
      ['Lorry driver', false],
    ]);
});

test('the crew list of a day that the phone does not keep is fetched, and points out what is missing', async ({
  company,
  openPhone,
}) => {
  const site = await addSite(company, {clientName: 'Bygg & <Sønn>'});
  const date = addDays(getOsloDate(Date.now()), -500);
  const [inAt, outAt] = ['07:00', '15:30'].map(time => toInstant(date, time));
  await checkInAt(company.worker, site, inAt, outAt);
  const phone = await openPhone(company.supervisor);
  await openSite(phone, site);

  await phone.tapTab('History');
  await phone.pickDate('Date', date);

  await expect(
    phone.getControl('button', /^Kari.*Missing: Birth date, HMS card no/),
  ).toBeVisible();
  expect(await shareReport(phone, 'Share crew list')).toMatch(
    /Bygg &amp; &lt;Sønn&gt;.*Kari Nordmann.*Missing.*07:00–15:30/s,
  );
});
