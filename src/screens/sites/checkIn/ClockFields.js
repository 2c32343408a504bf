import {useFormikContext} from 'formik';
import {useTranslation} from 'react-i18next';
import {RowGroup} from '@components/cards/RowGroup';
import {Banner} from '@components/feedback/Banner';
import {CheckboxField} from '@components/forms/CheckboxField';
import {getProjectLabel} from '@domain/projects';
import {ForecastBanner} from '@screens/time/ForecastBanner';
import {JobField} from '@screens/time/JobField';

export function canStartClock(clockAction) {
  return clockAction === 'start' || clockAction === 'switch';
}

/** The choice to start the clock with a check-in, or the reason that there is none. */
export function ClockFields({clockAction, project}) {
  const {t} = useTranslation();
  const {startsClock} = useFormikContext().values;
  const text = t(`sites.checkIn.clock.${clockAction}`);
  if (!canStartClock(clockAction)) {
    return (
      <Banner
        tone={clockAction === 'running' ? 'info' : 'warning'}
        icon="clock-outline"
        message={text}
      />
    );
  }
  return (
    <>
      <RowGroup>
        <CheckboxField
          name="startsClock"
          label={text}
          hint={getProjectLabel(project)}
        />
      </RowGroup>
      {startsClock && clockAction === 'start' && (
        <ForecastBanner isClockingIn />
      )}
      {startsClock && <JobField />}
    </>
  );
}
