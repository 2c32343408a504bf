import {getTabDestination, TAB_ROUTES} from '@navigation/routes';
import {AssignedPhotoDownloader} from './AssignedPhotoDownloader';
import {assignedSource, unassignedSource} from './attentionSources';
import {DeviationScreen} from './detail/DeviationScreen';
import {ClosingScreen} from './forms/ClosingScreen';
import {CommentScreen} from './forms/CommentScreen';
import {FollowUpScreen} from './forms/FollowUpScreen';
import {ReportScreen} from './forms/ReportScreen';
import {OverviewScreen} from './overview/OverviewScreen';
import {commentPresenter, deviationPresenter} from './presenters';
import {ReportAction} from './ReportAction';
import {DEVIATION_ROUTES} from './routes';

/** @type {import('@navigation/features').Feature} */
export const deviationsFeature = {
  screens: {
    [DEVIATION_ROUTES.form]: ReportScreen,
    [DEVIATION_ROUTES.detail]: DeviationScreen,
    [DEVIATION_ROUTES.followUp]: FollowUpScreen,
    [DEVIATION_ROUTES.closing]: ClosingScreen,
    [DEVIATION_ROUTES.comment]: CommentScreen,
    [DEVIATION_ROUTES.overview]: OverviewScreen,
  },
  tiles: [
    {
      labelKey: 'safety.sections.deviations',
      icon: 'alert-outline',
      accent: 'deviations',
      destination: getTabDestination(TAB_ROUTES.safety, {
        section: 'deviations',
      }),
      section: 'modules',
      isOnHome: true,
    },
    {
      labelKey: 'safetyOverview.title',
      icon: 'chart-bar',
      accent: 'deviations',
      destination: [DEVIATION_ROUTES.overview],
      section: 'administration',
      minimumRole: 'supervisor',
    },
  ],
  backgroundTasks: [AssignedPhotoDownloader],
  homeActions: [ReportAction],
  attentionSources: [assignedSource, unassignedSource],
  recordPresenters: {
    deviation: deviationPresenter,
    deviationEvent: commentPresenter,
  },
};
