import {expect, test} from '../support/fixtures';
import {openPayroll, sharePayrollFile} from '../support/payroll';
import {buildEntry} from '../support/time';

test('acceptance 11: the export of March has only its approved rows', async ({
  company,
  openPhone,
}) => {
  const {id: userId, employeeNumber} = company.worker.user;
  await company.admin.saveRecords(
    'timeEntry',
    [
      {date: '2026-02-28', status: 'approved'},
      {date: '2026-03-01', status: 'approved'},
      {date: '2026-03-02', status: 'submitted'},
      {date: '2026-03-03', status: 'draft'},
      {date: '2026-03-31', status: 'approved', end: '11:20'},
      {date: '2026-04-01', status: 'approved'},
    ].map(fields => buildEntry(company, {userId, ...fields})),
  );
  const phone = await openPhone(company.admin);
  await openPayroll(phone, {from: '2026-03-01', to: '2026-03-31'});
  await expect(phone.getText('16.00 h · 1 employee')).toBeVisible();

  const file = await sharePayrollFile(phone);

  expect(file.text.trimEnd().split('\n')).toEqual([
    'employeeId,date,projectNumber,hours,overtimeHours',
    `${employeeNumber},2026-03-01,P-102,8.00,0.50`,
    `${employeeNumber},2026-03-31,P-102,4.33,0.00`,
  ]);
});
