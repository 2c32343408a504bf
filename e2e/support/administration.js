import {pickFile} from './media';

/** On the import screen, picks a CSV file of `lines`. */
export function pickCsvFile(
  phone,
  lines,
  {encoding = 'utf8', buttonKey = 'import.chooseFile'} = {},
) {
  return pickFile(phone, phone.t(buttonKey), {
    name: 'Liste 2027.csv',
    mimeType: 'text/csv',
    buffer: Buffer.from(lines.join('\r\n'), encoding),
  });
}

/** From the list of employees, fills in and saves the form for a new one. `fields` holds the typed text by field name. */
export async function addEmployee(phone, fields) {
  const {t} = phone;
  await phone.tapButton(t('users.add'));
  for (const [name, text] of Object.entries(fields)) {
    await phone.fillField(t(`users.fields.${name}`), text);
  }
  await phone.tapButton(t('common.save'));
}
