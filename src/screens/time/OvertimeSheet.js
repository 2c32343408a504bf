import {useTranslation} from 'react-i18next';
import {BottomSheet} from '@components/bottomSheets/BottomSheet';
import {Banner} from '@components/feedback/Banner';
import {AppText} from '@components/text/AppText';
import {hasOvertime} from '@domain/time/overtime';
import {OvertimeCalculation} from './OvertimeCalculation';

/** Explains the overtime of each day of a week's timesheet. Other props go to `BottomSheet`. */
export function OvertimeSheet({timesheet: {user, days}, ...sheetProps}) {
  const {t} = useTranslation();
  const overtimeDays = days.filter(day => hasOvertime(user, day));
  return (
    <BottomSheet title={t('overtime.title')} {...sheetProps}>
      {overtimeDays.length === 0 && (
        <Banner tone="neutral" message={t('overtime.none')} />
      )}
      {overtimeDays.map(day => (
        <OvertimeCalculation key={day.date} user={user} day={day} />
      ))}
      <AppText variant="caption" color="muted">
        {t('overtime.explanation')}
      </AppText>
    </BottomSheet>
  );
}
