import {useNavigation} from '@react-navigation/native';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {FloatingButton} from '@components/buttons/FloatingButton';
import {EmptyState} from '@components/feedback/EmptyState';
import {RecordList} from '@components/lists/RecordList';
import {MACHINE_CHECK_KINDS} from '@domain/machines/checks';
import {useCurrentUser} from '@hooks/useCurrentUser';
import {useFormat} from '@hooks/useFormat';
import {KIND_APPEARANCES} from './appearances';
import {ArchivedChecksNote} from './ArchivedChecksNote';
import {ChecklistRunRow} from './ChecklistRunRow';
import {DraftRows} from './DraftRows';
import {CHECKLIST_ROUTES} from './routes';
import {RunFilters} from './RunFilters';

const NO_FILTERS = {search: '', scope: 'all', projectId: ''};
const KINDS_BY_SCOPE = {checklists: 'checklist', machines: MACHINE_CHECK_KINDS};

/** The Safety tab's history of signed runs, under the user's drafts. */
export function ChecklistsSection() {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const user = useCurrentUser();
  const {formatDayTitle} = useFormat();
  const [filters, setFilters] = useState(NO_FILTERS);
  const {search, scope, projectId} = filters;
  const emptyKey = scope !== 'all' || projectId ? 'noMatches' : 'empty';
  return (
    <>
      <RecordList
        isGrouped
        query={{
          entity: 'checklistRun',
          status: 'submitted',
          userId: scope === 'own' ? user.id : undefined,
          kind: KINDS_BY_SCOPE[scope],
          projectId: projectId || undefined,
          search,
          isDescending: true,
        }}
        header={
          <>
            <RunFilters filters={filters} onChange={setFilters} />
            {search ? null : <DraftRows />}
          </>
        }
        getSectionTitle={run => formatDayTitle(run.submittedAt)}
        renderItem={run => <ChecklistRunRow isDateHidden run={run} />}
        footer={scope === 'checklists' ? null : <ArchivedChecksNote />}
        empty={
          <EmptyState
            {...KIND_APPEARANCES.checklist}
            title={t(`checklists.${emptyKey}.title`)}
            message={t(`checklists.${emptyKey}.message`)}
          />
        }
      />
      <FloatingButton
        label={t('checklists.start')}
        onPress={() => navigation.navigate(CHECKLIST_ROUTES.start, {projectId})}
      />
    </>
  );
}
