import bundle from '@translations/safetyForms';
import {createPhraseTable} from '../phraseTable';

const phraseTable = createPhraseTable(
  bundle,
  texts => texts.safetyForms.phrases,
);

export const findPhraseKey = phraseTable.findKey;

/** Returns the suggested `hazards`, `findings` and agenda `topics` in `language`. */
export function getPhrases(language) {
  return bundle[language].safetyForms.phrases;
}

/** Translates each line of `text` that is a suggested phrase. */
export function translateLines(text, language) {
  return text
    .split('\n')
    .map(line => phraseTable.translateText(line, language))
    .join('\n');
}

/** Returns `form` with its suggested phrases in `language`. The result is for display, never for saving. */
export function translateForm(form, language) {
  const translateText = text => translateLines(text, language);
  return {
    ...form,
    steps: form.steps.map(step => ({
      ...step,
      hazard: translateText(step.hazard),
      measures: translateText(step.measures),
    })),
    findings: form.findings.map(finding => ({
      ...finding,
      description: translateText(finding.description),
    })),
    agenda: form.agenda.map(item => ({
      ...item,
      topic: translateText(item.topic),
    })),
  };
}

/** Returns the texts by which `form` is found, in every language in which they can be shown. */
export function listSearchableTexts(form) {
  return [
    form.title,
    form.locationText,
    ...Object.values(bundle).map(texts => texts.safetyForms.kinds[form.kind]),
    ...form.steps.flatMap(step => [step.task, step.hazard]),
    ...form.findings.map(finding => finding.description),
    ...form.agenda.flatMap(item => [item.topic, item.minutes]),
  ].flatMap(phraseTable.listVariants);
}
