import {useTranslation} from 'react-i18next';
import {formatStay} from '@domain/sites/checkIns';
import {formatCoordinates} from '@domain/sites/coordinates';
import {formatPersonField, PERSON_FIELDS} from '@domain/sites/crew';
import {describeOutcome} from '@domain/sites/rollCall';
import {joinTexts} from '@domain/text';
import {useFormat} from '@hooks/useFormat';
import {useToday} from '@hooks/useNow';
import {useRecord} from '@redux/records';
import {useStayQuery} from '@redux/sites/queries';
import {SITE_ROUTES} from './routes';

function useSiteDescription(site) {
  const {t} = useTranslation();
  return {
    title: site.name,
    subtitle: t('sites.site'),
    details: [
      site.address,
      site.clientName,
      `${formatCoordinates(site)} · ${site.radiusM} m`,
    ],
  };
}

function useGuestDescription(guest) {
  const {t} = useTranslation();
  const format = useFormat();
  return {
    title: guest.name,
    subtitle: t(`sites.kinds.${guest.kind}`),
    details: ['phone', ...PERSON_FIELDS].map(field =>
      formatPersonField(guest, field, format),
    ),
  };
}

function useCheckInDescription(checkIn) {
  const {t} = useTranslation();
  const times = formatStay(checkIn, useToday(), {t, format: useFormat()});
  const site = useRecord('site', checkIn.siteId);
  const person = useStayQuery(checkIn).currentData?.person;
  return {
    title: joinTexts([t('sites.checkIn.title'), site?.name], ', '),
    subtitle: joinTexts([person?.name, times]),
  };
}

function useRollCallDescription(rollCall) {
  const {t} = useTranslation();
  const site = useRecord('site', rollCall.siteId);
  return {
    title: joinTexts([t('sites.rollCall.title'), site?.name], ', '),
    subtitle: describeOutcome(t, rollCall).label,
  };
}

/** @type {Record<string, import('@navigation/features').RecordPresenter>} */
export const sitePresenters = {
  site: {
    icon: 'map-marker-outline',
    accent: 'sites',
    useDescription: useSiteDescription,
    getEditDestination: ({id}) => [SITE_ROUTES.form, {siteId: id}],
  },
  guest: {
    icon: 'badge-account-outline',
    accent: 'sites',
    useDescription: useGuestDescription,
    getEditDestination: ({id}) => [SITE_ROUTES.guestForm, {guestId: id}],
  },
  checkIn: {
    icon: 'map-marker-check-outline',
    accent: 'sites',
    useDescription: useCheckInDescription,
    getEditDestination: ({id}) => [SITE_ROUTES.stay, {checkInId: id}],
  },
  rollCall: {
    icon: 'bullhorn-outline',
    accent: 'sites',
    useDescription: useRollCallDescription,
  },
};
