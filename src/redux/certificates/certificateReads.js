import {addDays} from '@domain/calendar';
import {toClassSearchTerm} from '@domain/certificates/operatorClasses';
import {
  EXPIRING_DAY_COUNT,
  getValidity,
  omitRenewedCertificates,
  sortByExpiry,
} from '@domain/certificates/validity';
import {joinTexts, matchesSearch} from '@domain/text';
import {listWatchedMachineIds} from '../machines/machineReads';
import {defineLocalQuery} from '../queries';

// An expired certificate stays on Home for this long, unless it is renewed or deleted.
const EXPIRED_DAY_COUNT = 30;

/**
 * Lists the current certificates of the user and of the machines that they are alerted about,
 * earliest expiry first. Those of a machine have `machineName`.
 */
async function listWatchedCertificates(reader, {user, today}) {
  const query = {
    entity: 'certificate',
    from: addDays(today, -EXPIRED_DAY_COUNT),
  };
  const certificates = [
    ...(await reader.listRecords({...query, userId: user.id})),
    ...(await reader.listRecords({
      ...query,
      parentId: await listWatchedMachineIds(reader, user),
    })),
  ];
  const machines = await reader.listRecords({
    entity: 'machine',
    id: certificates.flatMap(certificate => certificate.machineId ?? []),
  });
  const machineNames = new Map(machines.map(({id, name}) => [id, name]));
  return sortByExpiry(omitRenewedCertificates(certificates)).map(
    certificate => ({
      ...certificate,
      machineName: machineNames.get(certificate.machineId),
    }),
  );
}

/** Takes `{user, today}`. */
export const useWatchedCertificatesQuery = defineLocalQuery(
  'watchedCertificates',
  ['certificate', 'machine'],
  ({reader}, context) => listWatchedCertificates(reader, context),
);

/** Lists the watched certificates that are expiring or expired, the user's own first. */
export async function listCertificatesToRenew(reader, {user, today}) {
  const certificates = await listWatchedCertificates(reader, {user, today});
  const unrenewed = certificates.filter(certificate =>
    ['expiring', 'expired'].includes(getValidity(certificate, today)),
  );
  return [
    ...unrenewed.filter(certificate => certificate.userId),
    ...unrenewed.filter(certificate => certificate.machineId),
  ];
}

function getExpiringRange(today) {
  return {from: today, before: addDays(today, EXPIRING_DAY_COUNT + 1)};
}

/**
 * Selects the certificates of `users`. `search` picks employees if it matches a name, and
 * otherwise courses and issuers.
 *
 * @param {{validity: 'all' | 'expiring' | 'expired', today: string, operatorClass?: string, search?: string}} filter
 * @returns {import('@storage/RecordReader').RecordQuery}
 */
export function buildEmployeeQuery(
  users,
  {validity, today, operatorClass, search = ''},
) {
  const namedUsers = users.filter(user => matchesSearch(search, user.name));
  const isNameSearch = namedUsers.length > 0;
  const terms = [
    !isNameSearch && search,
    operatorClass && toClassSearchTerm(operatorClass),
  ];
  const expiryRanges = {
    expiring: getExpiringRange(today),
    expired: {before: today},
  };
  return {
    entity: 'certificate',
    userId: (isNameSearch ? namedUsers : users).map(user => user.id),
    search: joinTexts(terms, ' '),
    ...expiryRanges[validity],
  };
}

/** Counts the expiring certificates of the active employees other than `user`. */
export async function countExpiringEmployeeCertificates(reader, {user, today}) {
  const query = {entity: 'certificate', ...getExpiringRange(today)};
  const holders = await reader.summarizeGroups(query, ['userId']);
  const activeHolderIds = await reader.listIds({
    entity: 'user',
    status: 'active',
    id: holders.map(holder => holder.userId).filter(id => id !== user.id),
  });
  const {count} = await reader.summarizeRecords({
    ...query,
    userId: activeHolderIds,
  });
  return count;
}
