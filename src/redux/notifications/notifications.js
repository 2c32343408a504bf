import {
  EMPTY_INBOX,
  getNotificationBody,
  getNotificationTitle,
  markAsRead,
  updateInbox,
} from '@domain/notifications/inbox';
import {joinTexts} from '@domain/text';
import {createJsonStore} from '@storage/jsonStore';
import {defineLocalQuery} from '../queries';
import {listTriggers} from './triggers';

const INBOX_KEY = 'notificationInbox';

/** Resolves to null until the inbox has been updated once. */
function readInbox({store}) {
  return createJsonStore(store).readValue(INBOX_KEY);
}

async function writeInbox({store, events}, inbox) {
  await createJsonStore(store).writeValue(INBOX_KEY, inbox);
  events.emit('changed', [INBOX_KEY]);
}

/**
 * Resolves to the notifications to show on the phone. The first update after sign-in has none.
 * It holds the write lock, so that it sees a change by the user before a push marks it as synced.
 */
function storeNewNotifications(workspace) {
  return workspace.writer.runExclusive(async () => {
    const storedInbox = await readInbox(workspace);
    const {inbox, added} = updateInbox(
      storedInbox ?? EMPTY_INBOX,
      await listTriggers(workspace),
      workspace.services.clock.now(),
    );
    if (JSON.stringify(inbox) !== JSON.stringify(storedInbox)) {
      await writeInbox(workspace, inbox);
    }
    return storedInbox ? added : [];
  });
}

/** Updates the inbox from the phone's records, and shows a local notification for each addition. */
export const raiseNotifications =
  t =>
  async (_dispatch, _getState, {workspace, services: {push, clock}}) => {
    const added = await storeNewNotifications(workspace);
    if (added.length > 0 && (await push.requestPermission())) {
      for (const notification of added) {
        const text = joinTexts(
          [
            getNotificationTitle(t, notification),
            getNotificationBody(t, notification),
          ],
          ': ',
        );
        await push.scheduleLocal(notification.id, new Date(clock.now()), text);
      }
    }
  };

/** Raises notifications now and after each pull and save. Returns a function that stops it. */
export const watchNotifications =
  t =>
  (dispatch, _getState, {workspace: {events}}) => {
    const eventNames = ['recordsPulled', 'itemsQueued'];
    const handleChange = () =>
      dispatch(raiseNotifications(t)).catch(error =>
        console.warn('Raising notifications failed', error),
      );
    eventNames.forEach(name => events.on(name, handleChange));
    handleChange();
    return () => eventNames.forEach(name => events.off(name, handleChange));
  };

/** Ids that are not in the inbox, such as those of reminders, are ignored. */
export const markNotificationsAsRead =
  ids =>
  (_dispatch, _getState, {workspace}) =>
    workspace.writer.runExclusive(async () => {
      const inbox = await readInbox(workspace);
      const isSelected = ({id, isRead}) => !isRead && ids.includes(id);
      if (inbox?.notifications.some(isSelected)) {
        const notifications = markAsRead(inbox.notifications, isSelected);
        await writeInbox(workspace, {...inbox, notifications});
      }
    });

/** Omits the notifications whose record was deleted or may no longer be read. */
export async function listNotifications(workspace) {
  const {notifications} = (await readInbox(workspace)) ?? EMPTY_INBOX;
  const availabilityFlags = await Promise.all(
    notifications.map(
      ({entity, recordId}) =>
        !entity || workspace.reader.getRecord(entity, recordId),
    ),
  );
  return notifications.filter((_, index) => availabilityFlags[index]);
}

export const useNotificationsQuery = defineLocalQuery(
  'notifications',
  [INBOX_KEY, 'deviation', 'safetyForm', 'trip'],
  listNotifications,
);
