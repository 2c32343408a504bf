import bundle from '@translations/safetyForms';
import {listSearchTerms, matchesSearch} from '../text';
import {findPhraseKey, getPhrases, translateLines} from './phrases';

function isTypicalOfTask(hazardKey, task, language) {
  const words = listSearchTerms(task);
  return bundle[language].safetyForms.taskKeywords[hazardKey]
    .split(', ')
    .some(keyword => words.some(word => word.startsWith(keyword)));
}

/**
 * Returns the hazards that match what is typed in `step.hazard`, those typical of `step.task` first.
 * There are none once one is chosen.
 */
export function listHazardSuggestions(step, language) {
  if (findPhraseKey(step.hazard.trim())) {
    return [];
  }
  const {hazards} = getPhrases(language);
  const keys = Object.keys(hazards).filter(key =>
    matchesSearch(step.hazard, hazards[key].name),
  );
  const isTypical = key => isTypicalOfTask(key, step.task, language);
  return [
    ...keys.filter(isTypical),
    ...keys.filter(key => !isTypical(key)),
  ].map(key => hazards[key].name);
}

/** Returns the measures against a suggested hazard, or general ones against any other. */
export function listMeasureSuggestions(hazard, language) {
  const {hazards, generalMeasures} = getPhrases(language);
  const [group, hazardKey] = findPhraseKey(hazard.trim())?.split('.') ?? [];
  return Object.values(
    group === 'hazards' ? hazards[hazardKey].measures : generalMeasures,
  );
}

function isSameMeasure(line, measure, language) {
  return translateLines(line.trim(), language) === measure;
}

/** Reports whether a line of `measures` is the suggested `measure`, in any language. */
export function hasMeasure(measures, measure, language) {
  return measures
    .split('\n')
    .some(line => isSameMeasure(line, measure, language));
}

/** Adds the suggested `measure` to `measures` as a line of its own, or removes that line. */
export function toggleMeasure(measures, measure, language) {
  const lines = measures.trim().split('\n');
  const toggledLines = hasMeasure(measures, measure, language)
    ? lines.filter(line => !isSameMeasure(line, measure, language))
    : [...lines, measure];
  return toggledLines.join('\n').trim();
}

/** Returns an empty list for a `kind` that is not a meeting. */
export function createDefaultAgenda(kind, language) {
  return Object.values(getPhrases(language).topics[kind] ?? {}).map(topic => ({
    topic,
    minutes: '',
  }));
}
