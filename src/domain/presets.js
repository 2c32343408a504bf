// Records store a tapped suggestion as plain text in the writer's language. These functions show it
// in the reader's, and leave typed text as it is. Their results are for display, never for saving.
import approvalBundle from '@translations/approval';
import certificateBundle from '@translations/certificates';
import checklistBundle from '@translations/checklists';
import deviationBundle from '@translations/deviations';
import safetyFormBundle from '@translations/safetyForms';
import tripBundle from '@translations/trips';
import {findStarterTextKey} from './checklists/starterTexts';
import {createPhraseTable} from './phraseTable';

// Each selector keeps the path of its phrases, so that `findKey` returns a translation key.
const TITLE_TABLES = [
  createPhraseTable(deviationBundle, ({deviations}) => ({
    'deviations.titlePresets': deviations.titlePresets,
  })),
  createPhraseTable(safetyFormBundle, ({safetyForms}) => ({
    'safetyForms.phrases.findings': safetyForms.phrases.findings,
  })),
  createPhraseTable(certificateBundle, ({certificates}) => ({
    'certificates.presets': certificates.presets,
  })),
];

const SENTENCE_TABLES = [
  createPhraseTable(deviationBundle, ({deviations}) => ({
    'deviations.actionPresets': deviations.actionPresets,
    'deviations.correctivePresets': deviations.correctivePresets,
    'deviations.commentPresets': deviations.commentPresets,
  })),
  createPhraseTable(approvalBundle, ({approval}) => ({
    'approval.reasons': approval.reasons,
  })),
  createPhraseTable(tripBundle, ({trips}) => ({
    'trips.rejectReasons': trips.rejectReasons,
  })),
];

const FAILED_ITEM_PREFIXES = Object.values(checklistBundle).map(
  ({checklists}) => checklists.deviationTitle.replace('{{text}}', ''),
);

function findKey(tables, text) {
  return tables.map(table => table.findKey(text)).find(Boolean);
}

function translateFailedItem(t, itemText) {
  const key = findStarterTextKey(itemText);
  const text = key ? t(`starterTemplates.${key}`) : itemText;
  return t('checklists.deviationTitle', {text});
}

/** Translates the title of a deviation or the name of a certificate. */
export function translatePresetTitle(t, title) {
  const prefix = FAILED_ITEM_PREFIXES.find(text => title.startsWith(text));
  if (prefix) {
    return translateFailedItem(t, title.slice(prefix.length));
  }
  const key = findKey(TITLE_TABLES, title);
  return key ? t(key) : title;
}

/** Returns a preset title in every language, and any other title alone. */
export function listTitleVariants(title) {
  const table = TITLE_TABLES.find(candidate => candidate.findKey(title));
  return table?.listVariants(title) ?? [title];
}

/** Translates the suggested sentences in an action, a comment or the reason for a rejection. */
export function translatePresetSentences(t, text = '') {
  return text.replace(/([^.\s][^.\n]*)(\.?)/g, (sentence, words, period) => {
    const sentenceKey = findKey(SENTENCE_TABLES, sentence);
    if (sentenceKey) {
      return t(sentenceKey);
    }
    const wordsKey = findKey(SENTENCE_TABLES, words);
    return wordsKey ? t(wordsKey) + period : sentence;
  });
}
