import {useTranslation} from 'react-i18next';
import {FilterBanner} from '@components/feedback/FilterBanner';
import {FilterChips} from '@components/inputs/FilterChips';
import {
  DEVIATION_STATUSES,
  UNRESOLVED_STATUSES,
} from '@domain/deviations/deviation';
import {getProjectLabel} from '@domain/projects';
import {isBlank, joinTexts} from '@domain/text';
import {useStatusCountsQuery} from '@redux/deviations/queries';
import {useRecord} from '@redux/records';

/** The counts show where the matches of `query` are. Closed deviations are counted only in a search. */
export function StatusChoice({query, value, onChange}) {
  const {t} = useTranslation();
  const {data: counts = {}} = useStatusCountsQuery({
    ...query,
    status: isBlank(query.search) ? UNRESOLVED_STATUSES : DEVIATION_STATUSES,
  });
  return (
    <FilterChips
      label={t('common.status')}
      options={DEVIATION_STATUSES.map(status => ({
        value: status,
        label: t(`deviations.statusFilters.${status}`),
        count: counts[status],
      }))}
      value={value}
      onChange={onChange}
    />
  );
}

export function ActiveFilterBanner({filter, onClear}) {
  const {t} = useTranslation();
  const parts = [
    filter.scope && t(`deviations.scopes.${filter.scope}`),
    filter.type && t(`deviations.types.${filter.type}`),
    getProjectLabel(useRecord('project', filter.projectId)),
  ];
  return <FilterBanner description={joinTexts(parts)} onClear={onClear} />;
}
