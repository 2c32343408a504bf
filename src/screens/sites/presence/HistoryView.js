import {useState} from 'react';
import {StyleSheet, View} from 'react-native';
import {QueryBoundary} from '@components/feedback/QueryBoundary';
import {addDays} from '@domain/calendar';
import {isArchivedDate} from '@domain/retention';
import {useToday} from '@hooks/useNow';
import {useStyles} from '@providers/ThemeProvider';
import {useArchiveQuery} from '@redux/archive';
import {CrewList} from './CrewList';
import {DayPicker} from './DayPicker';

function ArchivedCrewList({site, firstDate, date}) {
  const query = useArchiveQuery({entity: 'checkIn', firstDate, lastDate: date});
  return (
    <QueryBoundary query={query}>
      {() => <CrewList site={site} date={date} />}
    </QueryBoundary>
  );
}

export function HistoryView({site}) {
  const styles = useStyles(createStyles);
  const today = useToday();
  const [date, setDate] = useState(today);
  // A night shift that began the day before belongs on the list.
  const firstDate = addDays(date, -1);
  return (
    <>
      <View style={styles.picker}>
        <DayPicker date={date} lastDate={today} onChange={setDate} />
      </View>
      {isArchivedDate(firstDate, today) ? (
        <ArchivedCrewList
          key={date}
          site={site}
          firstDate={firstDate}
          date={date}
        />
      ) : (
        <CrewList key={date} site={site} date={date} />
      )}
    </>
  );
}

const createStyles = ({spacing}) =>
  StyleSheet.create({
    picker: {paddingHorizontal: spacing.xs, paddingTop: spacing.lg},
  });
