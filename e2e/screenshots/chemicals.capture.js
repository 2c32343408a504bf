import {
  addSampleChemicals,
  DAMAGED_PDF,
  getSampleSheetPath,
  openRegister,
} from '../support/chemicals';
import {pickFile, shareReport} from '../support/media';
import {captureReport, captureScreen, test} from './fixtures';

const PDF_RENDER_DELAY_MS = 1500;

test('the chemical register', async ({company, openPhone}) => {
  await addSampleChemicals(company);
  const phone = await openRegister(openPhone, company.worker);
  const {t} = phone;
  const onPhoneText = t('chemicals.sheet.statuses.onPhone');
  await phone
    .getControl('button', new RegExp(`^Aceton.*${onPhoneText}`))
    .waitFor();
  await captureScreen(phone, 'chemicals-list');
  await captureReport(phone, 'chemicals-register', await shareReport(phone));
  await phone.tapButton(/^Aceton/);
  await captureScreen(phone, 'chemicals-detail');
  await phone.tapButton(t('chemicals.showAll', {total: 5}));
  await phone.getText('P501').scrollIntoViewIfNeeded();
  await captureScreen(phone, 'chemicals-precautions');
  await phone.tapButton(t('chemicals.sheet.open'));
  await phone.page.waitForTimeout(PDF_RENDER_DELAY_MS);
  await captureScreen(phone, 'chemicals-data-sheet');
  await phone.goBack();
  await phone.goBack();
  await phone.tapButton(/^Anleggsdiesel/);
  await captureScreen(phone, 'chemicals-many-hazards');
});

test('chemicals whose data sheet is not on the phone', async ({
  company,
  openPhone,
}) => {
  const phone = await openRegister(openPhone, company.admin);
  const {t} = phone;
  await captureScreen(phone, 'chemicals-empty');
  await phone.page.route('**/media/*.pdf', route => route.abort());
  await addSampleChemicals(company);
  await company.admin.saveRecord('chemical', {product: 'Avfetting'});
  await phone.getText('Avfetting').waitFor();
  await captureScreen(phone, 'chemicals-not-downloaded');
  await phone.tapButton(/^Avfetting/);
  await captureScreen(phone, 'chemicals-no-data-sheet');
  await phone.goBack();
  await phone.tapButton(/^Aceton/);
  await phone.tapButton(t('chemicals.sheet.open'));
  await phone.getText(t('common.loadFailed')).waitFor();
  await captureScreen(phone, 'chemicals-data-sheet-offline');
});

test('adding a chemical', async ({company, openPhone}) => {
  const phone = await openRegister(openPhone, company.admin);
  const {t} = phone;
  await phone.tapButton(t('chemicals.add'));
  await captureScreen(phone, 'chemicals-form');
  const heldRoute = new Promise(resolve =>
    phone.page.route('**/data-sheets/*', resolve, {times: 1}),
  );
  await pickFile(phone, t('chemicals.sheet.choose'), DAMAGED_PDF);
  await captureScreen(phone, 'chemicals-form-reading');
  await (await heldRoute).continue();
  await phone.page.getByText(t('errors.data_sheet_unreadable')).waitFor();
  await captureScreen(phone, 'chemicals-form-unreadable');
  await pickFile(
    phone,
    t('chemicals.sheet.replace'),
    getSampleSheetPath('diesel.pdf'),
  );
  await phone.getText(t('chemicals.extraction.filled')).waitFor();
  await captureScreen(phone, 'chemicals-form-filled');
  await phone.getText(t('chemicals.pictogramsHint')).scrollIntoViewIfNeeded();
  await captureScreen(phone, 'chemicals-form-pictograms');
  await phone.tapButton(/^H304/);
  await captureScreen(phone, 'chemicals-form-statement');
});
