import {useTranslation} from 'react-i18next';
import {Button} from '@components/buttons/Button';
import {AppText} from '@components/text/AppText';
import {TimesheetList} from './TimesheetList';
import {WeekStepper} from './WeekStepper';
import {WeekSummary} from './WeekSummary';

/** One user's week with its chart. Other props go to `TimesheetList`. */
export function WeekView({week, onMove, onAddEntry, ...listProps}) {
  const {t} = useTranslation();
  return (
    <TimesheetList
      stepper={<WeekStepper week={week} onMove={onMove} />}
      Summary={WeekSummary}
      dayStyle="weekday"
      empty={
        <>
          <AppText color="muted" align="center">
            {t('time.noEntries')}
          </AppText>
          {onAddEntry && (
            <Button
              variant="text"
              icon="plus"
              label={t('time.addManually')}
              onPress={onAddEntry}
            />
          )}
        </>
      }
      {...listProps}
    />
  );
}
