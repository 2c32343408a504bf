import {BriefingScreen} from './checkIn/BriefingScreen';
import {CheckInScreen} from './checkIn/CheckInScreen';
import {PresenceCard} from './checkIn/PresenceCard';
import {AddPersonScreen} from './presence/AddPersonScreen';
import {GuestFormScreen} from './presence/GuestFormScreen';
import {overlongStaySource} from './presence/overlongStaySource';
import {SiteScreen} from './presence/SiteScreen';
import {StayScreen} from './presence/StayScreen';
import {sitePresenters} from './presenters';
import {SiteCodeScreen} from './register/SiteCodeScreen';
import {SiteFormScreen} from './register/SiteFormScreen';
import {SitesScreen} from './register/SitesScreen';
import {RollCallResultScreen} from './rollCall/RollCallResultScreen';
import {RollCallScreen} from './rollCall/RollCallScreen';
import {SITE_ROUTES} from './routes';
import {ScanScreen} from './scan/ScanScreen';
import {ScanAction} from './ScanButton';

/** @type {import('@navigation/features').Feature} */
export const sitesFeature = {
  screens: {
    [SITE_ROUTES.scan]: ScanScreen,
    [SITE_ROUTES.checkIn]: CheckInScreen,
    [SITE_ROUTES.briefing]: BriefingScreen,
    [SITE_ROUTES.stay]: StayScreen,
    [SITE_ROUTES.list]: SitesScreen,
    [SITE_ROUTES.detail]: SiteScreen,
    [SITE_ROUTES.form]: SiteFormScreen,
    [SITE_ROUTES.code]: SiteCodeScreen,
    [SITE_ROUTES.addPerson]: AddPersonScreen,
    [SITE_ROUTES.guestForm]: GuestFormScreen,
    [SITE_ROUTES.rollCall]: RollCallScreen,
    [SITE_ROUTES.rollCallResult]: RollCallResultScreen,
  },
  tiles: [
    {
      labelKey: 'sites.checkIn.title',
      icon: 'map-marker-check-outline',
      accent: 'sites',
      destination: [SITE_ROUTES.checkIn],
      section: 'modules',
      isOnHome: true,
    },
    {
      labelKey: 'sites.title',
      icon: 'map-marker-multiple-outline',
      accent: 'sites',
      destination: [SITE_ROUTES.list],
      section: 'administration',
      minimumRole: 'supervisor',
    },
  ],
  homeActions: [ScanAction],
  homeSections: [PresenceCard],
  attentionSources: [overlongStaySource],
  recordPresenters: sitePresenters,
};
