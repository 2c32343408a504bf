import {listChapters} from '@domain/inspection/chapters';
import {listDeficiencies} from '@domain/inspection/deficiencies';
import {fetchArchivedRecords} from '@sync/archive';
import {defineLocalQuery, defineRemoteQuery} from '../queries';
import {readProjectRecords} from './inspectionReads';

const ARCHIVED_ENTITIES = ['checkIn', 'checklistRun', 'timeEntry'];

/** Takes `{projectId, firstDate, lastDate, today}`. Its data is `{deficiencies, chapters}`. */
export const useInspectionSummaryQuery = defineLocalQuery(
  'inspectionSummary',
  [
    ...ARCHIVED_ENTITIES,
    'certificate',
    'chemical',
    'company',
    'deviation',
    'guest',
    'machine',
    'maintenance',
    'project',
    'safetyForm',
    'site',
    'user',
  ],
  async ({reader, services}, scope) => {
    const now = services.clock.now();
    const records = await readProjectRecords(reader, {...scope, now});
    return {
      deficiencies: listDeficiencies(records, scope.today),
      chapters: listChapters(records),
    };
  },
);

/** Takes a period that the phone does not keep. Once it succeeds, the report of that period is complete. */
export const useInspectionArchiveQuery = defineRemoteQuery(
  'inspectionArchive',
  async (workspace, period) => {
    for (const entity of ARCHIVED_ENTITIES) {
      await fetchArchivedRecords(workspace, {entity, ...period});
    }
  },
);
