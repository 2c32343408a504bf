import {AppError} from '@domain/AppError';
import {downloadFile, uploadFile} from './fileTransfer';
import {createUnexpectedResponseError, sendRequest} from './request';

/** Sends requests as one user, with that user's tokens from the keychain. */
export class ApiClient {
  /** @param {import('../services').Services} services */
  constructor(services, userId) {
    this.services = services;
    this.userId = userId;
    this.tokens = null;
    this.pendingRefresh = null;
  }

  /** Takes the arguments of `sendRequest` that follow `services`. */
  sendRequest(method, path, options = {}) {
    return this.runAuthorized(headers =>
      sendRequest(this.services, method, path, {
        ...options,
        headers: {...options.headers, ...headers},
      }),
    );
  }

  /** Takes the request of `uploadFile`, without headers. */
  uploadFile(request) {
    return this.runAuthorized(headers =>
      uploadFile(this.services, {...request, headers}),
    );
  }

  /** Takes the request of `downloadFile`, without headers. */
  downloadFile(request) {
    return this.runAuthorized(headers =>
      downloadFile(this.services, {...request, headers}),
    );
  }

  /**
   * Calls `send` with the Authorization header, and once more with a refreshed token
   * if it rejects with status 401.
   *
   * @template T
   * @param {(headers: {Authorization: string}) => Promise<T>} send
   */
  async runAuthorized(send) {
    const sendWithToken = () =>
      send({Authorization: `Bearer ${this.tokens.accessToken}`});
    this.tokens ??= await this.services.keychain.readTokens(this.userId);
    if (!this.tokens) {
      const message = `the keychain has no tokens for user ${this.userId}`;
      throw new AppError('session_expired', message, {status: 401});
    }
    try {
      return await sendWithToken();
    } catch (error) {
      if (error.status !== 401) {
        throw error;
      }
    }
    this.pendingRefresh ??= this.refreshTokens().finally(() => {
      this.pendingRefresh = null;
    });
    await this.pendingRefresh;
    return sendWithToken();
  }

  /** @param {import('../services').Tokens} tokens */
  async storeTokens({accessToken, refreshToken} = {}) {
    if (!accessToken || !refreshToken) {
      throw createUnexpectedResponseError(200);
    }
    const tokens = {accessToken, refreshToken};
    await this.services.keychain.writeTokens(this.userId, tokens);
    this.tokens = tokens;
  }

  async refreshTokens() {
    const body = {refreshToken: this.tokens.refreshToken};
    await this.storeTokens(
      await sendRequest(this.services, 'POST', '/auth/refresh', {body}),
    );
  }

  /** Deletes the tokens. Signing out must work offline, where the session is left to expire. */
  async endSession() {
    const tokens = await this.services.keychain.readTokens(this.userId);
    await this.services.keychain.deleteTokens(this.userId);
    this.tokens = null;
    if (tokens) {
      const body = {refreshToken: tokens.refreshToken};
      sendRequest(this.services, 'POST', '/auth/logout', {body}).catch(
        () => {},
      );
    }
  }
}
