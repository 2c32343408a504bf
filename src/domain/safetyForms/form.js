import {hasRole} from '../roles';

/** @typedef {import('@api/types').Schemas['SafetyForm']} SafetyForm */

const SUPERVISOR_KINDS = ['safetyRound', 'hseMeeting'];

const LIST_NAMES_BY_KIND = {
  sja: 'steps',
  safetyRound: 'findings',
  hseMeeting: 'agenda',
  startupMeeting: 'agenda',
};

export function canCreateForm(kind, user) {
  return !SUPERVISOR_KINDS.includes(kind) || hasRole(user, 'supervisor');
}

/** A finalization that the server refused has not made the form final. */
export function isFinal(form) {
  return form.status === 'final' && form.syncState !== 'failed';
}

/** Whoever may edit a form also collects its signatures and finalizes it. */
export function canEditForm(form, user) {
  const isEditor =
    form.userId === user.id ||
    form.participantIds.includes(user.id) ||
    hasRole(user, 'supervisor');
  return isEditor && !isFinal(form);
}

/**
 * Reports whether `form` shows a list: that of its kind, or any that an API client has filled.
 *
 * @param {SafetyForm} form
 * @param {'steps' | 'findings' | 'agenda'} listName
 */
export function hasList(form, listName) {
  return (
    LIST_NAMES_BY_KIND[form.kind] === listName || form[listName].length > 0
  );
}

/** An empty `title` falls back to the first task, and then to the kind. */
export function getFormTitle(form, t) {
  return (
    form.title || form.steps[0]?.task || t(`safetyForms.kinds.${form.kind}`)
  );
}
