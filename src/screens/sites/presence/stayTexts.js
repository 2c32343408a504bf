import {useTranslation} from 'react-i18next';
import {getOsloDate, getOsloTime} from '@domain/calendar';
import {useFormat} from '@hooks/useFormat';
import {useToday} from '@hooks/useNow';

export function describeMethod(t, {method, registeredById}) {
  return t(`sites.methods.${registeredById ? 'supervisor' : method}`);
}

/** Names the crew list's `fields` that have no value. */
export function describeMissingFields(t, fields) {
  return t('sites.crew.missingFields', {
    fields: fields.map(field => t(`sites.fields.${field}`)).join(', '),
  });
}

/** Returns `In 06:58`, with the day unless it is today. Without `inAt` it reports that there is no check-in. */
export function useArrivalText(inAt) {
  const {t} = useTranslation();
  const {formatRelativeDate} = useFormat();
  const today = useToday();
  if (!inAt) {
    return t('sites.rollCall.notCheckedIn');
  }
  const date = getOsloDate(inAt);
  const day = date === today ? '' : `${formatRelativeDate(date)} `;
  return t('sites.now.inAt', {time: day + getOsloTime(inAt)});
}
