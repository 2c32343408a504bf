import {useTranslation} from 'react-i18next';
import {KIND_APPEARANCES} from './appearances';
import {CHECKLIST_ROUTES} from './routes';
import {useRunTarget} from './useRunTarget';
import {useStarterText} from './useStarterText';

function useRunDescription(run) {
  const {t} = useTranslation();
  const translateText = useStarterText();
  return {
    title: translateText(run.templateName),
    subtitle: useRunTarget(run),
    details: run.answers.map(
      ({value, comment}, index) =>
        value && `${index + 1}. ${t(`checklists.values.${value}`)} ${comment}`,
    ),
  };
}

function useTemplateDescription(template) {
  const {t} = useTranslation();
  const translateText = useStarterText();
  const itemLines = template.items.map(({text, isCritical}, index) => {
    const suffix = isCritical ? ` (${t('checklists.critical')})` : '';
    return `${index + 1}. ${translateText(text)}${suffix}`;
  });
  return {
    title: translateText(template.name),
    subtitle: t('checklists.templates.template'),
    details: [
      template.isArchived && t('checklists.templates.statuses.archived'),
      ...itemLines,
    ],
  };
}

/** @type {import('@navigation/features').RecordPresenter} */
export const runPresenter = {
  ...KIND_APPEARANCES.checklist,
  useDescription: useRunDescription,
  getEditDestination: run => [CHECKLIST_ROUTES.form, {runId: run.id}],
};

/** @type {import('@navigation/features').RecordPresenter} */
export const templatePresenter = {
  icon: 'clipboard-edit-outline',
  accent: 'checklists',
  useDescription: useTemplateDescription,
  getEditDestination: template => [
    CHECKLIST_ROUTES.templateEditor,
    {templateId: template.id},
  ],
};
