import {useTranslation} from 'react-i18next';
import {Banner} from '@components/feedback/Banner';
import {getOsloTime} from '@domain/calendar';
import {listNewFlags} from '@domain/time/limits';
import {useFormat} from '@hooks/useFormat';
import {useNow} from '@hooks/useNow';
import {useForecastQuery} from '@redux/time/queries';
import {FlagsBanner} from './FlagsBanner';

/** Warns the user of the limits that they are about to break, apart from `shownFlags`. */
export function ForecastBanner({isClockingIn, shownFlags = []}) {
  const {t} = useTranslation();
  const {formatRelativeDateTime} = useFormat();
  const {data: forecast} = useForecastQuery({now: useNow(), isClockingIn});
  if (!forecast) {
    return null;
  }
  const {flags, plannedEnd, restEnd} = forecast;
  return (
    <>
      <FlagsBanner
        flags={listNewFlags(flags, shownFlags)}
        heading={
          plannedEnd &&
          t('limits.ifWorkingUntil', {time: getOsloTime(plannedEnd)})
        }
      />
      {restEnd && (
        <Banner
          tone="info"
          icon="sleep"
          message={t('limits.restUntil', {
            time: formatRelativeDateTime(restEnd),
          })}
        />
      )}
    </>
  );
}
