import {buildSignedRun} from '@dev/support/checklists';
import {buildCertificate, openPhoneOnMonday} from '../support/certificates';
import {openChecklists, saveTemplate} from '../support/checklists';
import {expect, test} from '../support/fixtures';

test("a project filter hides other projects' checklists until it is cleared", async ({
  company,
  openPhone,
}) => {
  const {worker, projects} = company;
  await worker.saveRecord(
    'checklistRun',
    buildSignedRun(await saveTemplate(company), {
      projectId: projects['100'].id,
      signatureKey: await worker.uploadSampleMedia('signature.png'),
    }),
  );
  const phone = await openPhone(worker);
  await openChecklists(phone);

  await phone.pickOption('Project', /P-102/);
  await expect(
    phone.getText(phone.t('checklists.noMatches.title')),
  ).toBeVisible();

  await phone.tapButton('P-102 Solbakken school Clear filter');
  await expect(phone.getText('Roofing')).toBeVisible();
});

test('a class filter shows only the certificates of that class', async ({
  company,
  openPhone,
}) => {
  await company.worker.saveRecords('certificate', [
    buildCertificate(90),
    buildCertificate(90, {name: 'Excavator course', operatorClasses: ['M2']}),
  ]);
  const phone = await openPhoneOnMonday(openPhone, company.supervisor);
  await phone.tapButton('Certificates');
  await phone.tapTab('All employees');

  await phone.pickOption('Operator class', /^M2/);

  await expect(phone.getText(/^(Hot work|Excavator course)$/)).toHaveText([
    'Excavator course',
  ]);
});
