import {toIsoString} from '../calendar';
import {translatePresetSentences, translatePresetTitle} from '../presets';

const MAX_NOTIFICATION_COUNT = 100;

/**
 * Something in the phone's records that needs the user's action, such as an assigned deviation.
 *
 * @typedef {object} Trigger
 * @property {string} kind Selects the title and the destination.
 * @property {string} recordId The argument of the kind's notification route.
 * @property {string} [entity] The entity of `recordId`, if that is the id of a record.
 * @property {object} [values] Values that the title interpolates.
 * @property {string} body
 * @property {boolean} isOwnAction
 */

/** @typedef {Omit<Trigger, 'isOwnAction'> & {id: string, receivedAt: string, isRead: boolean}} Notification */

/**
 * @typedef {object} Inbox
 * @property {string[]} triggerIds The triggers that were present at the last update.
 * @property {Notification[]} notifications Newest first.
 */

/** @type {Inbox} */
export const EMPTY_INBOX = {triggerIds: [], notifications: []};

function getTriggerId({kind, recordId}) {
  return `${kind}/${recordId}`;
}

/**
 * Adds a notification for each trigger that has appeared since the last update, unless the user
 * caused it. A notification whose trigger has disappeared needs no attention, and counts as read.
 *
 * @param {Inbox} inbox
 * @param {Trigger[]} triggers
 * @returns {{inbox: Inbox, added: Notification[]}}
 */
export function updateInbox(inbox, triggers, now) {
  const triggerIds = triggers.map(getTriggerId);
  const added = triggers
    .filter(trigger => !trigger.isOwnAction)
    .filter(trigger => !inbox.triggerIds.includes(getTriggerId(trigger)))
    .map(({isOwnAction, ...trigger}) => ({
      ...trigger,
      id: getTriggerId(trigger),
      receivedAt: toIsoString(now),
      isRead: false,
    }));
  const earlier = markAsRead(
    inbox.notifications.filter(({id}) => !added.some(other => other.id === id)),
    ({id}) => !triggerIds.includes(id),
  );
  const notifications = [...added, ...earlier].slice(0, MAX_NOTIFICATION_COUNT);
  return {inbox: {triggerIds, notifications}, added};
}

/** @param {Notification[]} notifications */
export function markAsRead(notifications, isSelected) {
  return notifications.map(notification =>
    isSelected(notification) ? {...notification, isRead: true} : notification,
  );
}

/** @param {Notification} notification */
export function getNotificationTitle(t, {kind, values}) {
  return t(`notifications.titles.${kind}`, values);
}

/** @param {Notification} notification */
export function getNotificationBody(t, {entity, body}) {
  return entity === 'deviation'
    ? translatePresetTitle(t, body)
    : translatePresetSentences(t, body);
}
