// Each step takes the `Simulation` and a `SimulatedPhone` whose app is running.
import {HOUR_MS} from '@domain/calendar';
import {ROLES} from '@domain/roles';
import {STORAGE_FAULT_KINDS} from './StorageFaults';
import {dismissNotice, handleFailedItem, saveWork} from './work/userSteps';

export const CLOCK_OFFSETS_MS = [-24 * HOUR_MS, 0, 0, 24 * HOUR_MS];

async function runSync({random}, phone) {
  if (random.drawBoolean(0.7)) {
    await phone.runTask('uploads');
  }
  await phone.runTask('records');
  if (random.drawBoolean(0.1)) {
    await phone.runTask('downloads');
  }
}

function failStorage(simulation, phone) {
  const {random} = simulation;
  const kind = random.drawElement(STORAGE_FAULT_KINDS);
  const isDuringSave = random.drawBoolean();
  const boundaryCount = random.drawInteger(1, isDuringSave ? 6 : 16);
  phone.storageFaults.scheduleFault(kind, boundaryCount);
  return (isDuringSave ? saveWork : runSync)(simulation, phone);
}

function killApp({statistics}, phone) {
  statistics.countFault('app killed');
  phone.appProcess.isRunning = false;
}

function loseCoverage({statistics}, phone) {
  statistics.countFault('period without coverage');
  phone.device.setState({isOnline: false});
}

/** A jump reorders a phone's changes against those of others, which the restore checks take as given. */
function changeClock({random, restoreScenario, statistics}, phone) {
  if (!restoreScenario) {
    statistics.countFault('clock set anew');
    phone.device.setState({
      clockOffsetMs: random.drawElement(CLOCK_OFFSETS_MS),
    });
  }
}

function expireToken({network, statistics}, phone) {
  statistics.countFault('expired access token');
  network.phonesWithExpiredToken.add(phone);
}

/** The first phone's user stays an administrator, so that the checks can read every record. */
async function changeRole(simulation, phone) {
  const {phones, random, statistics} = simulation;
  if (phone !== phones[0]) {
    statistics.countFault('role set anew');
    await simulation.sendDirectly(phones[0], {
      method: 'PATCH',
      path: `/users/${phone.userId}`,
      body: JSON.stringify({role: random.drawElement(ROLES)}),
    });
  }
}

function deliverLateRequest({network}) {
  return network.lateDeliveries.shift()?.();
}

export const WEIGHTED_STEPS = [
  [38, saveWork],
  [30, runSync],
  [5, handleFailedItem],
  [2, dismissNotice],
  [10, failStorage],
  [2, killApp],
  [2, loseCoverage],
  [2, changeClock],
  [2, expireToken],
  [3, changeRole],
  [4, deliverLateRequest],
];
