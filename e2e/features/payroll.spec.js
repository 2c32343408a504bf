import {expect, test} from '../support/fixtures';
import {receiveSharedFile} from '../support/media';
import {openPayroll, sharePayrollFile} from '../support/payroll';
import {buildEntry} from '../support/time';

const MARCH = {from: '2026-03-01', to: '2026-03-31'};

function approveEntry(company, date) {
  return company.admin.saveRecord(
    'timeEntry',
    buildEntry(company, {date, status: 'approved'}),
  );
}

test.beforeEach(({company}) => approveEntry(company, '2026-03-02'));

test('the shared Excel file starts with a byte order mark', async ({
  company,
  openPhone,
}) => {
  const phone = await openPhone(company.admin);
  await openPayroll(phone, MARCH);
  await phone.pickOption('File format', /^Excel/);

  const file = await sharePayrollFile(phone);

  expect(file).toEqual({
    fileName: 'payroll_2026-03-01_2026-03-31_excel.csv',
    mimeType: 'text/csv',
    text: '\uFEFFemployeeId;date;projectNumber;hours;overtimeHours\r\n1;2026-03-02;P-102;8,00;0,50\r\n',
  });
});

test("a payroll system's file is shared once its wage type has a number", async ({
  company,
  openPhone,
}) => {
  const phone = await openPhone(company.admin);
  await openPayroll(phone, MARCH);
  await phone.pickOption('File format', /^PowerOffice/);

  await phone.tapButton('Set wage types');
  await phone.fillField('Ordinary hours', ' 120 ');
  await phone.tapButton('Save');

  const file = await sharePayrollFile(phone);
  expect(file.text).toContain('\r\n1;;P-102;120;;;7,50\r\n');
});

test('an entry approved after the export is listed, and exported alone', async ({
  company,
  openPhone,
}) => {
  const phone = await openPhone(company.admin);
  await openPayroll(phone, MARCH);
  await sharePayrollFile(phone);
  await expect(phone.getText('Overlaps an earlier export')).toBeVisible();
  await phone.tapButton('Next period');

  await approveEntry(company, '2026-03-03');

  await phone.tapButton(/^1 change since export/);
  await expect(phone.getText('+8.00 h')).toBeVisible();
  await phone.tapButton('Export these changes');
  const file = await sharePayrollFile(phone);
  expect(file.text.trimEnd().split('\n').slice(1)).toEqual([
    '1,2026-03-03,P-102,8.00,0.50',
  ]);
});

test('hours that are left out can be approved from the export', async ({
  company,
  openPhone,
}) => {
  await company.worker.saveRecord(
    'timeEntry',
    buildEntry(company, {date: '2026-03-03', status: 'submitted'}),
  );
  const phone = await openPhone(company.admin);
  await openPayroll(phone, MARCH);

  await phone.tapButton(/^Left out until approved/);
  await phone.tapButton(/^Kari Nordmann/);
  await phone.tapButton('Approve');
  await phone.goBack();

  await expect(phone.getText('Everything is approved')).toBeVisible();
  await phone.goBack();
  await expect(phone.getText('16.00 h')).toBeVisible();
});

test('exporting a period in full again asks first', async ({
  company,
  openPhone,
}) => {
  await company.admin.saveRecord('payrollExport', MARCH);
  const phone = await openPhone(company.admin);
  await openPayroll(phone, MARCH);

  await phone.tapOption('Whole period');
  await phone.tapButton('Share file');

  const file = await receiveSharedFile(phone, () =>
    phone.tapButton('Export again'),
  );
  expect(file.text).toContain('1,2026-03-02,P-102,8.00,0.50');
});

test('an export is shared again as it was', async ({company, openPhone}) => {
  await company.admin.saveRecord('payrollExport', MARCH);
  await approveEntry(company, '2026-03-03');
  const phone = await openPhone(company.admin);
  await phone.openTile('Payroll export');
  await phone.tapTab('History');

  const file = await receiveSharedFile(phone, () =>
    phone.tapButton('Share again'),
  );

  expect(file.text.trimEnd().split('\n').slice(1)).toEqual([
    '1,2026-03-02,P-102,8.00,0.50',
  ]);
});
