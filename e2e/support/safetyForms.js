import {expect} from './fixtures';
import {drawSignature} from './media';

/** Returns a complete draft SJA on project P-102 whose participants are the users of `sessions`. */
export function buildAnalysis(company, sessions, fields) {
  return {
    kind: 'sja',
    title: 'Deep trench',
    projectId: company.projects['P-102'].id,
    date: '2026-11-02',
    participantIds: sessions.map(session => session.user.id),
    steps: [
      {
        task: 'Dig',
        hazard: 'Wall collapses',
        probability: 4,
        consequence: 5,
        measures: 'Trench box',
      },
    ],
    status: 'draft',
    ...fields,
  };
}

/** @param {'sja' | 'meetings'} section */
export async function openSection(phone, section) {
  await phone.tapTab(phone.t('safety.title'));
  await phone.tapTab(phone.t(`safety.sections.${section}`));
}

export async function startAnalysis(phone) {
  await openSection(phone, 'sja');
  await phone.tapButton(phone.t('safetyForms.newTitles.sja'));
}

/** Starts a safety round or a meeting as a supervisor. */
export async function startMeeting(phone, kind) {
  await openSection(phone, 'meetings');
  await phone.tapButton(phone.t('safetyForms.newRoundOrMeeting'));
  await phone.getText(phone.t(`safetyForms.kindHints.${kind}`)).click();
}

export async function addEmployees(phone, names) {
  await phone.openPicker(phone.t('safetyForms.participants'));
  for (const name of names) {
    await phone.fillSearch(name);
    await phone.getControl('checkbox', new RegExp(name)).click();
  }
  await phone.tapButton(phone.t('common.done'));
}

export function rateRisk(phone, probability, consequence) {
  return phone.tapOption(
    new RegExp(
      phone.t('safetyForms.riskCell', {probability, consequence, risk: ''}),
    ),
  );
}

/** Signs the open form as the user, or as the participant with `name`. */
export async function signOpenForm(phone, name) {
  const label = phone.t('safetyForms.sign');
  await phone.tapButton(name ? `${label}: ${name}` : label);
  await drawSignature(phone);
  await phone.tapButton(phone.t('safetyForms.confirmSignature'));
  await expect(phone.page.getByRole('dialog')).toBeHidden();
}

/** Saves an SJA with the worker as its participant, and returns the worker's phone showing it. */
export async function openPhoneOnAnalysis(openPhone, company) {
  await company.worker.saveRecord(
    'safetyForm',
    buildAnalysis(company, [company.worker]),
  );
  const phone = await openPhone(company.worker);
  await phone.tapButton(/Deep trench/);
  return phone;
}
