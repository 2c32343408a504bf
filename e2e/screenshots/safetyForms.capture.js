import {drawSignature, shareReport, takePhoto} from '../support/media';
import {openSection, rateRisk, startAnalysis} from '../support/safetyForms';
import {captureReport, captureScreen, test} from './fixtures';

const LONG_FORM_COPY_COUNT = 8;

function scrollToButton(phone, key) {
  return phone.getControl('button', phone.t(key)).scrollIntoViewIfNeeded();
}

test('writing an SJA', async ({seed, openPhone}) => {
  const phone = await openPhone(seed.people.kari);
  const {t} = phone;
  await openSection(phone, 'sja');
  await captureScreen(phone, 'sja-list');
  await startAnalysis(phone);
  await captureScreen(phone, 'sja-new');
  await phone.fillField(t('safetyForms.job'), 'Grøft for vannledning');
  await phone.openPicker(t('safetyForms.participants'));
  await phone.getControl('checkbox', /Jan Kowalski/).click();
  await captureScreen(phone, 'sja-employee-picker');
  await phone.tapButton(t('common.done'));
  await phone.tapButton(t('safetyForms.addExternal'));
  await phone.fillField(t('users.fields.name'), 'Nils Berg');
  await phone.fillField(t('safetyForms.employer'), 'Berg Rør AS');
  await captureScreen(phone, 'sja-external-participant');
  await phone.tapButton(t('common.add'));
  await phone.pickOption(t('safetyForms.earlierAnalyses'), /stikkrenne/);
  await phone.tapButton(t('safetyForms.addStep'));
  await captureScreen(phone, 'sja-step-empty');
  await phone.fillField(t('safetyForms.task'), 'Grave grøft, 3 m');
  await phone.tapButton(t('safetyForms.phrases.hazards.collapse.name'));
  await rateRisk(phone, 4, 5);
  await captureScreen(phone, 'sja-step-measure-required');
  await scrollToButton(phone, 'safetyForms.removeStep');
  await captureScreen(phone, 'sja-step-suggestions');
  await phone.goBack();
  await captureScreen(phone, 'sja-steps');
  await phone.tapButton(t('common.save'));
  await captureScreen(phone, 'sja-unsigned');
  await phone.tapButton(t('safetyForms.finalize'));
  await scrollToButton(phone, 'safetyForms.deleteDraft');
  await captureScreen(phone, 'sja-finalize-blocked');
});

test('signing an SJA', async ({seed, openPhone}) => {
  const phone = await openPhone(seed.people.kari);
  const {t} = phone;
  await phone.tapButton(/Dyp grøft for drenering/);
  await captureScreen(phone, 'sja-content');
  await phone.tapTab(t('safetyForms.signatures'));
  await captureScreen(phone, 'sja-signatures');
  await phone.setDeviceState({isOnline: false});
  await phone.tapButton(t('safetyForms.sign'));
  await drawSignature(phone);
  await captureScreen(phone, 'sja-signature-pad');
  await phone.tapButton(t('safetyForms.confirmSignature'));
  await phone.tapButton(t('safetyForms.finalize'));
  await scrollToButton(phone, 'safetyForms.changeParticipants');
  await captureScreen(phone, 'sja-signatures-missing');
  await phone.tapButton(t('common.edit'));
  await phone.fillField(t('safetyForms.location'), 'Sørsiden');
  await captureScreen(phone, 'sja-edit-signed');
  await phone.tapButton(t('common.save'));
  await captureScreen(phone, 'sja-signatures-outdated');
  await phone.tapTab(t('safetyForms.content'));
  await captureReport(phone, 'sja-draft', await shareReport(phone));
});

test('rounds and meetings', async ({seed, openPhone}) => {
  const phone = await openPhone(seed.people.ola);
  const {t} = phone;
  await openSection(phone, 'meetings');
  await captureScreen(phone, 'meetings-list');
  for (const [title, name] of [
    [/Ukentlig runde/, 'safety-round'],
    [/Månedsmøte/, 'hse-meeting'],
    [/Ny kaifront/, 'startup-meeting'],
  ]) {
    await phone.tapButton(title);
    await captureScreen(phone, `${name}-final`);
    await captureReport(phone, name, await shareReport(phone));
    await phone.goBack();
  }
  await phone.tapButton(t('safetyForms.newRoundOrMeeting'));
  await captureScreen(phone, 'meetings-kinds');
  await phone.getText(t('safetyForms.kindHints.safetyRound')).click();
  await phone.tapButton(t('safetyForms.addFinding'));
  await takePhoto(phone);
  await captureScreen(phone, 'safety-round-finding');
  await phone.goBack();
  await captureScreen(phone, 'meetings-unsaved');
  await phone.tapButton(t('safetyForms.newRoundOrMeeting'));
  await phone.getText(t('safetyForms.kindHints.hseMeeting')).click();
  await phone
    .getText(t('safetyForms.agendaItemNumber', {number: 3}))
    .scrollIntoViewIfNeeded();
  await captureScreen(phone, 'hse-meeting-agenda');
});

test('final and long SJAs', async ({seed, openPhone}) => {
  const {ola} = seed.people;
  const userIds = Object.values(seed.people).map(session => session.user.id);
  const key = await ola.uploadSampleMedia('signature.png');
  await ola.saveRecord('safetyForm', {
    kind: 'sja',
    title: 'Hele grunnentreprisen',
    projectId: seed.projects['P-102'].id,
    date: seed.today,
    steps: Array(LONG_FORM_COPY_COUNT).fill(seed.safetyForms[0].steps).flat(),
    participantIds: userIds,
    signatures: userIds.map(userId => ({userId, key})),
    status: 'final',
  });
  const phone = await openPhone(ola);
  await openSection(phone, 'sja');
  await phone.tapButton(/Hele grunnentreprisen/);
  await captureReport(phone, 'sja-long', await shareReport(phone));
  await phone.goBack();
  await phone.tapButton(/Skifte stikkrenne/);
  await captureScreen(phone, 'sja-final');
  await captureReport(phone, 'sja', await shareReport(phone));
});

test('empty lists', async ({company, openPhone}) => {
  const phone = await openPhone(company.worker);
  for (const section of ['sja', 'meetings']) {
    await openSection(phone, section);
    await captureScreen(phone, `${section}-empty`);
  }
});
