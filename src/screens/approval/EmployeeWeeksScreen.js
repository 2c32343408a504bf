import {skipToken} from '@reduxjs/toolkit/query/react';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {Card} from '@components/cards/Card';
import {EmptyState, NoSearchResults} from '@components/feedback/EmptyState';
import {QueryBoundary} from '@components/feedback/QueryBoundary';
import {SearchInput} from '@components/inputs/SearchInput';
import {Screen} from '@components/layout/Screen';
import {UnderlineTabs} from '@components/layout/UnderlineTabs';
import {VirtualList} from '@components/lists/VirtualList';
import {isArchivedDate} from '@domain/retention';
import {isBlank, matchesSearch} from '@domain/text';
import {useToday} from '@hooks/useNow';
import {useEmployeeWeeksQuery} from '@redux/approval/queries';
import {useArchiveQuery} from '@redux/archive';
import {useSelectedWeek} from '@screens/time/useSelectedWeek';
import {WeekStepper} from '@screens/time/WeekStepper';
import {EmployeeWeekRow} from './EmployeeWeekRow';

/** A week that the phone does not keep is fetched first, or everyone would appear to be missing. */
function useEmployeeWeeks(week) {
  const isArchived = isArchivedDate(week.firstDate, useToday());
  const archiveQuery = useArchiveQuery(
    isArchived ? {entity: 'timeEntry', ...week} : skipToken,
  );
  const isWaiting = isArchived && archiveQuery.currentData === undefined;
  const query = useEmployeeWeeksQuery(isWaiting ? skipToken : week);
  return isWaiting ? {...archiveQuery, data: undefined} : query;
}

/** Each employee's status in one week. */
export function EmployeeWeeksScreen({navigation, route}) {
  const {t} = useTranslation();
  const section = route.params?.section ?? 'all';
  const {week, moveWeek} = useSelectedWeek();
  const [search, setSearch] = useState('');
  const query = useEmployeeWeeks(week);
  const employees = (query.data ?? []).filter(
    ({name, isMissing}) =>
      (section === 'all' || isMissing) && matchesSearch(search, name),
  );
  const empty = isBlank(search) ? (
    <EmptyState
      icon="check-all"
      accent="checklists"
      title={t('approval.noneMissing', {number: week.number})}
    />
  ) : (
    <NoSearchResults />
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
      <VirtualList
        isGrouped
        items={employees}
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
