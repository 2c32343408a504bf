import {getOsloDate, toIsoString} from '@domain/calendar';
import {
  closeCheckIn,
  getPersonId,
  validateDeparture,
} from '@domain/sites/checkIns';
import {createId} from '@utils/ids';
import {readPosition} from '../position';
import {
  attachPosition,
  buildClockInChanges,
  buildClockOutChanges,
} from '../time/clock';
import {findRunningEntry} from '../time/entryReads';
import {listOpenCheckIns} from './siteReads';

function createCheckIn(fields, now) {
  const inAt = toIsoString(now);
  return {id: createId(), inAt, date: getOsloDate(now), ...fields};
}

/** Returns the changes that close the open check-ins of the same people, then add `checkIns`. */
async function buildCheckInChanges(reader, checkIns) {
  const inAtByPersonId = new Map(
    checkIns.map(checkIn => [getPersonId(checkIn), checkIn.inAt]),
  );
  // Check-ins are not indexed by guest.
  const userIds = checkIns.map(checkIn => checkIn.userId);
  const filters = userIds.every(Boolean) ? {userId: userIds} : {};
  const closedCheckIns = (await listOpenCheckIns(reader, filters))
    .filter(open => inAtByPersonId.has(getPersonId(open)))
    .map(open => closeCheckIn(open, inAtByPersonId.get(getPersonId(open))));
  return [...closedCheckIns, ...checkIns].map(record => ({
    entity: 'checkIn',
    record,
  }));
}

/** There are no changes if the running entry needs its end time from the user. */
async function buildWorkChanges(workspace, work) {
  const runningEntry = await findRunningEntry(workspace);
  return runningEntry
    ? (await buildClockOutChanges(workspace, runningEntry, work)).changes
    : buildClockInChanges(workspace, work);
}

/** Saves the result of `update`, unless the check-in has been closed or deleted meanwhile. */
function updateOpenCheckIn({reader, writer}, checkInId, update) {
  return writer.saveChanges(async () => {
    const checkIn = await reader.getRecord('checkIn', checkInId);
    return checkIn && !checkIn.outAt
      ? [{entity: 'checkIn', record: update(checkIn)}]
      : [];
  });
}

const attachPositions =
  (checkIn, timeEntry) =>
  async (dispatch, _getState, {workspace}) => {
    const position = await dispatch(readPosition());
    if (position && checkIn.lat === undefined) {
      await updateOpenCheckIn(workspace, checkIn.id, current => ({
        ...current,
        lat: position.lat,
        lng: position.lng,
      }));
    }
    if (position && timeEntry) {
      await dispatch(attachPosition(timeEntry.id));
    }
  };

/**
 * How the user identified the site.
 *
 * @typedef {object} Arrival
 * @property {object} site
 * @property {'qr' | 'gps' | 'manual'} method
 * @property {string} [qrToken]
 * @property {import('../../services').Position} [position] If absent, it is added when a fix arrives.
 */

/**
 * Checks the user in, and starts the clock on `work` in the same write. Resolves to the check-in.
 *
 * @param {Arrival} arrival
 * @param {{projectId: string, jobId?: string}} [work]
 */
export const checkInUser =
  ({site, method, qrToken, position}, work) =>
  async (dispatch, _getState, {workspace, services}) => {
    const {reader, writer, userId} = workspace;
    const {lat, lng} = position ?? {};
    const checkIn = createCheckIn(
      {siteId: site.id, userId, method, qrToken, lat, lng},
      services.clock.now(),
    );
    let workChanges = [];
    await writer.saveChanges(async () => {
      workChanges = work ? await buildWorkChanges(workspace, work) : [];
      return [
        ...(await buildCheckInChanges(reader, [checkIn])),
        ...workChanges,
      ];
    });
    const timeEntry = workChanges.at(-1)?.record;
    dispatch(attachPositions(checkIn, timeEntry)).catch(() => {});
    return checkIn;
  };

/**
 * Checks in other people, as a supervisor.
 *
 * @param {({userId: string} | {guestId: string})[]} people
 * @param {object[]} [newGuests] Saved in the same write.
 */
export const checkInPeople =
  (siteId, people, newGuests = []) =>
  (_dispatch, _getState, {workspace, services}) => {
    const fields = {siteId, method: 'manual', registeredById: workspace.userId};
    const checkIns = people.map(person =>
      createCheckIn({...fields, ...person}, services.clock.now()),
    );
    return workspace.writer.saveChanges(async () => [
      ...newGuests.map(record => ({entity: 'guest', record})),
      ...(await buildCheckInChanges(workspace.reader, checkIns)),
    ]);
  };

/** Closes a check-in at the typed `outAt`, or now if it is omitted. */
export const checkOutPerson =
  (checkInId, outAt) =>
  (_dispatch, _getState, {workspace, services}) =>
    updateOpenCheckIn(workspace, checkInId, checkIn => {
      const now = services.clock.now();
      if (outAt) {
        validateDeparture(checkIn, outAt, now);
      }
      return closeCheckIn(checkIn, outAt ?? now);
    });
