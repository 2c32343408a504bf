import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {useDispatch} from 'react-redux';
import * as yup from 'yup';
import {Button} from '@components/buttons/Button';
import {DateField} from '@components/forms/DateField';
import {SubmitButton} from '@components/forms/Form';
import {FormSheet} from '@components/forms/FormSheet';
import {TimeField} from '@components/forms/TimeField';
import {AppText} from '@components/text/AppText';
import {getOsloDate, getOsloTime, toInstant} from '@domain/calendar';
import {isOverlong} from '@domain/sites/checkIns';
import {requiredText, timeOfDay} from '@domain/validation';
import {useFormat} from '@hooks/useFormat';
import {useNow} from '@hooks/useNow';
import {useToast} from '@providers/ToastProvider';
import {checkOutPerson} from '@redux/sites/checkIns';
import {useClockOutQuery} from '@redux/sites/queries';

const schema = yup.object({date: requiredText, time: timeOfDay.required()});

/** Asks when a forgotten stay ended, and suggests the time of that day's clock-out. */
function DepartureSheet({checkIn, onSubmit, onClosed}) {
  const {t} = useTranslation();
  const {formatRelativeDateTime} = useFormat();
  const {data: clockOut} = useClockOutQuery(checkIn);
  if (clockOut === undefined) {
    return null;
  }
  return (
    <FormSheet
      title={t('sites.checkOut.departureTitle')}
      initialValues={{
        date: getOsloDate(clockOut ?? checkIn.inAt),
        time: clockOut ? getOsloTime(clockOut) : '',
      }}
      schema={schema}
      onSubmit={({date, time}) => onSubmit(toInstant(date, time))}
      onClosed={onClosed}
      footer={<SubmitButton icon="logout" label={t('sites.checkOut.title')} />}>
      <AppText color="muted">
        {t('sites.checkOut.departureHint', {
          time: formatRelativeDateTime(checkIn.inAt),
        })}
      </AppText>
      <DateField name="date" label={t('common.date')} />
      <TimeField name="time" label={t('sites.checkOut.time')} />
    </FormSheet>
  );
}

/** Checks out with one tap, or asks for the time after 16 hours. Other props go to `Button`. */
export function CheckOutButton({checkIn, onCheckedOut, ...buttonProps}) {
  const {t} = useTranslation();
  const dispatch = useDispatch();
  const showToast = useToast();
  const now = useNow();
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  const saveCheckOut = async outAt => {
    await dispatch(checkOutPerson(checkIn.id, outAt));
    showToast(t('sites.checkOut.done'));
    onCheckedOut?.();
  };
  return (
    <>
      <Button
        icon="logout"
        label={t('sites.checkOut.title')}
        onPress={() =>
          isOverlong(checkIn, now) ? setIsSheetOpen(true) : saveCheckOut()
        }
        {...buttonProps}
      />
      {isSheetOpen && (
        <DepartureSheet
          checkIn={checkIn}
          onSubmit={saveCheckOut}
          onClosed={() => setIsSheetOpen(false)}
        />
      )}
    </>
  );
}
