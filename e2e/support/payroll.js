import {receiveSharedFile} from './media';

/** Opens the payroll export from any tab, on the dates `from` through `to`. */
export async function openPayroll(phone, {from, to}) {
  const {t} = phone;
  await phone.openTile(t('payroll.title'));
  await phone.pickDate(t('payroll.dates.from'), from);
  await phone.pickDate(t('payroll.dates.to'), to);
}

/** Shares the selected file, and returns its `{fileName, mimeType, text}`. */
export function sharePayrollFile(phone) {
  return receiveSharedFile(phone, () =>
    phone.tapButton(phone.t('payroll.shareFile')),
  );
}
