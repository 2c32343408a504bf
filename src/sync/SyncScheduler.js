import {Mutex} from 'async-mutex';
import {serializeError} from '@domain/AppError';
import {MINUTE_MS} from '@domain/calendar';
import {isAccessError} from './requestErrors';

const SYNC_INTERVAL_MS = 15 * MINUTE_MS;
const MIN_RETRY_DELAY_MS = 5_000;
const MAX_RETRY_DELAY_MS = 10 * MINUTE_MS;

/** Doubles from 5 seconds after the first failure up to 10 minutes. */
export function getRetryDelayMs(failureCount) {
  return Math.min(
    MIN_RETRY_DELAY_MS * 2 ** (failureCount - 1),
    MAX_RETRY_DELAY_MS,
  );
}

/**
 * Runs a task on request, on reconnect, on foreground and every 15 minutes, one run at a time.
 * A failed run is retried with backoff, unless the session or account is the cause.
 */
export class SyncScheduler {
  /**
   * @param {import('../services').Services} services
   * @param {() => Promise<void>} runTask
   * @param {(status: {isOnline?: boolean, isSyncing?: boolean, error?: object | null}) => void} [onStatus]
   */
  constructor(services, runTask, onStatus = () => {}) {
    this.services = services;
    this.runTask = runTask;
    this.onStatus = onStatus;
    this.mutex = new Mutex();
    this.isStarted = false;
    this.isOnline = true;
    this.failureCount = 0;
    this.queuedRun = null;
    this.timer = null;
    this.subscriptions = [];
  }

  start() {
    this.isStarted = true;
    this.subscriptions = [
      this.services.network.subscribe(isOnline => {
        const isReconnected = isOnline && !this.isOnline;
        this.isOnline = isOnline;
        this.onStatus({isOnline});
        if (isReconnected) {
          this.requestRun();
        }
      }),
      this.services.appState.subscribe(isActive => {
        if (isActive) {
          this.requestRun();
        }
      }),
    ];
    this.requestRun();
  }

  stop() {
    this.isStarted = false;
    clearTimeout(this.timer);
    this.subscriptions.forEach(unsubscribe => unsubscribe());
  }

  /**
   * Resolves after a run that started after this call, and never rejects. The run is attempted
   * even if the phone reports no network, because that report can be wrong.
   */
  requestRun() {
    this.queuedRun ??= this.mutex.runExclusive(async () => {
      this.queuedRun = null;
      if (this.isStarted) {
        await this.runAndReschedule();
      }
    });
    return this.queuedRun;
  }

  waitUntilIdle() {
    return this.mutex.waitForUnlock();
  }

  async runAndReschedule() {
    clearTimeout(this.timer);
    this.onStatus({isSyncing: true});
    let failure = null;
    try {
      await this.runTask();
    } catch (error) {
      failure = error;
    }
    if (!this.isStarted) {
      return;
    }
    const shouldRetry = failure && !isAccessError(failure);
    this.failureCount = shouldRetry ? this.failureCount + 1 : 0;
    this.timer = setTimeout(
      () => this.requestRun(),
      shouldRetry ? getRetryDelayMs(this.failureCount) : SYNC_INTERVAL_MS,
    );
    this.onStatus({
      isSyncing: false,
      error: failure && serializeError(failure),
    });
  }
}
