import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {EmptyState} from '@components/feedback/EmptyState';
import {FilterChips} from '@components/inputs/FilterChips';
import {RecordList} from '@components/lists/RecordList';
import {ArchivedChecksNote} from '@screens/checklists/ArchivedChecksNote';
import {ChecklistRunRow} from '@screens/checklists/ChecklistRunRow';
import {SafetyFormRow} from '@screens/safetyForms/SafetyFormRow';

const LISTS = {
  safetyForm: {
    icon: 'hard-hat',
    accent: 'safetyForms',
    renderItem: form => <SafetyFormRow form={form} />,
  },
  checklistRun: {
    icon: 'clipboard-check-outline',
    accent: 'checklists',
    renderItem: run => <ChecklistRunRow run={run} />,
  },
};

export function ProjectForms({project}) {
  const {t} = useTranslation();
  const [entity, setEntity] = useState('safetyForm');
  const {renderItem, ...appearance} = LISTS[entity];
  return (
    // Without the key, the previous entity's records would be rendered as the new one's while it loads.
    <RecordList
      key={entity}
      isGrouped
      query={{entity, projectId: project.id, isDescending: true}}
      renderItem={renderItem}
      header={
        <FilterChips
          label={t('projects.sections.forms')}
          options={Object.keys(LISTS).map(value => ({
            value,
            label: t(`projects.formKinds.${value}`),
          }))}
          value={entity}
          onChange={setEntity}
        />
      }
      footer={entity === 'checklistRun' ? <ArchivedChecksNote /> : null}
      empty={
        <EmptyState
          {...appearance}
          title={t('projects.noForms')}
          message={t('projects.noFormsHint')}
        />
      }
    />
  );
}
