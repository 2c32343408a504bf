import * as yup from 'yup';
import {createId} from '@utils/ids';
import {toSortKey} from '../text';
import {list, requiredText, text} from '../validation';
import {translateStarterText} from './starterTexts';

/** @typedef {import('@api/types').Schemas['ChecklistTemplate']} Template */

export const MACHINE_CHECK_KINDS = [
  'machineDaily',
  'machineWeekly',
  'machineMonthly',
];

export const TEMPLATE_KINDS = ['checklist', ...MACHINE_CHECK_KINDS];

export const TEMPLATE_SCHEMA = yup.object({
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
  const getSortKey = ({kind, name}) =>
    `${TEMPLATE_KINDS.indexOf(kind)} ${toSortKey(translateStarterText(name, language))}`;
  return [...templates].sort((first, second) =>
    getSortKey(first) < getSortKey(second) ? -1 : 1,
  );
}

export function moveItem(items, fromIndex, toIndex) {
  const reordered = items.filter((_, index) => index !== fromIndex);
  reordered.splice(toIndex, 0, items[fromIndex]);
  return reordered;
}
