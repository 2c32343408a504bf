import {PROJECT_APPEARANCE} from './appearances';
import {PROJECT_PRESENTERS} from './presenters';
import {ProjectFormScreen} from './ProjectFormScreen';
import {ProjectScreen} from './ProjectScreen';
import {ProjectsScreen} from './ProjectsScreen';
import {PROJECT_ROUTES} from './routes';

/** @type {import('@navigation/features').Feature} */
export const projectsFeature = {
  screens: {
    [PROJECT_ROUTES.list]: ProjectsScreen,
    [PROJECT_ROUTES.detail]: ProjectScreen,
    [PROJECT_ROUTES.form]: ProjectFormScreen,
  },
  tiles: [
    {
      ...PROJECT_APPEARANCE,
      labelKey: 'projects.title',
      destination: [PROJECT_ROUTES.list],
      section: 'administration',
      minimumRole: 'supervisor',
    },
  ],
  recordPresenters: PROJECT_PRESENTERS,
};
