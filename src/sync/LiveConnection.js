import {AppError} from '@domain/AppError';
import {getRetryDelayMs} from './SyncScheduler';

/** The server sends a heartbeat every 30 seconds. */
const IDLE_TIMEOUT_MS = 75_000;
const MAX_RECONNECT_DELAY_MS = 60_000;
const TOKEN_REFUSED_CLOSE_CODE = 4401;

/** Keeps a WebSocket open while the app is online and in the foreground. */
export class LiveConnection {
  /**
   * @param {import('../services').Services} services
   * @param {import('@api/ApiClient').ApiClient} api
   * @param {() => void} onChanges Called when the server has changes, and after each connect.
   * @param {(status: {isLive: boolean}) => void} [onStatus] Reports whether changes arrive at once.
   */
  constructor(services, api, onChanges, onStatus = () => {}) {
    this.services = services;
    this.api = api;
    this.onChanges = onChanges;
    this.onStatus = onStatus;
    this.conditions = {isStarted: false, isOnline: true, isActive: true};
    this.failureCount = 0;
    this.controller = null;
    this.reconnectTimer = null;
    this.subscriptions = [];
  }

  start() {
    this.subscriptions = [
      this.services.network.subscribe(isOnline =>
        this.updateConditions({isOnline}),
      ),
      this.services.appState.subscribe(isActive =>
        this.updateConditions({isActive}),
      ),
    ];
    this.updateConditions({isStarted: true});
  }

  stop() {
    this.subscriptions.forEach(unsubscribe => unsubscribe());
    this.updateConditions({isStarted: false});
  }

  /** Replaces the socket, since one that was opened on another network may be dead. */
  updateConditions(changes) {
    Object.assign(this.conditions, changes);
    clearTimeout(this.reconnectTimer);
    this.controller?.abort();
    this.onStatus({isLive: false});
    if (Object.values(this.conditions).every(Boolean)) {
      this.controller = new AbortController();
      this.connectWithRetry(this.controller.signal);
    }
  }

  async connectWithRetry(signal) {
    // The record sync shows the user any failure that lasts.
    await this.api
      .runAuthorized(headers => this.receiveMessages(headers, signal))
      .catch(() => {});
    if (!signal.aborted) {
      this.onStatus({isLive: false});
      this.reconnectTimer = setTimeout(
        () => this.updateConditions({}),
        Math.min(getRetryDelayMs(++this.failureCount), MAX_RECONNECT_DELAY_MS),
      );
    }
  }

  /** Settles when the socket closes, and rejects with status 401 if the server refused the token. */
  receiveMessages({Authorization}, signal) {
    return new Promise((resolve, reject) => {
      if (signal.aborted) {
        resolve();
        return;
      }
      const socket = this.services.openWebSocket(
        `${this.services.apiUrl.replace(/^http/, 'ws')}/live`,
      );
      const closeSocket = () => {
        clearTimeout(idleTimer);
        socket.close();
        resolve();
      };
      let idleTimer = setTimeout(closeSocket, IDLE_TIMEOUT_MS);
      signal.addEventListener('abort', closeSocket);
      socket.onopen = () => socket.send(Authorization);
      socket.onmessage = ({data}) => {
        this.failureCount = 0;
        clearTimeout(idleTimer);
        idleTimer = setTimeout(closeSocket, IDLE_TIMEOUT_MS);
        if (data === 'changes') {
          this.onStatus({isLive: true});
          this.onChanges();
        }
      };
      socket.onclose = ({code}) => {
        if (code === TOKEN_REFUSED_CLOSE_CODE) {
          reject(
            new AppError(
              'session_expired',
              `the socket closed with code ${code}`,
              {status: 401},
            ),
          );
        }
        closeSocket();
      };
    });
  }
}
