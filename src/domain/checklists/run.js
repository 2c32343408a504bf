import {MAX_TEXT_LENGTH} from '../validation';
import {isCriticalFailure, isFailed} from './answers';
import {translateStarterText} from './starterTexts';

/** @typedef {import('@api/types').Schemas['ChecklistRun']} Run */

/**
 * Returns an unanswered run with its own copy of `template`.
 *
 * @param {import('./template').Template} template
 * @returns {Run}
 */
export function createRun(template, {id, projectId, machineId}) {
  return {
    id,
    templateId: template.id,
    templateName: template.name,
    kind: template.kind,
    projectId,
    machineId,
    answers: template.items.map(item => ({
      itemId: item.id,
      text: item.text,
      isCritical: Boolean(item.isCritical),
    })),
    status: 'draft',
  };
}

/** A signed run that the server refused stays editable, so that it can be fixed and signed again. */
export function canEditRun(run, userId) {
  return (
    run.userId === userId &&
    (run.status === 'draft' || run.syncState === 'failed')
  );
}

/**
 * @param {Run} run
 * @returns {'passed' | 'failed' | 'critical'}
 */
export function getRunResult({answers}) {
  if (answers.some(isCriticalFailure)) {
    return 'critical';
  }
  return answers.some(isFailed) ? 'failed' : 'passed';
}

/**
 * Returns what a failed critical item stops, for a run or a template.
 *
 * @returns {'machine' | 'work'}
 */
export function getCheckSubject({kind, machineId}) {
  return machineId || kind !== 'checklist' ? 'machine' : 'work';
}

/**
 * Returns the fields of a deviation that reports a failed answer, in the language of `i18n`.
 *
 * @param {Run} run
 * @param {import('./answers').Answer} answer
 * @param {import('i18next').i18n} i18n
 */
export function toDeviationFields(run, answer, {t, language}) {
  const text = translateStarterText(answer.text, language);
  return {
    type: 'hazard',
    title: t('checklists.deviationTitle', {text}).slice(0, MAX_TEXT_LENGTH),
    description: answer.comment,
    photoKeys: answer.photoKeys,
    projectId: run.projectId,
    machineId: run.machineId,
    checklistRunId: run.id,
    sourceItemId: answer.itemId,
  };
}
