import {listChapters} from '@domain/inspection/chapters';
import {getProjectLabel} from '@domain/projects';
import {readProjectRecords} from '@redux/inspection/inspectionReads';
import {createChapter} from '../blocks';
import {buildChemicalBlocks} from '../chemicals/registerReport';
import {buildCertificateChapter, buildCrewChapter} from './crewChapters';
import {buildFirstPage} from './firstPage';
import {buildMachineChapter} from './machineChapter';
import {buildDeviationChapter, buildFormChapter} from './recordChapters';

/** Each takes the context and `{name, records, scope}`, and resolves to the chapter's blocks. */
const CHAPTER_BUILDERS = {
  crew: buildCrewChapter,
  analyses: buildFormChapter,
  rounds: buildFormChapter,
  meetings: buildFormChapter,
  deviations: buildDeviationChapter,
  machineChecks: buildMachineChapter,
  certificates: buildCertificateChapter,
  chemicals: buildChemicalBlocks,
};

/**
 * An empty chapter keeps its number in the contents, and gets no page.
 *
 * @param {import('../blocks').ReportContext} context
 * @param {{projectId: string, firstDate: string, lastDate: string, now: number}} selection
 * @returns {Promise<import('../blocks').Report>}
 */
export async function buildInspectionReport(context, selection) {
  const {reader, t, format, today} = context;
  const scope = {...selection, today};
  const records = await readProjectRecords(reader, scope);
  const chapters = listChapters(records).map((chapter, index) => ({
    ...chapter,
    title: `${index + 1}. ${t(`inspection.chapters.${chapter.name}`)}`,
  }));
  const blocks = await buildFirstPage(context, records, chapters);
  for (const {name, title} of chapters.filter(({count}) => count > 0)) {
    blocks.push(
      createChapter(title),
      ...(await CHAPTER_BUILDERS[name](context, {name, records, scope})),
    );
  }
  const period = [scope.firstDate, scope.lastDate]
    .map(date => format.formatDate(date, 'numeric'))
    .join('–');
  return {
    title: t('inspection.title'),
    subtitle: `${getProjectLabel(records.project)} · ${period}`,
    blocks,
  };
}
