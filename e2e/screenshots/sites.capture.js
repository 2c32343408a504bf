import {addDays} from '@domain/calendar';
import {shareReport} from '../support/media';
import {movePhone, openSite, scanPoster} from '../support/sites';
import {captureReport, captureScreen, test} from './fixtures';

/** Captures the screen once the text of `translationKey` shows. */
async function captureWithText(phone, name, translationKey) {
  await phone.getText(phone.t(translationKey)).last().waitFor();
  await captureScreen(phone, `sites-${name}`);
}

test('starting and ending the day', async ({seed, openPhone}) => {
  const {school} = seed.sites;
  const phone = await openPhone(seed.people.kari);
  const {t} = phone;
  await phone.setClock(seed.today, '06:58');
  await phone.tapButton(t('sites.scan.title'));
  await captureWithText(phone, 'scan', 'sites.scan.hint');
  await phone.setDeviceState({scannedCode: 'https://example.com'});
  await captureWithText(phone, 'scan-unknown', 'sites.scan.unknown.code');
  await phone.goBack();
  await scanPoster(phone, school);
  await captureWithText(phone, 'confirm', 'sites.checkIn.submit.start');
  await phone.tapButton(t('sites.checkIn.submit.start'));
  await captureWithText(phone, 'briefing', 'sites.briefing.title');
  await phone.tapButton(t('common.done'));
  await phone.setClock(seed.today, '15:04');
  await captureWithText(phone, 'home-checked-in', 'time.clockOut');
  await scanPoster(phone, school);
  await captureWithText(phone, 'scan-again', 'sites.checkIn.clock.running');
  await phone.tapButton(t('common.close'));
  await phone.tapButton(t('time.clockOut'));
  await captureWithText(
    phone,
    'home-clocked-out',
    'sites.checkOut.reasons.clockedOut',
  );
});

test('checking in without a code', async ({seed, openPhone}) => {
  const {school} = seed.sites;
  const phone = await openPhone(seed.people.jan);
  const {t} = phone;
  await phone.tapButton(t('sites.checkIn.title'));
  await captureWithText(phone, 'nearby', 'sites.nearby.inRange');
  await movePhone(phone, school, 500);
  await phone.tapButton(/^Solbakken skole/);
  await captureWithText(phone, 'too-far', 'sites.nearby.outside.title');
  await movePhone(phone, school, 230, 80);
  await phone.tapButton(t('common.retry'));
  await captureWithText(phone, 'uncertain', 'sites.nearby.uncertain.title');
  await phone.setDeviceState({position: null});
  await phone.tapButton(t('common.retry'));
  await captureWithText(phone, 'no-fix', 'sites.nearby.noFix.title');
  await phone.goBack();
  await phone.setDeviceState({
    isLocationAllowed: false,
    isCameraAllowed: false,
    isOnline: false,
  });
  await phone.tapButton(t('sites.checkIn.title'));
  await captureWithText(phone, 'location-denied', 'sites.nearby.denied.title');
  await phone.tapButton(t('sites.scan.title'));
  await captureWithText(phone, 'camera-denied', 'sites.scan.cameraDenied');
  await phone.tapTab(t('sites.scan.machines'));
  await captureScreen(phone, 'sites-choose-machine');
  await phone.tapTab(t('sites.title'));
  await phone.tapButton(/^Sandstad kai/);
  await phone.page.getByRole('dialog').getByRole('button').last().click();
  await captureWithText(phone, 'briefing-offline', 'sites.checkIn.pending');
});

