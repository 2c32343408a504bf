import {toIsoString} from '@domain/calendar';
import {isCriticalFailure} from '@domain/checklists/answers';
import {listTextVariants} from '@domain/checklists/starterTexts';
import {toSearchText, toSortKey} from '@domain/text';

export const checklistIndexes = {
  checklistTemplate: template => ({
    sortKey: toSortKey(template.name),
    kind: template.kind,
    status: template.isArchived ? 'archived' : 'active',
    searchText: toSearchText(...listTextVariants(template.name)),
  }),
  checklistRun: ({answers = [], ...run}) => ({
    sortKey: run.submittedAt ? toIsoString(run.submittedAt) : '',
    userId: run.userId,
    projectId: run.projectId,
    parentId: run.machineId,
    sourceId: run.templateId,
    status: run.status,
    kind: run.kind,
    amount: answers.filter(isCriticalFailure).length,
    searchText: toSearchText(
      ...listTextVariants(run.templateName),
      ...answers.map(answer => answer.comment),
    ),
    offlineKey: run.signatureKey,
  }),
};
