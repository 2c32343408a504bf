import {useTranslation} from 'react-i18next';
import {ShareReportButton} from '@components/buttons/ShareReportButton';
import {TotalCard} from '@components/cards/TotalCard';
import {toKroner} from '@domain/trips/allowance';
import {useTripTotalsQuery} from '@redux/trips/queries';
import {buildPeriodQuery} from '@redux/trips/tripReads';
import {buildTravelClaimReport} from '@reports/trips/travelClaimReport';
import {sumBy} from '@utils/collections';
import {useTripFormat} from './useTripFormat';

const CLAIMED_STATUSES = ['approved', 'submitted'];
const STATUSES = [...CLAIMED_STATUSES, 'rejected', 'draft'];

/** @param {{period: {userId?: string, firstDate: string, lastDate: string}}} props */
export function MonthTotals({period}) {
  const {t} = useTranslation();
  const {formatAmount, formatKroner} = useTripFormat();
  const {data: groups = []} = useTripTotalsQuery(period);
  if (groups.length === 0) {
    return null;
  }
  const buildReport = async context =>
    buildTravelClaimReport(
      context,
      await context.reader.listRecords({
        ...buildPeriodQuery(period),
        status: CLAIMED_STATUSES,
      }),
    );
  const parts = STATUSES.flatMap(status =>
    groups.filter(group => group.status === status),
  ).map(({status, totalAmount}) => ({
    label: t(`reviewStatuses.${status}`),
    value: formatAmount(toKroner(totalAmount)),
  }));
  return (
    <>
      <TotalCard
        label={t('trips.tripCount', {count: sumBy(groups, ({count}) => count)})}
        value={formatKroner(
          toKroner(sumBy(groups, group => group.totalAmount)),
        )}
        parts={parts}
      />
      {groups.some(({status}) => CLAIMED_STATUSES.includes(status)) && (
        <ShareReportButton
          isCompact
          label={t('trips.shareClaim')}
          buildReport={buildReport}
        />
      )}
    </>
  );
}
