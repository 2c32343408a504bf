import {useNavigation} from '@react-navigation/native';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {FloatingButton} from '@components/buttons/FloatingButton';
import {IconButton} from '@components/buttons/IconButton';
import {EmptyState} from '@components/feedback/EmptyState';
import {SearchInput} from '@components/inputs/SearchInput';
import {Row, Stack} from '@components/layout/Stack';
import {RecordList} from '@components/lists/RecordList';
import {useCurrentUser} from '@hooks/useCurrentUser';
import {useFormat} from '@hooks/useFormat';
import {DEVIATION_ROUTES} from '../routes';
import {DeviationCard} from './DeviationCard';
import {buildFilterQuery, EMPTY_FILTER, isFilterActive} from './filter';
import {FilterSheet} from './FilterSheet';
import {ActiveFilterBanner, StatusChoice} from './ListControls';

function EmptyList({status, isFiltered}) {
  const {t} = useTranslation();
  return (
    <EmptyState
      icon={isFiltered ? 'filter-variant' : 'shield-check-outline'}
      accent={isFiltered ? 'administration' : 'checklists'}
      title={t(`deviations.emptyTitles.${status}`)}
      message={t(`deviations.emptyHints.${isFiltered ? 'filtered' : status}`)}
    />
  );
}

export function DeviationsSection() {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const user = useCurrentUser();
  const {formatDayTitle} = useFormat();
  const [status, setStatus] = useState('open');
  const [search, setSearch] = useState('');
  const [filter, setFilter] = useState(EMPTY_FILTER);
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  const isFiltered = isFilterActive(filter);
  const query = {...buildFilterQuery(filter, user.id), search};

  // The list is reset so that it shows the new report when the form closes.
  const openReportForm = () => {
    setStatus('open');
    setSearch('');
    setFilter(EMPTY_FILTER);
    navigation.navigate(DEVIATION_ROUTES.form);
  };
  return (
    <>
      <RecordList
        query={{...query, status, isDescending: true}}
        renderItem={deviation => <DeviationCard deviation={deviation} />}
        getSectionTitle={({occurredAt}) => formatDayTitle(occurredAt)}
        header={
          <>
            <Row gap="xs">
              <Stack isFlexible>
                <SearchInput
                  placeholder={t('deviations.search')}
                  value={search}
                  onChangeText={setSearch}
                />
              </Stack>
              <IconButton
                icon="filter-variant"
                color={isFiltered ? 'link' : 'text'}
                label={t('deviations.filter')}
                onPress={() => setIsSheetVisible(true)}
              />
            </Row>
            <StatusChoice query={query} value={status} onChange={setStatus} />
            {isFiltered && (
              <ActiveFilterBanner
                filter={filter}
                onClear={() => setFilter(EMPTY_FILTER)}
              />
            )}
          </>
        }
        empty={<EmptyList status={status} isFiltered={isFiltered} />}
      />
      <FloatingButton label={t('deviations.report')} onPress={openReportForm} />
      <FilterSheet
        isVisible={isSheetVisible}
        filter={filter}
        onChange={setFilter}
        onClose={() => setIsSheetVisible(false)}
      />
    </>
  );
}
