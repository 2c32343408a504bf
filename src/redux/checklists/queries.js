import {sortTemplates} from '@domain/checklists/template';
import {defineLocalQuery} from '../queries';
import {listRunDrafts, RUN_DRAFT_TAG} from './runDrafts';
import {readRunForm} from './runs';

export const RUN_DRAFT_ENTITIES = ['checklistRun', RUN_DRAFT_TAG];

export const useRunDraftsQuery = defineLocalQuery(
  'checklistRunDrafts',
  RUN_DRAFT_ENTITIES,
  listRunDrafts,
);

/** It depends on no entity, so that a sync never changes a form that is open. */
export const useRunFormQuery = defineLocalQuery(
  'checklistRunForm',
  [],
  readRunForm,
);

/** Takes `language` and the filters of a `RecordQuery`. */
export const useTemplatesQuery = defineLocalQuery(
  'checklistTemplates',
  ['checklistTemplate'],
  async ({reader}, {language, ...filters}) =>
    sortTemplates(
      await reader.listRecords({entity: 'checklistTemplate', ...filters}),
      language,
    ),
);
