import {AppError} from '@domain/AppError';
import {getNextProjectNumber} from '@domain/projects';
import {defineLocalQuery} from '../queries';

export const useNextProjectNumberQuery = defineLocalQuery(
  'nextProjectNumber',
  ['project'],
  async ({reader}) => {
    const lastProject = await reader.findRecord({
      entity: 'project',
      isDescending: true,
    });
    return getNextProjectNumber(lastProject?.number);
  },
);

/** Saves a project, unless another one on the phone has its number in any letter case. */
export const saveProject =
  project =>
  (_dispatch, _getState, {workspace}) =>
    workspace.writer.saveChanges(async () => {
      const candidates = await workspace.reader.listRecords({
        entity: 'project',
        search: project.number,
      });
      const isTaken = candidates.some(
        ({id, number}) =>
          id !== project.id &&
          number.toLowerCase() === project.number.toLowerCase(),
      );
      if (isTaken) {
        throw new AppError(
          'project_number_taken',
          `number ${project.number} belongs to another project`,
          {field: 'number'},
        );
      }
      return [{entity: 'project', record: project}];
    });
