import {
  describeValidity,
  VALIDITY_TONES,
} from '@domain/certificates/descriptions';
import {
  getValidity,
  omitRenewedCertificates,
} from '@domain/certificates/validity';
import {translatePresetTitle} from '@domain/presets';
import {groupBy} from '@utils/collections';
import {createParagraph, createRecordTitle, createTable} from '../blocks';
import {buildCrewListBlocks} from '../sites/crewListReport';

// Three months of working days.
const MAX_CREW_DAY_COUNT = 66;

export function createValidityCell({t, format, today}, certificate) {
  const formatDate = date => format.formatDate(date, 'numeric');
  return {
    text: describeValidity(t, certificate, {today, formatDate}),
    tone: VALIDITY_TONES[getValidity(certificate, today)],
  };
}

function joinNames(users) {
  return users.map(user => user.name).join(', ');
}

export async function buildCrewChapter(context, {records, scope}) {
  const {t} = context;
  const {firstDate, lastDate, now} = scope;
  const blocks = [
    createParagraph(t('sites.crew.legalBasis')),
    createParagraph(
      joinNames(records.employeesWithoutCheckIn),
      t('inspection.report.withoutCheckIn'),
    ),
  ];
  for (const site of records.sites) {
    blocks.push(
      records.sites.length > 1 && createRecordTitle(site.name),
      ...(await buildCrewListBlocks(context, {
        site,
        firstDate,
        lastDate,
        now,
        maxDayCount: MAX_CREW_DAY_COUNT,
      })),
    );
  }
  return blocks;
}

export function buildCertificateChapter(context, {records}) {
  const {t, format} = context;
  const {employees, certificates} = records;
  const certificatesByUser = groupBy(
    omitRenewedCertificates(certificates),
    ({userId}) => userId,
  );
  const rows = employees.flatMap(user =>
    (certificatesByUser.get(user.id) ?? []).map(certificate => [
      user.name,
      {
        text: translatePresetTitle(t, certificate.name),
        note: certificate.operatorClasses.join(', '),
      },
      {text: certificate.issuer, note: certificate.number},
      format.formatDate(certificate.issuedOn, 'numeric'),
      createValidityCell(context, certificate),
    ]),
  );
  return [
    createTable({
      columns: [
        t('common.employee'),
        t('certificates.certificate'),
        t('certificates.issuer'),
        t('certificates.issuedOn'),
        {label: t('common.status'), isNumeric: true},
      ],
      rows,
    }),
    createParagraph(
      joinNames(employees.filter(({id}) => !certificatesByUser.has(id))),
      t('inspection.report.withoutCertificate'),
    ),
  ];
}
