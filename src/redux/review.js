// The thunks take records as displayed, so that the server refuses any that have changed since.
import {defineRemoteQuery} from './queries';
import {saveChanges} from './records';

function saveReviews(entity, records, decision) {
  return saveChanges(
    records.map(record => ({
      entity,
      record: {...record, ...decision},
      isReview: true,
    })),
  );
}

export const submitRecords = (entity, records) =>
  saveChanges(
    records.map(({rejectReason, ...record}) => ({
      entity,
      record: {...record, status: 'submitted'},
    })),
  );

export const approveRecords = (entity, records) =>
  saveReviews(entity, records, {status: 'approved'});

export const rejectRecords = (entity, records, rejectReason) =>
  saveReviews(entity, records, {status: 'rejected', rejectReason});

/** Takes `{entity, id}`. Its data is the record's revisions, oldest first. */
export const useRevisionsQuery = defineRemoteQuery(
  'revisions',
  async ({api}, {entity, id}) => {
    const {revisions} = await api.sendRequest(
      'GET',
      '/records/{entity}/{id}/revisions',
      {params: {path: {entity, id}}},
    );
    return revisions;
  },
);
