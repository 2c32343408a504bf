import {getProjectLabel} from '@domain/projects';
import {getReviewStatus} from '@domain/review';
import {sumTotalNok} from '@domain/trips/allowance';
import {formatRoute} from '@domain/trips/trips';
import {capitalizeText} from '@translations/formatters';
import {createTripFormatters} from '@translations/trips/tripFormatters';
import {groupBy} from '@utils/collections';
import {
  createChapter,
  createFieldList,
  createHeading,
  createSignatureList,
  createTable,
} from '../blocks';

async function listTripBlocks({reader, t, format}, trip) {
  const project = await reader.getRecord('project', trip.projectId);
  const status = {
    text: t(`reviewStatuses.${getReviewStatus(trip)}`),
    tone: trip.status === 'approved' ? 'success' : 'warning',
  };
  return [
    createHeading(formatRoute(trip)),
    createFieldList([
      [t('trips.departure'), format.formatDeparture(trip)],
      [t('trips.return'), format.formatReturn(trip)],
      [t('common.status'), status],
      [t('trips.purpose'), trip.purpose],
      [t('common.project'), getProjectLabel(project)],
      [t('trips.passengers'), trip.passengerNames],
    ]),
    createTable({
      columns: [
        t('trips.claim.allowance'),
        {label: t('trips.claim.calculation'), isNumeric: true},
        {label: t('trips.claim.amount'), isNumeric: true},
      ],
      rows: trip.allowanceLines.map(line => {
        const {label, calculation} = format.describeLine(line, trip);
        return [label, calculation, format.formatAmount(line.amountNok)];
      }),
      totals: [t('common.total'), '', format.formatAmount(sumTotalNok([trip]))],
    }),
  ];
}

async function buildEmployeeClaim(context, userId, trips) {
  const {reader, t, format} = context;
  const {name, employeeNumber} = await reader.getRecord('user', userId);
  const blocksByTrip = await Promise.all(
    trips.map(trip => listTripBlocks(context, trip)),
  );
  const total = format.formatKroner(sumTotalNok(trips));
  const blocks = [
    createFieldList([
      [t('common.employee'), name],
      [t('trips.claim.employeeNumber'), employeeNumber],
      [t('trips.claim.total'), {text: total, tone: 'info'}],
    ]),
    ...blocksByTrip.flat(),
    createSignatureList([
      {name, caption: t('trips.claim.signature')},
      {name: t('trips.claim.approvedBy'), caption: t('trips.claim.signature')},
    ]),
  ];
  return {name, total, blocks};
}

/**
 * Returns a claim for each employee, after an overview if there are several.
 *
 * @param {import('../blocks').ReportContext} context
 * @param {import('@domain/trips/trips').Trip[]} trips At least one, all starting in the same month.
 * @returns {Promise<import('../blocks').Report>}
 */
export async function buildTravelClaimReport(context, trips) {
  const {t} = context;
  const format = createTripFormatters(context);
  const title = t('trips.claim.title');
  const period =
    trips.length === 1
      ? format.formatDate(trips[0].date, 'full')
      : capitalizeText(format.formatDate(trips[0].date, 'monthYear'));
  const claims = await Promise.all(
    [...groupBy(trips, trip => trip.userId)].map(([userId, ownTrips]) =>
      buildEmployeeClaim({...context, format}, userId, ownTrips),
    ),
  );
  if (claims.length === 1) {
    const [{name, blocks}] = claims;
    return {title, subtitle: `${name} · ${period}`, blocks};
  }
  const overview = createTable({
    columns: [
      t('common.employee'),
      {label: t('trips.claim.total'), isNumeric: true},
    ],
    rows: claims.map(({name, total}) => [name, total]),
    totals: [t('common.total'), format.formatKroner(sumTotalNok(trips))],
  });
  return {
    title,
    subtitle: period,
    blocks: [
      overview,
      ...claims.flatMap(({name, blocks}) => [createChapter(name), ...blocks]),
    ],
  };
}
