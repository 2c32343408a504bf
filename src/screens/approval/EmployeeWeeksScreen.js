import {skipToken} from '@reduxjs/toolkit/query/react';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {Card} from '@components/cards/Card';
import {EmptyState} from '@components/feedback/EmptyState';
import {QueryBoundary} from '@components/feedback/QueryBoundary';
import {SearchInput} from '@components/inputs/SearchInput';
import {Screen} from '@components/layout/Screen';
import {UnderlineTabs} from '@components/layout/UnderlineTabs';
import {RecordList} from '@components/lists/RecordList';
import {isArchivedDate} from '@domain/retention';
import {useToday} from '@hooks/useNow';
import {useMissingUserIdsQuery} from '@redux/approval/queries';
import {useArchiveQuery} from '@redux/archive';
import {useSelectedWeek} from '@screens/time/useSelectedWeek';
import {WeekStepper} from '@screens/time/WeekStepper';
import {EmployeeWeekRow} from './EmployeeWeekRow';

/** A week that the phone does not keep is fetched first, or everyone would appear to be missing. */
function useMissingUserIds(week) {
  const isArchived = isArchivedDate(week.firstDate, useToday());
  const archiveQuery = useArchiveQuery(
    isArchived && {entity: 'timeEntry', ...week},
  );
  const {isComplete} = archiveQuery;
  const query = useMissingUserIdsQuery(isComplete ? week : skipToken);
  return isComplete ? query : archiveQuery;
}

/** Each employee's status in one week. */
export function EmployeeWeeksScreen({navigation, route}) {
  const {t} = useTranslation();
  const section = route.params?.section ?? 'all';
  const {week, moveWeek} = useSelectedWeek();
  const [search, setSearch] = useState('');
  const query = useMissingUserIds(week);
  const missingIds = query.data;
  // The list stays empty until the week is on the phone, and shows the state of `query` instead.
  const filters = missingIds
    ? {id: section === 'missing' ? missingIds : undefined, search}
    : {id: []};
  const empty = (
    <EmptyState
      icon="check-all"
      accent="checklists"
      title={t('approval.noneMissing', {number: week.number})}
    />
  );
  return (
    <Screen
      title={t('approval.employees')}
      tabs={
        <UnderlineTabs
          tabs={[
            {value: 'missing', label: t('approval.missing')},
            {value: 'all', label: t('approval.everyone')},
          ]}
          value={section}
          onChange={value => navigation.setParams({section: value})}
        />
      }>
      <RecordList
        isGrouped
        query={{entity: 'user', ...filters}}
        renderItem={employee => (
          <EmployeeWeekRow employee={employee} week={week} />
        )}
        header={
          <>
            <Card>
              <WeekStepper week={week} onMove={moveWeek} />
            </Card>
            <SearchInput
              placeholder={t('common.searchEmployees')}
              value={search}
              onChangeText={setSearch}
            />
          </>
        }
        empty={<QueryBoundary query={query}>{() => empty}</QueryBoundary>}
      />
    </Screen>
  );
}
