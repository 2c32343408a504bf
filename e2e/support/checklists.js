import {randomUUID} from 'node:crypto';
import {expect} from '@playwright/test';
import {createStarterTemplate} from '@domain/checklists/starterTemplates';
import {drawSignature} from './media';

/** Saves the template "Roofing" with three items, of which the first is critical. */
export function saveTemplate(company, fields) {
  return company.supervisor.saveRecord('checklistTemplate', {
    name: 'Roofing',
    kind: 'checklist',
    items: ['Guard rails', 'Ladder', 'Tools'].map((text, index) => ({
      id: randomUUID(),
      text,
      isCritical: index === 0,
    })),
    ...fields,
  });
}

/** Saves the worker's unanswered daily check of a machine whose meter reads 4120 hours. */
export async function saveMachineCheckDraft({supervisor, worker, projects}) {
  const [template, machine] = await Promise.all([
    supervisor.saveRecord(
      'checklistTemplate',
      createStarterTemplate('machineDaily'),
    ),
    supervisor.saveRecord('machine', {name: 'Volvo EC220', hoursMeter: 4120}),
  ]);
  return worker.saveRecord('checklistRun', {
    templateId: template.id,
    machineId: machine.id,
    projectId: projects['P-102'].id,
    status: 'draft',
  });
}

export async function openChecklists(phone) {
  await phone.tapTab(phone.t('safety.title'));
  await phone.tapTab(phone.t('safety.sections.checklists'));
}

export async function startChecklist(phone, templateName) {
  await openChecklists(phone);
  await phone.tapButton(phone.t('checklists.start'));
  await phone.tapButton(new RegExp(`^${templateName} \\d+ \\S+$`));
}

/** Finds the card of the item with the given number in the open form. */
export function getItemCard({page}, number) {
  return page.getByRole('group', {name: new RegExp(`^${number}\\. `)});
}

export function getAnswerOption(phone, number, value) {
  return getItemCard(phone, number).getByRole('radio', {
    name: phone.t(`checklists.values.${value}`),
    exact: true,
  });
}

/** @param {('ok' | 'notOk' | 'na')[]} values The answers from the first item on. */
export async function answerItems(phone, values) {
  for (const [index, value] of values.entries()) {
    await getAnswerOption(phone, index + 1, value).click();
  }
}

/** Signs in the open signature sheet. */
export async function signRun(phone) {
  await drawSignature(phone);
  await phone.tapButton(phone.t('checklists.submit'));
  await expect(getItemCard(phone, 1)).toBeHidden();
}

export async function signAndSubmit(phone) {
  await phone.tapButton(phone.t('checklists.signAndSubmit'));
  await signRun(phone);
}
