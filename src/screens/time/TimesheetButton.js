import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {IconButton} from '@components/buttons/IconButton';
import {TIME_ROUTES} from './routes';

/** A header action that opens a user's timesheet for the month of `date`. */
export function TimesheetButton({userId, date}) {
  const {t} = useTranslation();
  const navigation = useNavigation();
  return (
    <IconButton
      icon="file-clock-outline"
      label={t('timesheet.title')}
      onPress={() => navigation.navigate(TIME_ROUTES.timesheet, {userId, date})}
    />
  );
}
