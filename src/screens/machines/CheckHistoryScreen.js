import {useTranslation} from 'react-i18next';
import {DateStamp} from '@components/cards/DateStamp';
import {EmptyState} from '@components/feedback/EmptyState';
import {Screen} from '@components/layout/Screen';
import {RecordList} from '@components/lists/RecordList';
import {getOsloDate} from '@domain/calendar';
import {useFormat} from '@hooks/useFormat';
import {ArchivedChecksNote} from '@screens/checklists/ArchivedChecksNote';
import {ChecklistRunRow} from '@screens/checklists/ChecklistRunRow';
import {capitalizeText} from '@translations/formatters';
import {MachineBoundary} from './MachineBoundary';

export function CheckHistoryScreen() {
  const {t} = useTranslation();
  const {formatDate} = useFormat();
  return (
    <MachineBoundary>
      {machine => (
        <Screen overline={machine.name} title={t('machines.history.title')}>
          <RecordList
            isGrouped
            query={{
              entity: 'checklistRun',
              parentId: machine.id,
              status: 'submitted',
              isDescending: true,
            }}
            getSectionTitle={run =>
              capitalizeText(
                formatDate(getOsloDate(run.submittedAt), 'monthYear'),
              )
            }
            renderItem={run => (
              <ChecklistRunRow
                isDateHidden
                isTargetHidden
                run={run}
                leading={<DateStamp date={getOsloDate(run.submittedAt)} />}
              />
            )}
            footer={<ArchivedChecksNote machineId={machine.id} />}
            empty={
              <EmptyState
                icon="clipboard-check-outline"
                accent="checklists"
                title={t('machines.history.empty')}
                message={t('machines.history.emptyHint')}
              />
            }
          />
        </Screen>
      )}
    </MachineBoundary>
  );
}
