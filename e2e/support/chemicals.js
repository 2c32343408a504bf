import path from 'node:path';
import {seedChemicals} from '@dev/seed/chemicals';

export const DAMAGED_PDF = {
  name: 'datablad.pdf',
  mimeType: 'application/pdf',
  buffer: Buffer.from('%PDF-1.4\n'),
};

export function getSampleSheetPath(fileName) {
  return path.join(__dirname, '../../dev/seed/media/chemicals', fileName);
}

export function addSampleChemicals(company) {
  return seedChemicals({people: {ingrid: company.admin}});
}

export async function openRegister(openPhone, session) {
  const phone = await openPhone(session);
  await phone.tapButton(phone.t('chemicals.title'));
  return phone;
}

export async function openNewChemical(openPhone, company) {
  const phone = await openRegister(openPhone, company.admin);
  await phone.tapButton(phone.t('chemicals.add'));
  return phone;
}
