import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {AccentIcon} from '@components/cards/AccentIcon';
import {ListRow} from '@components/cards/ListRow';
import {EmptyState} from '@components/feedback/EmptyState';
import {SyncStateBadge} from '@components/feedback/SyncStateBadge';
import {SearchInput} from '@components/inputs/SearchInput';
import {Screen} from '@components/layout/Screen';
import {UnderlineTabs} from '@components/layout/UnderlineTabs';
import {RecordList} from '@components/lists/RecordList';
import {getProjectLabel, PROJECT_STATUSES} from '@domain/projects';
import {ListActions} from '@screens/administration/ListActions';
import {PROJECT_APPEARANCE} from './appearances';
import {PROJECT_ROUTES} from './routes';

export function ProjectsScreen({navigation}) {
  const {t} = useTranslation();
  const [status, setStatus] = useState('active');
  const [search, setSearch] = useState('');

  const renderProject = project => (
    <ListRow
      leading={<AccentIcon {...PROJECT_APPEARANCE} />}
      title={getProjectLabel(project)}
      subtitle={project.address}
      badges={
        project.syncState !== 'synced' && <SyncStateBadge record={project} />
      }
      onPress={() =>
        navigation.navigate(PROJECT_ROUTES.detail, {projectId: project.id})
      }
    />
  );
  return (
    <Screen
      title={t('projects.title')}
      tabs={
        <UnderlineTabs
          tabs={PROJECT_STATUSES.map(value => ({
            value,
            label: t(`projects.tabs.${value}`),
          }))}
          value={status}
          onChange={setStatus}
        />
      }
      footer={
        <ListActions
          entity="project"
          addLabel={t('projects.add')}
          onAdd={() => navigation.navigate(PROJECT_ROUTES.form)}
        />
      }>
      <RecordList
        isGrouped
        query={{entity: 'project', status, search}}
        renderItem={renderProject}
        header={
          <SearchInput
            value={search}
            onChangeText={setSearch}
            placeholder={t('common.searchProjects')}
          />
        }
        empty={
          <EmptyState
            {...PROJECT_APPEARANCE}
            title={t(`projects.empty.${status}`)}
            message={t(`projects.emptyHints.${status}`)}
          />
        }
      />
    </Screen>
  );
}
