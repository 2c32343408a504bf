import {defineLocalQuery} from '../queries';

/** The number of records that completes each set-up step. A new company has one user. */
const MINIMUM_COUNTS = {
  user: 2,
  project: 1,
  checklistTemplate: 1,
  machine: 1,
  site: 1,
};

/** Its data says, by entity, whether the company has completed that step. */
export const useSetupProgressQuery = defineLocalQuery(
  'setupProgress',
  Object.keys(MINIMUM_COUNTS),
  async ({reader}) =>
    Object.fromEntries(
      await Promise.all(
        Object.entries(MINIMUM_COUNTS).map(async ([entity, limit]) => [
          entity,
          (await reader.listIds({entity, limit})).length === limit,
        ]),
      ),
    ),
);
