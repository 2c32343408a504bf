import {useTranslation} from 'react-i18next';
import {Button} from '@components/buttons/Button';
import {ScreenFooter} from '@components/layout/ScreenFooter';
import {Row} from '@components/layout/Stack';
import {isInPeriod} from '@domain/calendar';
import {canSubmitEntry} from '@domain/time/weekStatus';
import {useCurrentUser} from '@hooks/useCurrentUser';
import {useToday} from '@hooks/useNow';
import {ForecastBanner} from './ForecastBanner';
import {SubmitWeekButton} from './SubmitWeekButton';
import {useClockControls} from './useClockControls';
import {useTimesheet} from './useTimesheet';
import {WeekView} from './WeekView';

export function OwnWeekView({week, onMove, onAddEntry}) {
  const {t} = useTranslation();
  const today = useToday();
  const {sheet, openClockIn} = useClockControls();
  const query = useTimesheet(useCurrentUser().id, week);
  const timesheet = query.data;
  const canSubmit = timesheet?.entries.some(canSubmitEntry);
  return (
    <>
      <WeekView
        query={query}
        week={week}
        onMove={onMove}
        onAddEntry={onAddEntry}
        notice={
          isInPeriod(today, week) && (
            <ForecastBanner shownFlags={timesheet?.flags} />
          )
        }
      />
      <ScreenFooter>
        <Row wraps>
          <Button
            isFlexible
            variant={canSubmit ? 'secondary' : 'primary'}
            icon="play"
            label={t('time.clockIn')}
            onPress={openClockIn}
          />
          {canSubmit && <SubmitWeekButton isFlexible timesheet={timesheet} />}
        </Row>
      </ScreenFooter>
      {sheet}
    </>
  );
}
