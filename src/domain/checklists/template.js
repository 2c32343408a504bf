import * as yup from 'yup';
import {sortBy} from '@utils/collections';
import {createId} from '@utils/ids';
import {MACHINE_CHECK_KINDS} from '../machines/checks';
import {toSortKey} from '../text';
import {list, requiredText, text} from '../validation';
import {translateStarterText} from './starterTexts';

/** @typedef {import('@api/types').Schemas['ChecklistTemplate']} Template */

export const TEMPLATE_KINDS = ['checklist', ...MACHINE_CHECK_KINDS];

export const templateSchema = yup.object({
  name: requiredText,
  items: list
    .of(yup.object({text: text.required('errors.item_text_required')}))
    .min(1, 'errors.items_required'),
});

export function createItem() {
  return {id: createId(), text: '', isCritical: false};
}

/** @returns {Template} */
export function createTemplate() {
  return {
    id: createId(),
    name: '',
    kind: 'checklist',
    items: [createItem()],
    isArchived: false,
  };
}

/** @param {Template} template */
export function duplicateTemplate({kind, items}, name) {
  return {
    ...createTemplate(),
    name,
    kind,
    items: items.map(item => ({...item, id: createId()})),
  };
}

/** @param {Template} template */
export function translateTemplate(template, language) {
  return {
    ...template,
    name: translateStarterText(template.name, language),
    items: template.items.map(item => ({
      ...item,
      text: translateStarterText(item.text, language),
    })),
  };
}

/** Orders by kind, then by the name that is shown in `language`. */
export function sortTemplates(templates, language) {
  return sortBy(
    templates,
    ({kind, name}) =>
      `${TEMPLATE_KINDS.indexOf(kind)} ${toSortKey(translateStarterText(name, language))}`,
  );
}
