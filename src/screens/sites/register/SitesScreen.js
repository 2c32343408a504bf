import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {Button} from '@components/buttons/Button';
import {EmptyState} from '@components/feedback/EmptyState';
import {QueryBoundary} from '@components/feedback/QueryBoundary';
import {StatusBadge} from '@components/feedback/StatusBadge';
import {SyncStateBadge} from '@components/feedback/SyncStateBadge';
import {SearchInput} from '@components/inputs/SearchInput';
import {Screen} from '@components/layout/Screen';
import {UnderlineTabs} from '@components/layout/UnderlineTabs';
import {RecordList} from '@components/lists/RecordList';
import {useRecordsQuery} from '@redux/records';
import {useHeadcountsQuery} from '@redux/sites/queries';
import {NoSites} from '../NoSites';
import {SITE_ROUTES} from '../routes';
import {SiteRow} from '../SiteRow';

const PROJECT_STATUSES = {
  active: ['active'],
  finished: ['completed', 'archived'],
};

function SiteBadges({site}) {
  const {t} = useTranslation();
  const headcount = useHeadcountsQuery().data?.[site.id] ?? 0;
  return (
    <>
      <StatusBadge
        tone={headcount > 0 ? 'success' : 'neutral'}
        icon="account-hard-hat-outline"
        label={t('sites.headcount', {headcount})}
      />
      <SyncStateBadge record={site} />
    </>
  );
}

function NoFinishedSites() {
  const {t} = useTranslation();
  return (
    <EmptyState
      icon="archive-outline"
      accent="sites"
      title={t('sites.noFinishedTitle')}
      message={t('sites.noFinishedHint')}
    />
  );
}

export function SitesScreen({navigation}) {
  const {t} = useTranslation();
  const [section, setSection] = useState('active');
  const [search, setSearch] = useState('');
  const projectsQuery = useRecordsQuery({
    entity: 'project',
    status: PROJECT_STATUSES[section],
  });
  return (
    <Screen
      title={t('sites.title')}
      tabs={
        <UnderlineTabs
          tabs={Object.keys(PROJECT_STATUSES).map(value => ({
            value,
            label: t(`sites.tabs.${value}`),
          }))}
          value={section}
          onChange={setSection}
        />
      }
      footer={
        <Button
          icon="plus"
          label={t('sites.add')}
          onPress={() => navigation.navigate(SITE_ROUTES.form)}
        />
      }>
      <QueryBoundary query={projectsQuery}>
        {projects => (
          <RecordList
            isGrouped
            query={{
              entity: 'site',
              projectId: projects.map(project => project.id),
              search,
            }}
            header={
              <SearchInput
                value={search}
                onChangeText={setSearch}
                placeholder={t('sites.search')}
              />
            }
            renderItem={site => (
              <SiteRow site={site} badges={<SiteBadges site={site} />} />
            )}
            empty={
              section === 'active' ? (
                <NoSites isActionHidden />
              ) : (
                <NoFinishedSites />
              )
            }
          />
        )}
      </QueryBoundary>
    </Screen>
  );
}
