import {sumBy} from '@utils/collections';
import {omitRenewedCertificates} from '../certificates/validity';

const FORM_KINDS_BY_CHAPTER = {
  analyses: ['sja'],
  rounds: ['safetyRound'],
  meetings: ['startupMeeting', 'hseMeeting'],
};

/** @param {keyof typeof FORM_KINDS_BY_CHAPTER} chapterName */
export function listChapterForms({forms}, chapterName) {
  return FORM_KINDS_BY_CHAPTER[chapterName].flatMap(kind =>
    forms.filter(form => form.kind === kind),
  );
}

/**
 * Returns the report's chapters in order, each with its number of people or records.
 *
 * @param {import('@redux/inspection/inspectionReads').ProjectRecords} records
 * @returns {{name: string, count: number}[]}
 */
export function listChapters(records) {
  const counts = {
    crew: records.crew.length,
    analyses: listChapterForms(records, 'analyses').length,
    rounds: listChapterForms(records, 'rounds').length,
    meetings: listChapterForms(records, 'meetings').length,
    deviations: records.deviations.length,
    machineChecks: sumBy(records.machineStates, state => state.checkCount),
    certificates: omitRenewedCertificates(records.certificates).filter(
      ({userId}) => userId,
    ).length,
    chemicals: records.chemicals.length,
  };
  return Object.entries(counts).map(([name, count]) => ({name, count}));
}
