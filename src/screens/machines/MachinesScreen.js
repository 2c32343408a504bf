import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {FloatingButton} from '@components/buttons/FloatingButton';
import {EmptyState} from '@components/feedback/EmptyState';
import {QueryBoundary} from '@components/feedback/QueryBoundary';
import {FilterChips} from '@components/inputs/FilterChips';
import {SearchInput} from '@components/inputs/SearchInput';
import {Screen} from '@components/layout/Screen';
import {RecordList} from '@components/lists/RecordList';
import {useCurrentUser, useHasRole} from '@hooks/useCurrentUser';
import {useToday} from '@hooks/useNow';
import {useMachineStatusesQuery} from '@redux/machines/queries';
import {MachineRow} from './MachineRow';
import {MACHINE_ROUTES} from './routes';

const STATUSES_BY_FILTER = {
  outOfService: ['outOfService'],
  overdue: ['overdue', 'uninspected'],
  due: ['due', 'overdue'],
};

/** Returns `{value, query, count?}` for each filter that the user has. */
function useFilters(statusesById) {
  const user = useCurrentUser();
  const isSupervisor = useHasRole('supervisor');
  return [
    {value: 'all', query: {status: 'active'}},
    {value: 'mine', query: {status: 'active', assigneeId: user.id}},
    ...Object.entries(STATUSES_BY_FILTER).map(([value, statuses]) => {
      const ids = Object.keys(statusesById).filter(id =>
        statuses.includes(statusesById[id]),
      );
      return {value, query: {id: ids}, count: ids.length};
    }),
    ...(isSupervisor ? [{value: 'archived', query: {status: 'archived'}}] : []),
  ];
}

function MachineList({statusesById}) {
  const {t} = useTranslation();
  const filters = useFilters(statusesById);
  const [search, setSearch] = useState('');
  const [filterValue, setFilterValue] = useState('all');
  const filter = filters.find(({value}) => value === filterValue) ?? filters[0];
  return (
    <RecordList
      isGrouped
      query={{entity: 'machine', search, ...filter.query}}
      header={
        <>
          <SearchInput
            placeholder={t('machines.search')}
            value={search}
            onChangeText={setSearch}
          />
          <FilterChips
            label={t('common.status')}
            options={filters.map(({value, count}) => ({
              value,
              count,
              label: t(`machines.filters.${value}.label`),
            }))}
            value={filter.value}
            onChange={setFilterValue}
          />
        </>
      }
      renderItem={machine => (
        <MachineRow machine={machine} knownStatus={statusesById[machine.id]} />
      )}
      empty={
        <EmptyState
          icon="excavator"
          accent="machines"
          title={t(`machines.filters.${filter.value}.empty`)}
          message={t(`machines.filters.${filter.value}.hint`)}
        />
      }
    />
  );
}

export function MachinesScreen({navigation}) {
  const {t} = useTranslation();
  const isSupervisor = useHasRole('supervisor');
  const statusesQuery = useMachineStatusesQuery(useToday());
  return (
    <Screen title={t('machines.title')}>
      <QueryBoundary query={statusesQuery}>
        {statusesById => <MachineList statusesById={statusesById} />}
      </QueryBoundary>
      {isSupervisor && (
        <FloatingButton
          label={t('machines.new')}
          onPress={() => navigation.navigate(MACHINE_ROUTES.form, {})}
        />
      )}
    </Screen>
  );
}
