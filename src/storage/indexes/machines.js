import {toIsoString} from '@domain/calendar';
import {toSearchText, toSortKey} from '@domain/text';
import {listTypeNames} from '@translations/machines/typeNames';

export const machineIndexes = {
  machine: machine => ({
    sortKey: toSortKey(machine.name),
    status: machine.status,
    assigneeId: machine.responsibleUserId,
    searchText: toSearchText(
      machine.name,
      // People type "EC 220" and "VH 48213" with or without the space.
      `${machine.name}|${machine.serial ?? ''}`.replace(/\s/g, ''),
      machine.operatorClass,
      ...listTypeNames(machine.type),
    ),
  }),
  maintenance: maintenance => ({
    sortKey: `${maintenance.date} ${toIsoString(maintenance.createdAt)}`,
    parentId: maintenance.machineId,
    kind: maintenance.kind,
    amount: maintenance.cost,
  }),
};