test('site register', async ({seed, openPhone}) => {
  const phone = await openPhone(seed.people.ola);
  const {t} = phone;
  await phone.openTile(t('sites.title'));
  await captureWithText(phone, 'list', 'sites.add');
  await phone.tapTab(t('sites.tabs.finished'));
  await captureWithText(phone, 'list-empty', 'sites.noFinishedTitle');
  await phone.tapButton(t('sites.add'));
  await phone.pickOption(t('common.project'), /P-215/);
  await phone.fillField(t('sites.fields.coordinates'), '7020000 542000');
  await phone.tapButton(t('common.save'));
  await captureWithText(phone, 'form-error', 'errors.not_coordinates');
  await phone.fillField(t('sites.fields.clientName'), 'Øyhavn Drift AS');
  await phone.tapButton(t('sites.form.usePosition'));
  await captureScreen(phone, 'sites-form');
  await phone.setDeviceState({isOnline: false});
  await phone.tapButton(t('common.save'));
  await captureWithText(phone, 'code-pending', 'sites.code.pendingTitle');
  await phone.setDeviceState({isOnline: true});
  await captureWithText(phone, 'code', 'sites.code.print');
  const poster = await shareReport(phone, t('sites.code.print'));
  await captureReport(phone, 'sites-poster', poster);
  await phone.goBack();
  await phone.tapTab(t('sites.tabs.active'));
  await phone.tapButton(/^Hitra kai/);
  await captureWithText(phone, 'now-empty', 'sites.now.emptyTitle');
  await phone.tapTab(t('sites.tabs.history'));
  await captureWithText(phone, 'history-empty', 'sites.crew.emptyTitle');
  await phone.tapTab(t('sites.tabs.rollCalls'));
  await captureWithText(phone, 'roll-calls-empty', 'sites.rollCall.emptyTitle');
  await phone.tapButton(t('sites.edit'));
  await phone.tapButton(t('common.delete'));
  await captureWithText(phone, 'delete', 'sites.form.deleteTitle');
  await phone.tapButton(t('common.delete'));
  await phone.getControl('tab', t('sites.tabs.active')).waitFor();
});

test('who is on site', async ({seed, openPhone}) => {
  const phone = await openPhone(seed.people.ola);
  const {t} = phone;
  await captureScreen(phone, 'sites-home-supervisor');
  await openSite(phone, seed.sites.school);
  await captureWithText(phone, 'now', 'sites.now.live');
  await phone.tapButton(/^Tor Erik/);
  await captureWithText(phone, 'stay', 'sites.stay.overlong');
  await phone.tapButton(t('sites.checkOut.title'));
  await captureWithText(phone, 'departure', 'sites.checkOut.departureTitle');
  await phone.tapButton(t('common.close'));
  await phone.goBack();
  await phone.tapButton(t('sites.people.add'));
  await phone.tapButton(t('sites.guest.add'));
  await captureWithText(phone, 'guest-form', 'sites.guest.submit');
  await phone.goBack();
  await phone.getControl('checkbox', /^Tomasz/).click();
  await captureScreen(phone, 'sites-add-person');
  await phone.tapButton(t('sites.people.checkIn', {count: 1}));
  await phone.tapTab(t('sites.tabs.history'));
  await captureWithText(phone, 'history', 'sites.crew.share');
  const crewList = await shareReport(phone, t('sites.crew.share'));
  await captureReport(phone, 'sites-crew-list', crewList);
  await phone.tapButton(/^Tomasz/);
  await captureWithText(phone, 'stay-guest', 'sites.people.editDetails');
  await phone.goBack();
  await phone.setDeviceState({isOnline: false});
  await phone.pickDate(t('common.date'), addDays(seed.today, -500));
  await captureWithText(phone, 'history-offline', 'common.loadFailed');
});

test('roll call', async ({seed, openPhone}) => {
  const phone = await openPhone(seed.people.ola);
  const {t} = phone;
  await phone.setDeviceState({isOnline: false});
  await openSite(phone, seed.sites.school);
  await captureWithText(phone, 'now-offline', 'sites.people.guests');
  await phone.tapButton(t('sites.rollCall.start'));
  for (const name of [
    /^Amina/,
    /^Eirik/,
    /^Hanne/,
    /^Jan/,
    /^Łukasz/,
    /^Ola/,
  ]) {
    await phone.getControl('checkbox', name).click();
  }
  await captureWithText(phone, 'roll-call', 'sites.rollCall.accounted');
  await phone.goBack();
  await phone.tapButton(t('sites.rollCall.start'));
  await captureWithText(phone, 'roll-call-resumed', 'drafts.startOver');
  await phone.tapButton(t('sites.rollCall.add'));
  await captureWithText(phone, 'roll-call-add', 'sites.rollCall.add');
  await phone.tapButton(t('common.close'));
  await phone.tapButton(t('sites.rollCall.finish'));
  await captureWithText(phone, 'roll-call-finish', 'sites.rollCall.save');
  await phone.tapButton(t('sites.rollCall.save'));
  await captureWithText(phone, 'roll-call-result', 'sites.rollCall.ledBy');
  await captureReport(phone, 'sites-roll-call', await shareReport(phone));
  await phone.goBack();
  await phone.tapTab(t('sites.tabs.rollCalls'));
  await captureWithText(phone, 'roll-calls', 'sites.rollCall.nobodyMissing');
});
