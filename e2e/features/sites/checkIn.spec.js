import {formatMachineCode} from '@domain/qrCodes';
import {expect, test} from '../../support/fixtures';
import {addSite, movePhone, scanPoster} from '../../support/sites';
import {MONDAY} from '../../support/time';

test('two taps start the day offline and without location, and check-out is offered at clock-out', async ({
  company,
  openPhone,
}) => {
  const site = await addSite(company);
  const phone = await openPhone(company.worker);
  await phone.setDeviceState({isOnline: false, isLocationAllowed: false});
  await phone.setClock(MONDAY, '07:00');

  await scanPoster(phone, site);
  await phone.tapButton('Check in and clock in');

  await expect(
    phone.getText('Clocked in on P-102 Solbakken school'),
  ).toBeVisible();

  await phone.tapButton('Done');
  await phone.setClock(MONDAY, '15:00');
  await phone.tapButton('Clock out');
  await phone.tapButton('Check out');
  await phone.setDeviceState({isOnline: true});
  await phone.syncNow();

  const [checkIn] = await company.worker.pullRecords('checkIn');
  expect(checkIn).toMatchObject({
    method: 'qr',
    outAt: expect.stringContaining(`${MONDAY}T14:00`),
  });
  expect(checkIn).not.toHaveProperty('lat');
  expect(await company.worker.pullRecords('timeEntry')).toMatchObject([
    {projectId: site.projectId, overtimeMin: 30},
  ]);
});

test('the result of a scan lists the SJA, hazard and machine check that apply on that site', async ({
  company,
  openPhone,
}) => {
  const {supervisor, worker, projects} = company;
  const site = await addSite(company);
  for (const {id: projectId, name} of [projects['P-102'], projects['100']]) {
    await supervisor.saveRecord('deviation', {
      projectId,
      type: 'hazard',
      title: `Open trench at ${name}`,
      status: 'open',
    });
    await supervisor.saveRecord('safetyForm', {
      projectId,
      kind: 'sja',
      title: `Lifting at ${name}`,
      date: MONDAY,
      participantIds: [worker.user.id],
      steps: [{task: 'Lift', hazard: 'Load', probability: 1, consequence: 2}],
      status: 'draft',
    });
  }
  const template = await supervisor.saveRecord('checklistTemplate', {
    name: 'Daily check',
    kind: 'machineDaily',
    items: [{id: crypto.randomUUID(), text: 'Oil level'}],
  });
  await supervisor.saveRecord('machine', {
    name: 'Volvo EC220',
    responsibleUserId: worker.user.id,
    dailyTemplateId: template.id,
  });
  const phone = await openPhone(worker);
  await phone.setClock(MONDAY, '07:00');

  await scanPoster(phone, site);
  await phone.tapButton('Check in and clock in');

  await expect(phone.getControl('heading', 'Here today')).toBeVisible();
  await expect(phone.getText(/^(Lifting|Open trench|Volvo)/)).toHaveText([
    'Lifting at Solbakken school',
    'Open trench at Solbakken school',
    'Volvo EC220',
  ]);
});

test('an uncertain position offers a retry, which checks in by GPS', async ({
  company,
  openPhone,
}) => {
  const site = await addSite(company);
  const phone = await openPhone(company.worker);
  await movePhone(phone, site, 230, 80);
  await phone.tapButton('Check-in');
  await phone.tapButton(/^North gate/);
  await expect(phone.getText('Position is uncertain')).toBeVisible();

  await movePhone(phone, site, 150);
  await phone.tapButton('Try again');
  await phone.getControl('checkbox', /^Start the clock/).click();
  await phone.tapButton('Check in');

  await expect
    .poll(() => company.worker.pullRecords('checkIn'))
    .toMatchObject([{method: 'gps', lng: site.lng}]);
  expect(await company.worker.pullRecords('timeEntry')).toEqual([]);
});

test('a GPS check-in that is refused because the site moved can be sent as manual', async ({
  company,
  openPhone,
}) => {
  const site = await addSite(company);
  const phone = await openPhone(company.worker);
  await phone.setDeviceState({isOnline: false});
  await phone.tapButton('Check-in');
  await phone.tapButton(/^North gate/);
  await phone.tapButton('Check in and clock in');
  await company.supervisor.saveRecord('site', {...site, lat: site.lat + 1});
  await phone.setDeviceState({isOnline: true});

  await phone.tapButton(/Send it as chosen from list$/);

  await expect
    .poll(() => company.worker.pullRecords('checkIn'))
    .toMatchObject([{method: 'manual'}]);
});

test('with the camera denied, a site chosen from the list is stored as manual', async ({
  company,
  openPhone,
}) => {
  await addSite(company);
  const phone = await openPhone(company.worker);
  await phone.setDeviceState({isCameraAllowed: false});

  await phone.tapButton('Scan code');
  await phone.tapButton(/^North gate/);
  await phone.tapButton('Check in and clock in');

  await expect
    .poll(() => company.worker.pullRecords('checkIn'))
    .toMatchObject([{method: 'manual'}]);
});

test("the scanner passes over a foreign code and opens a machine's card", async ({
  company,
  openPhone,
}) => {
  const machine = await company.supervisor.saveRecord('machine', {
    name: 'Volvo EC220',
  });
  const phone = await openPhone(company.worker);
  await phone.setDeviceState({scannedCode: 'https://example.com/menu'});
  await phone.tapButton('Scan code');
  await expect(phone.getText(/^This is not a Feltvern code/)).toBeVisible();

  await phone.setDeviceState({scannedCode: formatMachineCode(machine)});

  await expect(phone.getControl('heading', 'Volvo EC220')).toBeVisible();
});
