import {buildSignedRun} from '@dev/support/checklists';
import {
  answerItems,
  getItemCard,
  openChecklists,
  saveMachineCheckDraft,
  signRun,
  startChecklist,
} from '../support/checklists';
import {shareReport} from '../support/media';
import {captureReport, captureScreen, test} from './fixtures';

test('checklist run', async ({seed, openPhone}) => {
  const phone = await openPhone(seed.people.kari);
  const {t} = phone;
  await startChecklist(phone, t('starterTemplates.trenching.name'));
  await answerItems(phone, ['ok']);
  await captureScreen(phone, 'checklists-form');
  await answerItems(phone, ['ok', 'notOk', 'na']);
  await phone.tapButton(t('checklists.signAndSubmit'));
  await captureScreen(phone, 'checklists-form-blocked');
  await phone.fillField(t('checklists.whatIsWrong'), 'To nye på laget i dag.');
  await phone.tapButton(t('checklists.photo'));
  await phone.getControl('button', t('media.camera')).waitFor();
  await phone.tapButton(t('checklists.deviation'));
  await phone.pickOption(t('checklists.assignee'), /Amina/);
  await captureScreen(phone, 'checklists-form-deviation');
  await phone.goBack();
  await captureScreen(phone, 'checklists-history');
  await phone.tapButton(t('checklists.start'));
  await captureScreen(phone, 'checklists-start');
  await phone.tapButton(new RegExp(t('checklists.notSigned')));
  await getItemCard(phone, 1).waitFor();
  await answerItems(phone, ['ok', 'notOk', 'na', ...Array(6).fill('ok')]);
  await phone.setDeviceState({isOnline: false});
  await phone.tapButton(t('checklists.signAndSubmit'));
  await captureScreen(phone, 'checklists-signature');
  await signRun(phone);
  await captureScreen(phone, 'checklists-run');
  await captureReport(phone, 'checklists-run', await shareReport(phone));
});

test('machine check', async ({company, openPhone}) => {
  await saveMachineCheckDraft(company);
  const phone = await openPhone(company.worker);
  const {t} = phone;
  await phone.tapButton(new RegExp(t('checklists.notSigned')));
  await answerItems(phone, ['ok']);
  await captureScreen(phone, 'checklists-machine');
  await answerItems(phone, ['ok', 'notOk', ...Array(8).fill('ok')]);
  await phone.tapButton(t('checklists.signAndSubmit'));
  await captureScreen(phone, 'checklists-machine-critical');
  await phone.fillField(t('checklists.whatIsWrong'), 'Lekker ved stikka.');
  await phone.fillField(t('checklists.hoursMeter'), '412');
  await phone.tapButton(t('checklists.signAndSubmit'));
  await captureScreen(phone, 'checklists-machine-lower-reading');
  await phone.tapButton(t('checklists.lowerReading.confirm'));
  await signRun(phone);
  await openChecklists(phone);
  await phone.tapButton(new RegExp(t('starterTemplates.machineDaily.name')));
  await captureScreen(phone, 'checklists-machine-run');
  await captureReport(phone, 'checklists-machine', await shareReport(phone));
});

test('long checklist run', async ({seed, openPhone}) => {
  const {ola} = seed.people;
  const template = await ola.saveRecord('checklistTemplate', {
    name: 'Årlig HMS-gjennomgang',
    kind: 'checklist',
    items: seed.templates.flatMap(({items}) => items),
  });
  const photoKeys = await Promise.all(
    ['scaffold.jpg', 'trench.jpg', 'excavator.jpg'].map(fileName =>
      ola.uploadSampleMedia(fileName),
    ),
  );
  const comment = 'Må utbedres før arbeidet fortsetter. '.repeat(6);
  const failure = {value: 'notOk', comment, photoKeys};
  await ola.saveRecord(
    'checklistRun',
    buildSignedRun(template, {
      projectId: seed.projects['P-102'].id,
      signatureKey: await ola.uploadSampleMedia('signature.png'),
      answersByIndex: {2: failure, 7: {value: 'na'}, 40: failure, 90: failure},
    }),
  );
  const phone = await openPhone(ola);
  await openChecklists(phone);
  await phone.tapButton(/^Årlig HMS-gjennomgang/);
  await captureScreen(phone, 'checklists-run-critical');
  await captureReport(phone, 'checklists-run-long', await shareReport(phone));
});

test('checklist templates', async ({company, openPhone}) => {
  const phone = await openPhone(company.supervisor);
  const {t} = phone;
  const name = t('starterTemplates.scaffolding.name');
  await openChecklists(phone);
  await captureScreen(phone, 'checklists-empty');
  await phone.tapButton(t('checklists.templates.manage'));
  await captureScreen(phone, 'checklists-templates-empty');
  await phone.tapButton(t('checklists.library.open'));
  await phone.getControl('checkbox', new RegExp(name)).click();
  await captureScreen(phone, 'checklists-library');
  await phone.tapButton(t('checklists.library.preview', {name}));
  await captureScreen(phone, 'checklists-library-preview');
  await phone.tapButton(t('common.close'));
  await phone.getControl('checkbox', new RegExp(name)).click();
  await phone.tapButton(t('checklists.library.addAll'));
  await captureScreen(phone, 'checklists-templates');
  await phone.fillSearch(name);
  await phone.tapButton(new RegExp(`^${name}`));
  await captureScreen(phone, 'checklists-template');
  await phone.tapButton(t('checklists.templates.duplicate'));
  await captureScreen(phone, 'checklists-template-editor');
});
