// Usage: npm run test:faults -- [--seeds 1-10]
import {mkdir, writeFile} from 'node:fs/promises';
import path from 'node:path';
import {parseArgs} from 'node:util';
import {BUILD_DIRECTORY, buildServer} from '../support/goServer';
import {createFirm, logIn} from './firm';
import {describeWrite} from './oracle/writeChecks';
import {Simulation} from './Simulation';
import {Statistics} from './Statistics';
import {readTables, replaceTables} from './tableSnapshot';
import {TestServer} from './TestServer';

const PHONE_USER_NAMES = ['ingrid', 'ola', 'kari', 'kari', 'piotr'];
const PROGRESS_INTERVAL = 25;

function parseSeedRange() {
  const {seeds} = parseArgs({
    options: {seeds: {type: 'string', default: '1-10'}},
  }).values;
  const [, first, last = first] = /^(\d+)(?:-(\d+))?$/.exec(seeds) ?? [];
  if (!(Number(first) <= Number(last))) {
    throw new Error(
      `--seeds is "${seeds}", expected a seed such as 7 or a range such as 1-1000`,
    );
  }
  return [Number(first), Number(last)];
}

/** Writes every save and every pushed item of a run to a file, and resolves to its path. */
async function writeTrace(seed, {ledger, network, restoreScenario}) {
  const lines = [
    ...ledger.writes.map(
      write =>
        `${describeWrite(write)}: save ${write.outcome}, ${write.result ?? 'not sent'}`,
    ),
    ...network.pushes.flatMap(({phone, items, results}, pushIndex) => [
      ...(pushIndex === restoreScenario?.earlierPushCount ? ['restore'] : []),
      ...items.map(
        (item, index) =>
          `push ${pushIndex} of ${phone.name}: ${JSON.stringify({item, result: results[index]})}`,
      ),
    ]),
  ];
  const tracePath = path.join(BUILD_DIRECTORY, 'faults', `seed-${seed}.txt`);
  await mkdir(path.dirname(tracePath), {recursive: true});
  await writeFile(tracePath, lines.join('\n'));
  return tracePath;
}

/** Runs each seed from the same database content, and resolves to the number that failed. */
async function runSeeds(server, [firstSeed, lastSeed], statistics) {
  await createFirm(server);
  const logins = await Promise.all(
    PHONE_USER_NAMES.map(name => logIn(server, name)),
  );
  await server.pool.query('DELETE FROM record_revisions');
  const initialTables = await readTables(server.pool);
  let failureCount = 0;
  for (let seed = firstSeed; seed <= lastSeed; seed++) {
    await replaceTables(server.pool, initialTables);
    const simulation = new Simulation(seed, server, statistics);
    const violations = await simulation.run(logins);
    if (violations.length > 0) {
      failureCount++;
      console.error(
        `Seed ${seed} failed. Trace: ${await writeTrace(seed, simulation)}`,
      );
      new Set(violations).forEach(violation => console.error(`  ${violation}`));
    }
    if (seed % PROGRESS_INTERVAL === 0) {
      console.log(`Finished seed ${seed}.`);
    }
  }
  return failureCount;
}

async function runFaultSimulation() {
  const [firstSeed, lastSeed] = parseSeedRange();
  const statistics = new Statistics();
  buildServer();
  const server = await TestServer.create();
  try {
    const failureCount = await runSeeds(
      server,
      [firstSeed, lastSeed],
      statistics,
    );
    console.log(statistics.formatTable());
    console.log(`${failureCount} of ${lastSeed - firstSeed + 1} seeds failed.`);
    process.exitCode = failureCount > 0 ? 1 : 0;
  } finally {
    await server.dispose();
  }
}

runFaultSimulation().catch(error => {
  console.error(error);
  process.exitCode = 1;
});
