import {TAB_ROUTES} from '@navigation/routes';
import {SafetyScreen} from './SafetyScreen';

/** @type {import('@navigation/features').Feature} */
export const safetyFeature = {
  tab: {
    route: TAB_ROUTES.safety,
    labelKey: 'safety.title',
    icon: 'shield-check-outline',
    activeIcon: 'shield-check',
    Component: SafetyScreen,
  },
};
