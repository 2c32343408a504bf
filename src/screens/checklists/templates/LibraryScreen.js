import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {Button} from '@components/buttons/Button';
import {Banner} from '@components/feedback/Banner';
import {QueryBoundary} from '@components/feedback/QueryBoundary';
import {Screen} from '@components/layout/Screen';
import {VirtualList} from '@components/lists/VirtualList';
import {getCheckSubject} from '@domain/checklists/run';
import {
  createStarterTemplate,
  isStarterAdded,
  STARTER_KEYS,
} from '@domain/checklists/starterTemplates';
import {useSaveAndGoBack} from '@hooks/useSaveAndGoBack';
import {saveChanges, useRecordsQuery} from '@redux/records';
import {StarterPreviewSheet} from './StarterPreviewSheet';
import {StarterRow} from './StarterRow';

export function LibraryScreen() {
  const {t} = useTranslation();
  const saveAndGoBack = useSaveAndGoBack();
  const query = useRecordsQuery({
    entity: 'checklistTemplate',
    status: 'active',
  });
  const [starters] = useState(() => STARTER_KEYS.map(createStarterTemplate));
  const [selectedIds, setSelectedIds] = useState([]);
  const [previewedStarter, setPreviewedStarter] = useState(null);

  const availableStarters = starters.filter(
    starter => !isStarterAdded(starter, query.data ?? []),
  );
  const selectedStarters = availableStarters.filter(({id}) =>
    selectedIds.includes(id),
  );
  const toggleStarter = ({id}) =>
    setSelectedIds(
      selectedIds.includes(id)
        ? selectedIds.filter(selectedId => selectedId !== id)
        : [...selectedIds, id],
    );
  const addTemplates = records =>
    saveAndGoBack(
      saveChanges(
        records.map(record => ({entity: 'checklistTemplate', record})),
      ),
      t('checklists.library.addedCount', {count: records.length}),
    );
  const addButton =
    selectedStarters.length > 0 ? (
      <Button
        icon="plus"
        label={t('checklists.library.add', {count: selectedStarters.length})}
        onPress={() => addTemplates(selectedStarters)}
      />
    ) : (
      <Button
        variant="secondary"
        icon="plus"
        label={t('checklists.library.addAll')}
        onPress={() => addTemplates(availableStarters)}
      />
    );
  return (
    <Screen
      title={t('checklists.library.title')}
      footer={query.data && availableStarters.length > 0 && addButton}>
      <QueryBoundary query={query}>
        {() => (
          <VirtualList
            isGrouped
            items={starters}
            header={
              <Banner tone="info" message={t('checklists.library.hint')} />
            }
            getSectionTitle={starter =>
              t(`checklists.subjects.${getCheckSubject(starter)}`)
            }
            renderItem={starter => (
              <StarterRow
                starter={starter}
                isAdded={!availableStarters.includes(starter)}
                isSelected={selectedStarters.includes(starter)}
                onToggle={() => toggleStarter(starter)}
                onPreview={() => setPreviewedStarter(starter)}
              />
            )}
          />
        )}
      </QueryBoundary>
      {previewedStarter && (
        <StarterPreviewSheet
          starter={previewedStarter}
          onClosed={() => setPreviewedStarter(null)}
        />
      )}
    </Screen>
  );
}
