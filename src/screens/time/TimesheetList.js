import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {Card} from '@components/cards/Card';
import {QueryBoundary} from '@components/feedback/QueryBoundary';
import {Stack} from '@components/layout/Stack';
import {VirtualList} from '@components/lists/VirtualList';
import {RejectionBanner} from '@screens/review/RejectionBanner';
import {EntryRow} from './EntryRow';
import {FlagsBanner} from './FlagsBanner';
import {MissingHistoryBanner} from './MissingHistoryBanner';
import {TIME_ROUTES} from './routes';

/**
 * The entries of a timesheet under its summary and flags. The stepper stays while it loads or fails.
 *
 * @param {object} props
 * @param {ReturnType<import('./useTimesheet').useTimesheet>} props.query
 * @param {import('react').ReactNode} props.stepper
 * @param {import('react').ComponentType<{timesheet: object}>} props.Summary
 * @param {string} props.dayStyle The date format in which flags name a day.
 * @param {import('react').ReactNode} props.empty
 * @param {import('react').ReactNode} [props.notice] Shown under the flags.
 * @param {boolean} [props.isDetailed] Lists entries earliest first, with their breaks and notes.
 */
export function TimesheetList({
  query,
  stepper,
  Summary,
  dayStyle,
  empty,
  notice,
  isDetailed,
}) {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const timesheet = query.isError ? undefined : query.data;
  const {entries = [], flags = []} = timesheet ?? {};
  return (
    <Stack isFlexible>
      <VirtualList
        isGrouped
        items={isDetailed ? entries : [...entries].reverse()}
        renderItem={entry => <EntryRow entry={entry} isDetailed={isDetailed} />}
        header={
          <>
            <Card>
              {stepper}
              {timesheet && <Summary timesheet={timesheet} />}
            </Card>
            <RejectionBanner records={entries} />
            <FlagsBanner
              flags={flags}
              dayStyle={dayStyle}
              actionLabel={t('limits.see')}
              onPress={() => navigation.navigate(TIME_ROUTES.limits)}
            />
            {query.isHistoryMissing && <MissingHistoryBanner />}
            {notice}
          </>
        }
        empty={<QueryBoundary query={query}>{() => empty}</QueryBoundary>}
      />
    </Stack>
  );
}
