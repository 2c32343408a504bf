import {seedCertificates} from './certificates';
import {seedChecklistRuns} from './checklistRuns';
import {seedChecklistTemplates} from './checklistTemplates';
import {seedChemicals} from './chemicals';
import {seedDeviations} from './deviations';
import {seedHours} from './hours';
import {seedMachineChecks} from './machineChecks';
import {seedMachines} from './machines';
import {seedPayroll} from './payroll';
import {seedPeople} from './people';
import {seedProjects} from './projects';
import {seedSafetyForms} from './safetyForms';
import {seedSites} from './sites';
import {seedTrips} from './trips';

/**
 * What the seed steps share. Each step receives it and may return members to add.
 *
 * @typedef {object} Seed
 * @property {{apiUrl: string, databaseUrl: string}} server
 * @property {string} emailDomain
 * @property {string} today
 * @property {Record<string, import('../support/ApiSession').ApiSession>} people By lower-case first name.
 * @property {Record<string, object>} projects By number.
 * @property {object[]} jobs
 */

const SEED_STEPS = [
  seedPeople,
  seedProjects,
  seedHours,
  seedTrips,
  seedPayroll,
  seedChecklistTemplates,
  seedMachines,
  seedCertificates,
  seedChecklistRuns,
  seedMachineChecks,
  seedSafetyForms,
  seedDeviations,
  seedChemicals,
  seedSites,
];

/**
 * Creates the sample firm through the public API, with data relative to `today`.
 *
 * @returns {Promise<Seed>}
 */
export async function seedCompany({server, emailDomain, today}) {
  const seed = {server, emailDomain, today};
  for (const runStep of SEED_STEPS) {
    Object.assign(seed, await runStep(seed));
  }
  return seed;
}
