import {getOsloDate} from '@domain/calendar';
import {isFailed} from '@domain/checklists/answers';
import {translateStarterText} from '@domain/checklists/starterTexts';
import {MACHINE_CHECK_KINDS} from '@domain/machines/checks';
import {assessInspection} from '@domain/machines/requirements';
import {buildRunQuery} from '@redux/inspection/inspectionReads';
import {groupBy, listDistinct} from '@utils/collections';
import {
  createFieldList,
  createParagraph,
  createRecordTitle,
  createTable,
} from '../blocks';
import {createValidityCell} from './crewChapters';
import {createLimitedTable} from './limits';

const MAX_FAILURES_PER_MACHINE = 30;

function createInspectionCell(context, machine, {certificates}) {
  const machineCertificates = certificates.filter(
    ({machineId}) => machineId === machine.id,
  );
  const inspection = assessInspection(
    machine,
    machineCertificates,
    context.today,
  );
  if (inspection?.certificate) {
    return createValidityCell(context, inspection.certificate);
  }
  return (
    inspection && {
      text: context.t('inspection.statuses.missing'),
      tone: 'danger',
    }
  );
}

/** One row for each month, with the days on which each kind of check was signed. */
function createCheckDateTable({t, format}, runs) {
  const kinds = listDistinct([
    ...MACHINE_CHECK_KINDS,
    ...runs.map(run => run.kind),
  ]);
  const runsByMonth = groupBy(runs, run => run.date.slice(0, 7));
  return createTable({
    columns: [
      t('inspection.report.month'),
      ...kinds.map(kind => t(`checklists.kinds.${kind}`)),
    ],
    rows: [...runsByMonth.values()].map(monthRuns => [
      format.formatDate(monthRuns[0].date, 'monthYear').replace(' ', '\u00a0'),
      ...kinds.map(kind => {
        const days = monthRuns
          .filter(run => run.kind === kind)
          .map(run => Number(run.date.slice(8)));
        return listDistinct(days).join(', ') || '–';
      }),
    ]),
  });
}

function listFailureBlocks({t, format, language}, runs) {
  const rows = [...runs].reverse().flatMap(run =>
    run.answers.filter(isFailed).map(answer => [
      format.formatDate(run.date, 'numeric'),
      {
        text: translateStarterText(answer.text, language),
        note: answer.comment,
      },
      answer.isCritical
        ? {text: t('checklists.critical'), tone: 'danger'}
        : {text: t('checklists.values.notOk'), tone: 'warning'},
    ]),
  );
  const columns = [
    t('common.date'),
    t('checklists.failedItems'),
    t('checklists.report.result'),
  ];
  return rows.length > 0
    ? createLimitedTable(t, {
        columns,
        rows,
        maxRowCount: MAX_FAILURES_PER_MACHINE,
      })
    : [createParagraph(t('inspection.report.noFailures'))];
}

async function buildMachineBlocks(
  context,
  {records, scope},
  {machine, status},
) {
  const {reader, t} = context;
  const storedRuns = await reader.listRecords({
    ...buildRunQuery(scope),
    parentId: machine.id,
  });
  const runs = storedRuns.map(run => ({
    ...run,
    date: getOsloDate(run.submittedAt),
  }));
  const users = await reader.listRecords({
    entity: 'user',
    id: listDistinct(runs.map(run => run.userId)),
  });
  const isDeficient = ['outOfService', 'overdue'].includes(status);
  return [
    createRecordTitle(machine.name),
    createFieldList([
      [t('machines.serial'), machine.serial],
      [t('machines.operatorClass'), machine.operatorClass],
      [
        t('certificates.presets.inspection'),
        createInspectionCell(context, machine, records),
      ],
      [t('machines.checks.title'), runs.length],
      [t('checklists.signedBy'), users.map(user => user.name).join(', ')],
      [
        t('common.status'),
        isDeficient
          ? {text: t(`machines.statuses.${status}`), tone: 'danger'}
          : null,
      ],
    ]),
    createCheckDateTable(context, runs),
    ...listFailureBlocks(context, runs),
  ];
}

export async function buildMachineChapter(context, chapter) {
  const blocks = [
    createParagraph(context.t('inspection.report.machineIntroduction')),
  ];
  for (const state of chapter.records.machineStates) {
    blocks.push(...(await buildMachineBlocks(context, chapter, state)));
  }
  return blocks;
}
