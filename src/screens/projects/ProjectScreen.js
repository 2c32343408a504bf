import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {IconButton} from '@components/buttons/IconButton';
import {RecordBoundary} from '@components/feedback/QueryBoundary';
import {Screen} from '@components/layout/Screen';
import {UnderlineTabs} from '@components/layout/UnderlineTabs';
import {ProjectDeviations} from './ProjectDeviations';
import {ProjectForms} from './ProjectForms';
import {ProjectHours} from './ProjectHours';
import {ProjectOverview} from './ProjectOverview';
import {PROJECT_ROUTES} from './routes';

const SECTIONS = {
  overview: ProjectOverview,
  hours: ProjectHours,
  deviations: ProjectDeviations,
  forms: ProjectForms,
};

/** The project page, for supervisors. */
export function ProjectScreen({navigation, route}) {
  const {t} = useTranslation();
  const {projectId} = route.params;
  const [section, setSection] = useState('overview');
  const Section = SECTIONS[section];
  return (
    <RecordBoundary entity="project" id={projectId} title={t('common.project')}>
      {project => (
        <Screen
          title={project.name}
          actions={
            <IconButton
              icon="pencil-outline"
              label={t('projects.edit')}
              onPress={() =>
                navigation.navigate(PROJECT_ROUTES.form, {projectId})
              }
            />
          }
          tabs={
            <UnderlineTabs
              tabs={Object.keys(SECTIONS).map(value => ({
                value,
                label: t(`projects.sections.${value}`),
              }))}
              value={section}
              onChange={setSection}
            />
          }>
          <Section project={project} onOpenSection={setSection} />
        </Screen>
      )}
    </RecordBoundary>
  );
}
