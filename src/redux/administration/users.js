import {splitIntoChunks} from '@utils/collections';
import {defineRemoteQuery, remoteApi} from '../queries';

// The server answers once its SMTP server has accepted each message, which can take seconds.
const INVITATION_BATCH_SIZE = 10;
const INVITATION_TIMEOUT_MS = 120_000;
const STATUS_TAGS = ['invitationStatus'];

/** Its data is an `InvitationStatus`. */
export const useInvitationStatusQuery = defineRemoteQuery(
  'invitationStatus',
  ({api}) => api.sendRequest('GET', '/invitations'),
);

remoteApi.enhanceEndpoints({
  addTagTypes: STATUS_TAGS,
  endpoints: {invitationStatus: {providesTags: STATUS_TAGS}},
});

export const refreshInvitationStatus = () =>
  remoteApi.util.invalidateTags(STATUS_TAGS);

/** Resolves to the stored user, once a pull has brought it to the phone. */
const writeUser =
  (...request) =>
  async (dispatch, _getState, {workspace}) => {
    const user = await workspace.api.sendRequest(...request);
    dispatch(refreshInvitationStatus());
    await workspace.schedulers.records.requestRun();
    return user;
  };

/** @param {import('@api/types').Schemas['UserFields']} fields */
export const createUser = fields => writeUser('POST', '/users', {body: fields});

/** @param {import('@api/types').Schemas['UserFields']} fields */
export const updateUser = (id, fields) =>
  writeUser('PATCH', '/users/{id}', {params: {path: {id}}, body: fields});

/** Resolves to the ids of the users whose mail was not accepted. */
export const sendInvitations =
  userIds =>
  async (dispatch, _getState, {workspace}) => {
    const failedUserIds = [];
    for (const batch of splitIntoChunks(userIds, INVITATION_BATCH_SIZE)) {
      const response = await workspace.api.sendRequest('POST', '/invitations', {
        body: {userIds: batch},
        timeoutMs: INVITATION_TIMEOUT_MS,
      });
      failedUserIds.push(...response.failedUserIds);
      dispatch(refreshInvitationStatus());
    }
    return failedUserIds;
  };
