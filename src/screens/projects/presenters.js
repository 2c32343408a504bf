import {useTranslation} from 'react-i18next';
import {getProjectLabel} from '@domain/projects';
import {useRecord} from '@redux/records';
import {PROJECT_APPEARANCE} from './appearances';
import {PROJECT_ROUTES} from './routes';

function useProjectDescription(project) {
  const {t} = useTranslation();
  return {
    title: getProjectLabel(project),
    subtitle: t('common.project'),
    details: [project.address, t(`projects.statuses.${project.status}`)],
  };
}

function useJobDescription(job) {
  const {t} = useTranslation();
  return {
    title: job.title,
    subtitle: getProjectLabel(useRecord('project', job.projectId)),
    details: [t(`projects.jobStatuses.${job.status}`)],
  };
}

/** @type {Record<string, import('@navigation/features').RecordPresenter>} */
export const PROJECT_PRESENTERS = {
  project: {
    ...PROJECT_APPEARANCE,
    useDescription: useProjectDescription,
    getEditDestination: project => [
      PROJECT_ROUTES.form,
      {projectId: project.id},
    ],
  },
  job: {
    ...PROJECT_APPEARANCE,
    useDescription: useJobDescription,
    getEditDestination: job => [
      PROJECT_ROUTES.detail,
      {projectId: job.projectId},
    ],
  },
};
