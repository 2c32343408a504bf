import bundle from '@translations/starterTemplates';
import {createPhraseTable} from '../phraseTable';

const phraseTable = createPhraseTable(bundle, texts => texts.starterTemplates);

export const translateStarterText = phraseTable.translateText;

export const findStarterTextKey = phraseTable.findKey;

export const listTextVariants = phraseTable.listVariants;

/** Returns the key of the starter template that has `name` in any language, if there is one. */
export function findStarterKey(name) {
  return phraseTable.findKey(name)?.match(/^(\w+)\.name$/)?.[1];
}
