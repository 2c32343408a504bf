import {getChangedValues} from '@domain/formValues';
import {findWageType} from '@domain/payroll/wageTypes';
import {createId} from '@utils/ids';

const entity = 'wageType';

function buildChanges(stored, kind, number) {
  if (number === (stored?.number ?? '')) {
    return [];
  }
  return number
    ? [{entity, record: {id: createId(), ...stored, kind, number}}]
    : [{entity, record: stored, isDelete: true}];
}

/** Saves the numbers that differ from `originalValues`. An empty one deletes the wage type. */
export const saveWageNumbers =
  (numbersByKind, originalValues) =>
  (_dispatch, _getState, {workspace}) =>
    workspace.writer.saveChanges(async () => {
      const wageTypes = await workspace.reader.listRecords({entity});
      const changedNumbers = getChangedValues(numbersByKind, originalValues);
      return Object.entries(changedNumbers).flatMap(([kind, number]) =>
        buildChanges(findWageType(wageTypes, kind), kind, number),
      );
    });
