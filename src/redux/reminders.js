import {Mutex} from 'async-mutex';
import {toTimestamp} from '@domain/calendar';

// A call can wait on the permission prompt, and must not overwrite the result of a later one.
const mutex = new Mutex();

/**
 * Makes the future ones among `reminders` the only scheduled notifications whose id starts with `prefix`.
 *
 * @param {string} prefix
 * @param {{id: string, instant: string, text: string}[]} reminders
 */
export const replaceReminders =
  (prefix, reminders) =>
  (_dispatch, _getState, {services: {push, clock}}) =>
    mutex.runExclusive(async () => {
      const ids = new Set(reminders.map(({id}) => id));
      for (const id of await push.listScheduledIds()) {
        if (id.startsWith(prefix) && !ids.has(id)) {
          await push.cancelLocal(id);
        }
      }
      const upcoming = reminders.filter(
        ({instant}) => toTimestamp(instant) > clock.now(),
      );
      if (upcoming.length > 0 && (await push.requestPermission())) {
        for (const {id, instant, text} of upcoming) {
          await push.scheduleLocal(id, new Date(instant), text);
        }
      }
    });
