import {toIsoString} from '@domain/calendar';
import {UNASSIGNED} from '@domain/deviations/deviation';
import {listTitleVariants} from '@domain/presets';
import {toSearchText, toSortKey} from '@domain/text';

export const deviationIndexes = {
  deviation: deviation => ({
    sortKey: toIsoString(deviation.occurredAt),
    userId: deviation.userId,
    projectId: deviation.projectId,
    parentId: deviation.machineId,
    sourceId: deviation.checklistRunId ?? deviation.safetyFormId,
    assigneeId: deviation.assigneeId ?? UNASSIGNED,
    status: deviation.status,
    kind: deviation.type,
    searchText: toSearchText(
      deviation.number && `#${deviation.number}`,
      ...listTitleVariants(deviation.title),
      deviation.description,
      deviation.locationText,
      deviation.immediateAction,
      deviation.correctiveAction,
    ),
  }),
  deviationEvent: event => ({
    // The events of one write share their time, and are in the order of their versions.
    sortKey: `${toIsoString(event.createdAt)} ${toSortKey(String(event.version ?? 0))}`,
    parentId: event.deviationId,
  }),
};
