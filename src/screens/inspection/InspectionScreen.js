import {useTranslation} from 'react-i18next';
import {EmptyState} from '@components/feedback/EmptyState';
import {QueryBoundary} from '@components/feedback/QueryBoundary';
import {Skeleton} from '@components/feedback/Skeleton';
import {Screen} from '@components/layout/Screen';
import {useDefaultProjectId} from '@hooks/useDefaultProjectId';
import {useRecordsQuery} from '@redux/records';
import {PROJECT_ROUTES} from '@screens/projects/routes';
import {INSPECTION_APPEARANCE} from './appearances';
import {InspectionView} from './InspectionView';

/** Finished projects are offered too, since their crew lists can still be asked for. */
export function InspectionScreen({navigation, route}) {
  const {t} = useTranslation();
  const projectsQuery = useRecordsQuery({entity: 'project'});
  const defaultProjectId = useDefaultProjectId();

  const renderContent = projects => {
    if (defaultProjectId === undefined) {
      return <Skeleton />;
    }
    if (projects.length === 0) {
      return (
        <EmptyState
          {...INSPECTION_APPEARANCE}
          title={t('inspection.noProjects')}
          message={t('inspection.noProjectsHint')}
          action={{
            label: t('inspection.addProject'),
            icon: 'plus',
            onPress: () => navigation.navigate(PROJECT_ROUTES.form, {}),
          }}
        />
      );
    }
    const firstProject =
      projects.find(({status}) => status === 'active') ?? projects[0];
    return (
      <InspectionView
        projects={projects}
        initialProjectId={
          route.params?.projectId || defaultProjectId || firstProject.id
        }
      />
    );
  };
  return (
    <Screen title={t('inspection.title')}>
      <QueryBoundary query={projectsQuery}>{renderContent}</QueryBoundary>
    </Screen>
  );
}
