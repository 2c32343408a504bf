import {createUnexpectedResponseError, sendRequest} from '@api/request';
import {openDeviceStore} from '@storage/jsonStore';
import {Workspace} from '@sync/Workspace';
import {localApi, remoteApi, toEntityTags} from './queries';
import {startupStatusChanged, userChanged} from './sessionSlice';
import {loadSettings} from './settingsSlice';
import {syncStatusChanged, syncStatusReset} from './syncSlice';

const USER_ID_KEY = 'signedInUserId';

function clearUserState(dispatch, runtime) {
  runtime.workspace?.stopSync();
  runtime.workspace = null;
  dispatch(userChanged(null));
  dispatch(syncStatusReset());
}

async function activateWorkspace(dispatch, runtime, workspace) {
  const loadUser = async () =>
    dispatch(
      userChanged(await workspace.reader.getRecord('user', workspace.userId)),
    );

  clearUserState(dispatch, runtime);
  dispatch(localApi.util.resetApiState());
  dispatch(remoteApi.util.resetApiState());
  runtime.workspace = workspace;
  workspace.events.on('statusChanged', status =>
    dispatch(syncStatusChanged(status)),
  );
  workspace.events.on('changed', entities => {
    dispatch(localApi.util.invalidateTags(toEntityTags(entities)));
    if (entities.includes('user')) {
      loadUser();
    }
  });
  await loadUser();
  workspace.startSync();
}

/** Opens the workspace of the user who was signed in when the app last ran. It needs no connection. */
async function restoreSession(dispatch, runtime) {
  const userId = await openDeviceStore(runtime.services).readValue(USER_ID_KEY);
  if (userId) {
    const workspace = await Workspace.open(runtime.services, userId);
    await activateWorkspace(dispatch, runtime, workspace);
  }
}

export const startApp = () => async (dispatch, _getState, runtime) => {
  try {
    await dispatch(loadSettings());
    await restoreSession(dispatch, runtime);
    dispatch(startupStatusChanged('ready'));
  } catch (error) {
    console.error('Startup failed', error);
    dispatch(startupStatusChanged('failed'));
  }
};

/**
 * Signs in by posting `body` to a route that returns a login. If the user's session had expired,
 * their workspace is reused with the new tokens.
 */
export const startSession =
  (path, body) => async (dispatch, _getState, runtime) => {
    const {services} = runtime;
    const login = await sendRequest(services, 'POST', path, {body});
    if (!login?.user) {
      throw createUnexpectedResponseError(200);
    }
    const {user, company} = login;
    if (runtime.workspace?.userId === user.id) {
      await runtime.workspace.api.storeTokens(login);
      dispatch(syncStatusChanged({error: null}));
      runtime.workspace.requestSync();
      return;
    }
    const workspace = await Workspace.open(services, user.id);
    await workspace.api.storeTokens(login);
    await workspace.writer.writeRows([
      {entity: 'user', id: user.id, record: user},
      {entity: 'company', id: company.id, record: company},
    ]);
    await openDeviceStore(services).writeValue(USER_ID_KEY, user.id);
    await activateWorkspace(dispatch, runtime, workspace);
  };

export const signIn = ({email, password}) =>
  startSession('/auth/login', {email, password});

/** Signs out and deletes the user's data from the phone, unsynced items included. */
export const signOut = () => async (dispatch, _getState, runtime) => {
  const {services, workspace} = runtime;
  await openDeviceStore(services).deleteValue(USER_ID_KEY);
  await workspace.deleteData();
  clearUserState(dispatch, runtime);
  const notificationIds = await services.push.listScheduledIds();
  await Promise.all(notificationIds.map(id => services.push.cancelLocal(id)));
  await services.files.deleteCachedFiles();
};
