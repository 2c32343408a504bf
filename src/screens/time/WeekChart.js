import {BarChart} from '@components/charts/BarChart';
import {listDates} from '@domain/calendar';
import {getEntryDate} from '@domain/time/entries';
import {getContractMinutes} from '@domain/time/overtime';
import {summarizeEntries} from '@domain/time/summary';
import {useFormat} from '@hooks/useFormat';
import {useNow, useToday} from '@hooks/useNow';
import {useTheme} from '@providers/ThemeProvider';
import {formatDuration} from '@translations/formatters';

export function WeekChart({timesheet: {user, period, entries}}) {
  const {colors} = useTheme();
  const {formatDate} = useFormat();
  const now = useNow();
  const today = useToday();

  const bars = listDates(period.firstDate, period.lastDate).map(date => {
    const {workedMin, overtimeMin, absenceMin} = summarizeEntries(
      entries.filter(entry => getEntryDate(entry) === date),
      now,
    );
    return {
      key: date,
      label: formatDate(date, 'weekdayInitial').toUpperCase(),
      description: `${formatDate(date, 'weekday')}: ${formatDuration(workedMin)}`,
      valueLabel: workedMin > 0 ? formatDuration(workedMin) : undefined,
      isCurrent: date === today,
      segments: [
        {value: absenceMin, color: colors.outline},
        {value: workedMin - overtimeMin, color: colors.chartBar},
        {value: overtimeMin, color: colors.chartHighlight},
      ],
    };
  });
  return (
    <BarChart
      bars={bars}
      minScale={getContractMinutes(user, period.firstDate)}
    />
  );
}
