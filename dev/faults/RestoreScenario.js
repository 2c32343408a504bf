import {runServerCommand} from '../support/goServer';
import {readRevisions} from './oracle/serverState';
import {readTables, replaceTables} from './tableSnapshot';

/** Backs the database up at one step of a run, and restores it at a later one. */
export class RestoreScenario {
  /** @param {import('./Simulation').Simulation} simulation */
  constructor(simulation) {
    this.simulation = simulation;
    this.backupStep = simulation.random.drawInteger(0, 35);
    this.restoreStep = simulation.random.drawInteger(55, 80);
  }

  async runStep(stepIndex) {
    const {server} = this.simulation;
    if (stepIndex === this.backupStep) {
      this.backup = await readTables(server.pool);
      this.backupRevisionCount = (await readRevisions(server)).length;
    } else if (stepIndex === this.restoreStep) {
      await this.recordLosses();
      await this.restoreBackup();
    }
  }

  async recordLosses() {
    const {ledger, network, phones, server} = this.simulation;
    const revisions = await readRevisions(server);
    this.lostRevisions = revisions.slice(this.backupRevisionCount);
    this.earlierWriteCount = ledger.writes.length;
    this.earlierPushCount = network.pushes.length;
    this.earlierProblemCount = ledger.shownProblems.length;
    this.recordIdsByPhone = new Map();
    for (const phone of phones) {
      const rows = await phone.database.queryRows('SELECT id FROM records');
      this.recordIdsByPhone.set(phone, new Set(rows.map(row => row.id)));
    }
  }

  /** Keeping the refresh tokens stands in for everyone signing in again, which costs a bcrypt each. */
  async restoreBackup() {
    const {server, statistics} = this.simulation;
    const {refresh_tokens} = await readTables(server.pool);
    await replaceTables(server.pool, {...this.backup, refresh_tokens});
    runServerCommand(server.databaseUrl, ['invalidate-cursors']);
    statistics.countFault('database restored from a backup');
  }
}
