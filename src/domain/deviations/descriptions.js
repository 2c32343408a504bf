// The texts that the detail screen and the PDF share.
import {translateStarterText} from '../checklists/starterTexts';
import {translatePresetSentences} from '../presets';
import {getProjectLabel} from '../projects';
import {formatCoordinates} from '../sites/coordinates';
import {hasPosition} from './deviation';

/**
 * A deviation with the records that it refers to. An absent reference is null.
 *
 * @typedef {object} DeviationDetails
 * @property {import('./deviation').Deviation} deviation
 * @property {import('@api/types').Schemas['DeviationEvent'][]} events Oldest first.
 * @property {Record<string, string>} userNames By user id.
 * @property {object | null} project
 * @property {object | null} machine
 * @property {object | null} checklistRun
 * @property {object | null} safetyForm
 */

/**
 * @typedef {object} TimelineEntry
 * @property {string} id
 * @property {string} action `reported`, `comment`, `assigned`, `closed` and so on.
 * @property {string} title
 * @property {string} userName
 * @property {string} createdAt
 * @property {string} [text]
 * @property {string[]} [photoKeys]
 * @property {boolean} [isConfidential]
 * @property {string} [syncState]
 */

/** A deviation has no number until the server has received it. */
export function getDeviationHeading(t, {number}) {
  return number
    ? t('deviations.numbered', {number})
    : t('deviations.unnumbered');
}

/** Returns the empty string if the deviation has no position. */
export function formatPosition(deviation) {
  return hasPosition(deviation) ? formatCoordinates(deviation) : '';
}

/**
 * @param {DeviationDetails} details
 * @returns {[label: string, value: string | undefined][]}
 */
export function listReportFields(t, {deviation, project, userNames}) {
  return [
    [t('common.project'), getProjectLabel(project)],
    [t('deviations.location'), deviation.locationText],
    [t('deviations.reportedBy'), userNames[deviation.userId]],
  ];
}

/** @returns {[label: string, value: string | undefined][]} */
export function listReportTexts(t, deviation) {
  const {injury} = deviation;
  return [
    [t('deviations.description'), deviation.description],
    [
      t('deviations.immediateAction'),
      translatePresetSentences(t, deviation.immediateAction),
    ],
    [t('deviations.injury'), injury && t(`deviations.injuries.${injury}`)],
    [t('deviations.injuryDetails'), deviation.injuryDetails],
  ];
}

/**
 * Names the checklist or safety round that the deviation was created from, if any.
 *
 * @param {DeviationDetails} details
 */
export function getSourceName({t, language}, {checklistRun, safetyForm}) {
  if (checklistRun) {
    return translateStarterText(checklistRun.templateName, language);
  }
  return safetyForm ? safetyForm.title || t('deviations.safetyRound') : '';
}

function getEventAction({kind, status, assigneeId, text}) {
  switch (kind) {
    case 'status':
      return status;
    case 'assignee':
      return assigneeId ? 'assigned' : 'unassigned';
    case 'correctiveAction':
      return text ? 'correctiveAction' : 'correctiveActionRemoved';
    default:
      return kind;
  }
}

/**
 * @param {DeviationDetails} details
 * @returns {TimelineEntry[]} The report itself, then its events.
 */
export function listTimelineEntries(t, {deviation, events, userNames}) {
  const {id, userId, createdAt} = deviation;
  return [{id, userId, createdAt, kind: 'reported'}, ...events].map(event => {
    const action = getEventAction(event);
    return {
      ...event,
      action,
      text: translatePresetSentences(t, event.text),
      title: t(`deviations.events.${action}`, {
        name: userNames[event.assigneeId],
      }),
      userName: userNames[event.userId],
    };
  });
}
