import {seedHours} from './hours';
import {seedPeople} from './people';
import {seedProjects} from './projects';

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

const SEED_STEPS = [seedPeople, seedProjects, seedHours];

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
