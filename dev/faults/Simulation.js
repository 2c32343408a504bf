import {HOUR_MS, MINUTE_MS} from '@domain/calendar';
import {FaultyNetwork} from './FaultyNetwork';
import {Ledger} from './Ledger';
import {checkFinalState} from './oracle';
import {checkOutboxIsDisplayed} from './oracle/phoneChecks';
import {Random} from './Random';
import {RestoreScenario} from './RestoreScenario';
import {SimulatedPhone} from './SimulatedPhone';
import {CLOCK_OFFSETS_MS, WEIGHTED_STEPS} from './steps';

const STEP_COUNT = 100;
const MAX_SETTLING_ROUND_COUNT = 10;
// Far longer than a run, so that real delays never decide which write is the later one.
const STEP_DURATION_MS = 5 * MINUTE_MS;
const STORAGE_FAULT_NAMES = {
  crash: 'crash at a storage write',
  full: 'full storage',
  readOnly: 'full storage that refuses deletes',
};

/** One seeded run of random work and faults. */
export class Simulation {
  /**
   * @param {import('./TestServer').TestServer} server
   * @param {import('./Statistics').Statistics} statistics
   */
  constructor(seed, server, statistics) {
    this.server = server;
    this.statistics = statistics;
    this.random = new Random(seed);
    this.ledger = new Ledger();
    this.network = new FaultyNetwork(this);
    // These two start a process, so only some seeds have them.
    this.killStep = seed % 10 === 1 ? this.random.drawInteger(10, 60) : null;
    this.restoreScenario = seed % 5 === 0 ? new RestoreScenario(this) : null;
    this.now = new Date().setUTCHours(5, 0, 0, 0) - 72 * HOUR_MS;
    this.lastMarkerNumber = 0;
    this.canInterleave = false;
    this.phones = [];
    this.accessTokens = new Map();
    this.violations = [];
  }

  /**
   * @param {object[]} logins One for each phone. The first is an administrator's.
   * @returns {Promise<string[]>} The violations of the sync guarantee.
   */
  async run(logins) {
    try {
      for (const login of logins) {
        await this.addPhone(login);
      }
      await this.runFaultySteps();
      await this.syncUntilSettled();
      return [...this.violations, ...(await checkFinalState(this))];
    } catch (error) {
      return [...this.violations, error.stack];
    } finally {
      await Promise.all(
        this.phones.map(phone => phone.database.deleteDatabase()),
      );
    }
  }

  async addPhone({user, refreshToken}) {
    const tokens = await this.server.postJson('/auth/refresh', {refreshToken});
    const phone = await SimulatedPhone.signIn({
      name: `phone ${this.phones.length + 1} (${user.name})`,
      login: {user, ...tokens},
      sendRequest: (request, sender) =>
        this.network.sendRequest(request, sender),
      now: () => this.now,
      onFault: kind => this.statistics.countFault(STORAGE_FAULT_NAMES[kind]),
    });
    phone.device.setState({
      clockOffsetMs: this.random.drawElement(CLOCK_OFFSETS_MS),
    });
    this.phones.push(phone);
    this.accessTokens.set(phone, tokens.accessToken);
  }

  /** Sends a request as the user of `phone`, without the app and without faults. */
  sendDirectly(phone, request) {
    const headers = {
      Authorization: `Bearer ${this.accessTokens.get(phone)}`,
      'Content-Type': 'application/json',
    };
    return this.server.sendRequest({...request, headers});
  }

  async runFaultySteps() {
    const {network, random} = this;
    network.faultProbability = random.drawElement([0.05, 0.15, 0.35]);
    this.canInterleave = true;
    for (let index = 0; index < STEP_COUNT; index++) {
      network.isKillScheduled ||= index === this.killStep;
      await this.restoreScenario?.runStep(index);
      await this.runStep(random.drawElement(this.phones));
    }
    this.canInterleave = false;
    network.faultProbability = 0;
    network.isKillScheduled = false;
  }

  async runStep(phone) {
    this.now += STEP_DURATION_MS;
    if (this.random.drawBoolean(0.5)) {
      phone.storageFaults.clearFaults();
    }
    if (this.random.drawBoolean(0.2)) {
      phone.device.setState({isOnline: true});
    }
    if (!phone.appProcess.isRunning) {
      await this.restartApp(phone);
    }
    await this.random.drawWeighted(WEIGHTED_STEPS)(this, phone);
  }

  /** Sometimes runs a step while a response is on its way to `waitingPhone`. */
  async interleaveStep(waitingPhone) {
    const {phones, random} = this;
    if (this.canInterleave && random.drawBoolean(0.2)) {
      this.canInterleave = false;
      await this.runStep(
        random.drawBoolean() ? waitingPhone : random.drawElement(phones),
      ).catch(error => this.violations.push(error.stack));
      this.canInterleave = true;
    }
  }

  async restartApp(phone) {
    await phone.restartApp();
    this.ledger.resolveCrashedWrites(phone);
    if (phone.storageFaults.state === 'writable') {
      this.violations.push(...(await checkOutboxIsDisplayed(phone)));
    }
  }

  /** Ends every fault, restarts the apps, and syncs until a round has pushed nothing. */
  async syncUntilSettled() {
    const {lateDeliveries, pushes} = this.network;
    for (const deliver of lateDeliveries) {
      await deliver();
    }
    for (const phone of this.phones) {
      phone.storageFaults.clearFaults();
      phone.device.setState({isOnline: true});
      await this.restartApp(phone);
    }
    for (let round = 0; round < MAX_SETTLING_ROUND_COUNT; round++) {
      const pushCount = pushes.length;
      for (const phone of this.phones) {
        await phone.syncFully();
      }
      if (pushes.length === pushCount) {
        return;
      }
    }
    this.violations.push(
      `phones still push after ${MAX_SETTLING_ROUND_COUNT} rounds`,
    );
  }
}
