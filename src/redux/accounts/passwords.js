import {sendRequest} from '@api/request';
import {startSession} from '../session';

/** Asks the server to mail a code in `language`. It succeeds whether or not `email` has an account. */
export const requestPasswordCode =
  ({email, language}) =>
  (_dispatch, _getState, {services}) =>
    sendRequest(services, 'POST', '/auth/password-code', {
      body: {email, language},
    });

/** Sets a password with the code of an invitation or a reset, and signs in. */
export const resetPassword = ({email, code, password}) =>
  startSession('/auth/password-reset', {email, code, password});

export const changePassword =
  ({currentPassword, password}) =>
  (_dispatch, _getState, {workspace}) =>
    workspace.api.sendRequest('PUT', '/auth/password', {
      body: {currentPassword, password},
    });
