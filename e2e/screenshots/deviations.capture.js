import {
  openDeviation,
  saveDeviation,
  selectStatus,
} from '../support/deviations';
import {shareReport, takePhoto} from '../support/media';
import {captureReport, captureScreen, test} from './fixtures';

function scrollToText(phone, text) {
  return phone
    .getText(text)
    .first()
    .evaluate(element => element.scrollIntoView());
}

test('reporting a deviation', async ({seed, openPhone}) => {
  const phone = await openPhone(seed.people.kari);
  const {t} = phone;
  await phone.setDeviceState({isOnline: false});
  await phone.tapButton(t('deviations.report'));
  await phone.tapButton(t('deviations.send'));
  await captureScreen(phone, 'deviations-form-error');
  await phone.tapOption(t('deviations.typeOptions.incident'));
  await phone.tapOption(t('deviations.injuryOptions.serious'));
  await captureScreen(phone, 'deviations-form-injury');
  await phone.tapOption(t('deviations.typeOptions.nearMiss'));
  await takePhoto(phone);
  await takePhoto(phone);
  await phone.tapButton(t('deviations.titlePresets.nearMiss.fallingObject'));
  await phone.tapButton(t('deviations.actionPresets.nearMiss.stop'));
  await captureScreen(phone, 'deviations-form');
  await scrollToText(phone, t('common.project'));
  await captureScreen(phone, 'deviations-form-end');
  await phone.tapButton(t('deviations.send'));
  await captureScreen(phone, 'deviations-home');
  await phone.tapTab(t('safety.title'));
  await captureScreen(phone, 'deviations-list');
  await phone.tapButton(/^Løst rekkverk/);
  await captureScreen(phone, 'deviations-detail-assignee-offline');
  await phone.tapButton(t('deviations.actions.comment'));
  await captureScreen(phone, 'deviations-comment');
  await phone.goBack();
  await phone.goBack();
  await phone.tapButton(t('deviations.filter'));
  await phone.tapOption(t('deviations.types.incident'));
  await captureScreen(phone, 'deviations-filter');
  await phone.tapButton(t('common.done'));
  await captureScreen(phone, 'deviations-list-filtered');
  await phone.openTile(t('sync.title'));
  await captureScreen(phone, 'deviations-sync');
});

test('handling deviations', async ({seed, openPhone}) => {
  const phone = await openPhone(seed.people.ola);
  const {t} = phone;
  await openDeviation(phone, 'Masser lagret', 'inProgress');
  await captureScreen(phone, 'deviations-detail');
  await scrollToText(phone, t('deviations.timeline'));
  await captureScreen(phone, 'deviations-timeline');
  await phone.tapButton(t('deviations.change'));
  await captureScreen(phone, 'deviations-follow-up');
  await phone.goBack();
  await captureReport(phone, 'deviation', await shareReport(phone));
  await phone.tapButton(t('deviations.actions.close'));
  await phone.getControl('textbox', t('deviations.correctiveAction')).waitFor();
  await phone.tapButton(t('deviations.close'));
  await captureScreen(phone, 'deviations-close');
  await phone.goBack();
  await phone.goBack();
  await openDeviation(phone, 'Kuttskade');
  await captureScreen(phone, 'deviations-detail-incident');
  await captureReport(phone, 'deviation-incident', await shareReport(phone));
  await phone.tapButton(t('deviations.change'));
  await phone.tapOption(t('deviations.typeOptions.hazard'));
  await phone.tapButton(t('common.save'));
  await captureScreen(phone, 'deviations-disclosure');
  await phone.tapButton(t('common.cancel'));
  await phone.goBack();
  await phone.goBack();
  await selectStatus(phone, 'closed');
  await captureScreen(phone, 'deviations-list-closed');
  await phone.tapButton(/^Stige uten sikring/);
  await captureScreen(phone, 'deviations-detail-closed');
  await phone.goBack();
  await phone.tapButton(t('safety.overview'));
  await captureScreen(phone, 'deviations-overview');
  await scrollToText(phone, t('safetyOverview.byProject'));
  await captureScreen(phone, 'deviations-overview-projects');
});

test('a long deviation', async ({company, openPhone}) => {
  const {supervisor} = company;
  const sentence = 'Rekkverket på østveggen løsnet da stillaset ble flyttet. ';
  const deviation = await saveDeviation(supervisor, {
    type: 'incident',
    injury: 'serious',
    title: `Fall fra stillas. ${sentence.repeat(2)}`,
    description: sentence.repeat(30),
    photoKeys: await Promise.all(
      Array.from({length: 10}, () =>
        supervisor.uploadSampleMedia('scaffold.jpg'),
      ),
    ),
  });
  await supervisor.saveRecords(
    'deviationEvent',
    Array(20).fill({deviationId: deviation.id, text: sentence.repeat(3)}),
  );
  const phone = await openPhone(supervisor);
  await openDeviation(phone, 'Fall fra stillas');
  await captureScreen(phone, 'deviations-detail-serious-injury');
  await captureReport(phone, 'deviation-long', await shareReport(phone));
});

test('more assigned deviations than Home shows', async ({
  company,
  openPhone,
}) => {
  const titles = ['Løst rekkverk', 'Skadet kabel', 'Åpen kum'];
  for (const title of titles) {
    await saveDeviation(company.supervisor, {
      title,
      assigneeId: company.worker.user.id,
    });
  }
  const phone = await openPhone(company.worker);
  await phone.tapButton(phone.t('home.seeAll', {total: titles.length}));
  await captureScreen(phone, 'home-attention');
});

test('deviations in a new company', async ({company, openPhone}) => {
  const phone = await openPhone(company.supervisor);
  const {t} = phone;
  await phone.tapTab(t('safety.title'));
  await captureScreen(phone, 'deviations-list-empty');
  await phone.tapButton(t('safety.overview'));
  await captureScreen(phone, 'deviations-overview-empty');
  await phone.goBack();
  await phone.setDeviceState({isLocationAllowed: false});
  await phone.tapButton(t('deviations.report'));
  await scrollToText(phone, t('common.project'));
  await captureScreen(phone, 'deviations-form-location-denied');
});
