import {getTabDestination, TAB_ROUTES} from '@navigation/routes';
import {getDeviationDestination} from '@screens/deviations/routes';
import {SAFETY_FORM_ROUTES} from '@screens/safetyForms/routes';
import {TRIP_ROUTES} from '@screens/trips/routes';

/** The props of `AccentIcon` for each kind of notification. */
export const KIND_APPEARANCES = {
  deviationAssigned: {icon: 'alert-outline', accent: 'deviations'},
  sjaToSign: {icon: 'draw-pen', accent: 'safetyForms'},
  weekRejected: {icon: 'clock-alert-outline', accent: 'hours'},
  tripRejected: {icon: 'car-outline', accent: 'trips'},
};

/** @type {import('@navigation/features').Feature['notificationRoutes']} */
export const KIND_ROUTES = {
  deviationAssigned: getDeviationDestination,
  sjaToSign: formId => [SAFETY_FORM_ROUTES.detail, {formId}],
  weekRejected: date =>
    getTabDestination(TAB_ROUTES.hours, {section: 'week', date}),
  tripRejected: tripId => [TRIP_ROUTES.detail, {tripId}],
};
