import {readFile} from 'node:fs/promises';
import {
  addSampleChemicals,
  getSampleSheetPath,
  openRegister,
} from '../../support/chemicals';
import {expect, test} from '../../support/fixtures';
import {shareReport} from '../../support/media';

test.beforeEach(({company}) => addSampleChemicals(company));

function readViewedBytes({page}) {
  return page.getByTestId('pdf-viewer').evaluate(async frame => {
    const response = await fetch(frame.src);
    return [...new Uint8Array(await response.arrayBuffer())];
  });
}

test('a data sheet that was never opened opens offline after a restart', async ({
  company,
  openPhone,
}) => {
  const phone = await openRegister(openPhone, company.worker);
  await expect(
    phone.getControl('button', /^Aceton.*Saved on this phone/),
  ).toBeVisible();
  await phone.setDeviceState({isOnline: false});
  await phone.restartApp();

  await phone.tapButton('Chemicals');
  await phone.tapButton(/^Aceton/);
  await phone.tapButton('Open safety data sheet');

  expect(Buffer.from(await readViewedBytes(phone))).toEqual(
    await readFile(getSampleSheetPath('acetone.pdf')),
  );
});

test('search finds a chemical by product, supplier or code', async ({
  company,
  openPhone,
}) => {
  const phone = await openRegister(openPhone, company.worker);
  const cards = phone.page.getByRole('button', {name: / AS /});

  for (const [query, expectedProduct] of [
    ['FROSTVÆSKE', /^Frostvæske/],
    ['gaula', /^Støpemørtel/],
    ['h 304', /^Anleggsdiesel/],
  ]) {
    await phone.fillSearch(query);
    await expect(cards).toHaveText([expectedProduct]);
  }
});

test('a worker reads the explained label', async ({company, openPhone}) => {
  const phone = await openRegister(openPhone, company.worker);

  await phone.tapButton(/^Aceton/);

  await expect(phone.getText('Irriterer øynene kraftig.')).toBeVisible();
  await expect(
    phone.getText('Eyes sting and turn red. Wear goggles.'),
  ).toBeVisible();
});

test('a worker cannot edit a chemical', async ({company, openPhone}) => {
  const phone = await openRegister(openPhone, company.worker);

  await phone.tapButton(/^Aceton/);
  await phone.getText('Irriterer øynene kraftig.').waitFor();

  await expect(phone.getControl('button', 'Edit')).toBeHidden();
});

test('a deleted chemical leaves the register PDF', async ({
  company,
  openPhone,
}) => {
  const phone = await openRegister(openPhone, company.admin);
  await phone.tapButton(/^Aceton/);
  await phone.tapButton('Edit');
  await phone.tapButton('Delete chemical');
  await phone.tapButton('Delete');

  const html = await shareReport(phone);

  expect(html).toContain('Anleggsdiesel');
  expect(html).not.toContain('Aceton');
});
