import {findWageType, WAGE_KINDS} from '@domain/payroll/wageTypes';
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

/** Takes a number for each kind of pay. An empty one deletes the wage type. */
export const saveWageNumbers =
  numbersByKind =>
  (_dispatch, _getState, {workspace}) =>
    workspace.writer.saveChanges(async () => {
      const wageTypes = await workspace.reader.listRecords({entity});
      return WAGE_KINDS.flatMap(kind =>
        buildChanges(findWageType(wageTypes, kind), kind, numbersByKind[kind]),
      );
    });
