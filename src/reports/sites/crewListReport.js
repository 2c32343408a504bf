import {getProjectLabel} from '@domain/projects';
import {formatStay} from '@domain/sites/checkIns';
import {
  formatPersonField,
  PERSON_FIELDS,
  SITE_FIELDS,
} from '@domain/sites/crew';
import {readCrew} from '@redux/sites/siteReads';
import {listDistinct} from '@utils/collections';
import {
  createFieldList,
  createHeading,
  createNotice,
  createParagraph,
  createTable,
} from '../blocks';

/** @typedef {{site: object, firstDate: string, lastDate: string, now: number, maxDayCount?: number}} CrewListScope */

function createRequiredCell(t, value) {
  return value || {text: t('sites.crew.missing'), tone: 'warning'};
}

function createSiteFields(t, site, project) {
  return createFieldList([
    [t('sites.site'), {text: site.name, note: getProjectLabel(project)}],
    ...SITE_FIELDS.map(field => [
      t(`sites.fields.${field}`),
      createRequiredCell(t, site[field]),
    ]),
  ]);
}

function createWorkerTable({t, format}, workers, describePresence) {
  return createTable({
    columns: [
      t('sites.fields.name'),
      ...PERSON_FIELDS.map(field => t(`sites.fields.${field}`)),
      t('sites.onSite'),
    ],
    rows: workers.map(worker => [
      worker.name,
      ...PERSON_FIELDS.map(field =>
        createRequiredCell(t, formatPersonField(worker, field, format)),
      ),
      describePresence(worker),
    ]),
  });
}

function createVisitorBlocks(t, visitors, describePresence) {
  return [
    createHeading(t('sites.crew.visitors')),
    createTable({
      columns: [
        t('sites.fields.name'),
        t('sites.fields.employer'),
        t('sites.onSite'),
      ],
      rows: visitors.map(visitor => [
        visitor.name,
        visitor.employer,
        describePresence(visitor),
      ]),
    }),
  ];
}

function createDayBlocks({t, format}, crew, maxDayCount = Infinity) {
  const allDates = listDistinct(crew.flatMap(member => member.dates)).sort();
  const dates = allDates.slice(-maxDayCount);
  return [
    createHeading(t('sites.crew.byDay')),
    dates.length < allDates.length &&
      createNotice(
        t('reports.latestDays', {number: dates.length, total: allDates.length}),
        'neutral',
      ),
    createTable({
      columns: [t('common.date'), t('sites.onSite')],
      rows: dates.map(date => [
        format.formatDate(date, 'numeric'),
        crew
          .filter(member => member.dates.includes(date))
          .map(member => member.name)
          .join(', '),
      ]),
    }),
  ];
}

/**
 * The crew list of byggherreforskriften § 15. One day shows each person's times;
 * a longer period shows their number of days, then who was there on each of the last `maxDayCount`.
 *
 * @param {import('../blocks').ReportContext} context
 * @param {CrewListScope} scope
 * @returns {Promise<import('../blocks').Report['blocks']>}
 */
export async function buildCrewListBlocks(
  context,
  {site, maxDayCount, ...period},
) {
  const {reader, t} = context;
  const project = await reader.getRecord('project', site.projectId);
  const crew = await readCrew(reader, {siteId: site.id, ...period});
  const siteFields = createSiteFields(t, site, project);
  if (crew.length === 0) {
    return [siteFields, createNotice(t('sites.crew.emptyTitle'), 'neutral')];
  }
  const isOneDay = period.firstDate === period.lastDate;
  const describePresence = ({stays, dates}) =>
    isOneDay
      ? stays.map(stay => formatStay(stay, dates[0], context)).join('\n')
      : t('sites.crew.dayCount', {count: dates.length});
  const workers = crew.filter(member => member.kind !== 'visitor');
  const visitors = crew.filter(member => member.kind === 'visitor');
  const count = crew.filter(member => member.missingFields.length > 0).length;
  return [
    siteFields,
    count > 0 &&
      createNotice(t('sites.crew.incompleteCount', {count}), 'warning'),
    workers.length > 0 && createWorkerTable(context, workers, describePresence),
    ...(visitors.length > 0
      ? createVisitorBlocks(t, visitors, describePresence)
      : []),
    ...(isOneDay ? [] : createDayBlocks(context, crew, maxDayCount)),
  ];
}

/**
 * @param {import('../blocks').ReportContext} context
 * @returns {Promise<import('../blocks').Report>}
 */
export async function buildCrewListReport(context, {site, date, now}) {
  const scope = {site, firstDate: date, lastDate: date, now};
  return {
    title: context.t('sites.crew.title'),
    subtitle: `${site.name}, ${context.format.formatDate(date, 'full')}`,
    blocks: [
      ...(await buildCrewListBlocks(context, scope)),
      createParagraph(context.t('sites.crew.legalBasis')),
    ],
  };
}
