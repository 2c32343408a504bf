import {useTranslation} from 'react-i18next';
import {Card} from '@components/cards/Card';
import {BarChart} from '@components/charts/BarChart';
import {Row} from '@components/layout/Stack';
import {Figure} from '@components/text/Figure';
import {Icon} from '@components/text/Icon';
import {listDates} from '@domain/calendar';
import {getEntryDate} from '@domain/time/entries';
import {getContractMinutes} from '@domain/time/overtime';
import {summarizeEntries} from '@domain/time/summary';
import {useFormat} from '@hooks/useFormat';
import {useNow, useToday} from '@hooks/useNow';
import {useTheme} from '@providers/ThemeProvider';
import {useBankBalanceQuery} from '@redux/time/queries';
import {formatDuration, formatSignedDuration} from '@translations/formatters';
import {WeekStepper} from './WeekStepper';

export function WeekCard({user, week, entries, onMove}) {
  const {t} = useTranslation();
  const {colors} = useTheme();
  const {formatDate} = useFormat();
  const now = useNow();
  const today = useToday();
  const {data: balanceMin = 0} = useBankBalanceQuery(user.id);
  const totals = summarizeEntries(entries, now);

  const bars = listDates(week.firstDate, week.lastDate).map(date => {
    const dayEntries = entries.filter(entry => getEntryDate(entry) === date);
    const {workedMin, overtimeMin, absenceMin} = summarizeEntries(
      dayEntries,
      now,
    );
    return {
      key: date,
      label: formatDate(date, 'weekdayInitial').toUpperCase(),
      description: `${formatDate(date, 'weekday')}: ${formatDuration(workedMin)}`,
      isCurrent: date === today,
      segments: [
        {value: absenceMin, color: colors.outline},
        {value: workedMin - overtimeMin, color: colors.chartBar},
        {value: overtimeMin, color: colors.chartHighlight},
      ],
    };
  });

  return (
    <Card>
      <WeekStepper week={week} onMove={onMove} />
      <BarChart
        bars={bars}
        minScale={getContractMinutes(user, week.firstDate)}
      />
      <Row wraps>
        <Figure
          label={t('time.worked')}
          value={formatDuration(totals.workedMin)}
        />
        <Figure
          label={
            <>
              <Icon name="circle" size={10} color="chartHighlight" />{' '}
              {t('time.overtime')}
            </>
          }
          value={formatDuration(totals.overtimeMin)}
        />
        <Figure
          label={t('time.bank')}
          value={formatSignedDuration(balanceMin)}
        />
      </Row>
    </Card>
  );
}
