import {PRODUCTS_BY_FILE_NAME} from '@dev/seed/chemicals/products';
import {
  DAMAGED_PDF,
  getSampleSheetPath,
  openNewChemical,
} from '../../support/chemicals';
import {expect, test} from '../../support/fixtures';
import {pickFile} from '../../support/media';

const ACETONE_PATH = getSampleSheetPath('acetone.pdf');

function expectStoredChemical(company, fields) {
  return expect
    .poll(() => company.worker.pullRecords('chemical'))
    .toMatchObject([{...fields, sdsKey: expect.stringMatching(/\.pdf$/)}]);
}

test('a chemical is filled in from its data sheet, and saved with corrections', async ({
  company,
  openPhone,
}) => {
  const phone = await openNewChemical(openPhone, company);

  await pickFile(phone, 'Choose data sheet', ACETONE_PATH);
  await expect(phone.getText(/^Filled in from the data sheet/)).toBeVisible();
  await phone.getControl('checkbox', 'Harmful or irritant').click();
  await phone.tapButton(/^H336/);
  await phone.tapButton('Remove');
  await phone.tapButton('Save');

  const acetone = PRODUCTS_BY_FILE_NAME['acetone.pdf'];
  await expectStoredChemical(company, {
    ...acetone,
    pictograms: ['GHS02'],
    hStatements: acetone.hStatements.slice(0, 2),
  });
});

test('an unreadable file stays attached, and the label is typed', async ({
  company,
  openPhone,
}) => {
  const phone = await openNewChemical(openPhone, company);

  await pickFile(phone, 'Choose data sheet', DAMAGED_PDF);
  await expect(phone.getText(/^The PDF seems to be damaged/)).toBeVisible();
  await phone.fillField('Product', 'Tynner');
  await phone.tapButton('Add hazard');
  await phone.fillField('Code and wording', 'h226, h336');
  await phone.tapButton('Done');
  await phone.tapButton('Save');

  await expectStoredChemical(company, {
    product: 'Tynner',
    hStatements: ['H226', 'H336'],
  });
});

test('a sheet attached offline survives a restart, and syncs later', async ({
  company,
  openPhone,
}) => {
  const phone = await openNewChemical(openPhone, company);
  await phone.setDeviceState({isOnline: false});
  await pickFile(phone, 'Choose data sheet', ACETONE_PATH);
  await expect(phone.getText(/^No connection.*stays attached/)).toBeVisible();
  await expect(phone.getText('Draft saved')).toBeVisible();

  await phone.restartApp();
  await phone.tapButton('Chemicals');
  await phone.tapButton('Add chemical');
  await phone.fillField('Product', 'Aceton');
  await phone.tapButton('Save');
  await expect(phone.getText('Pending sync')).toBeVisible();
  await phone.setDeviceState({isOnline: true});

  await expectStoredChemical(company, {product: 'Aceton'});
});

test('typed values are kept if the administrator declines those of the sheet', async ({
  company,
  openPhone,
}) => {
  const phone = await openNewChemical(openPhone, company);
  await phone.fillField('Product', 'Rensevæske');

  await pickFile(phone, 'Choose data sheet', ACETONE_PATH);
  await phone.tapButton('Keep what I have');
  await phone.tapButton('Save');

  await expectStoredChemical(company, {product: 'Rensevæske', hStatements: []});
});
