import {execFileSync, spawn} from 'node:child_process';
import {once} from 'node:events';
import path from 'node:path';
import {createInterface} from 'node:readline';

export const PROJECT_DIRECTORY = path.resolve(__dirname, '../..');
export const BUILD_DIRECTORY = path.join(PROJECT_DIRECTORY, 'build');

const SERVER_BINARY = path.join(BUILD_DIRECTORY, 'feltvern');

export function buildServer() {
  execFileSync(
    'go',
    ['build', '-o', BUILD_DIRECTORY + path.sep, './cmd/feltvern'],
    {
      cwd: path.join(PROJECT_DIRECTORY, 'server'),
      stdio: 'inherit',
    },
  );
}

/** Runs a `feltvern` command to completion. */
export function runServerCommand(databaseUrl, commandArguments, input) {
  execFileSync(SERVER_BINARY, commandArguments, {
    input,
    env: {...process.env, DATABASE_URL: databaseUrl},
  });
}

/**
 * Starts `feltvern serve` and resolves once it listens. Log lines above level INFO are printed.
 *
 * @param {Record<string, string>} environment Overrides `process.env`.
 * @returns {Promise<{apiUrl: string, pid: number, stopServer: (signal?: string) => Promise<void>}>}
 */
export async function startServer(environment) {
  const child = spawn(SERVER_BINARY, ['serve'], {
    env: {...process.env, ...environment},
    stdio: ['ignore', 'inherit', 'pipe'],
  });
  const closed = once(child, 'close');
  const address = await new Promise((resolve, reject) => {
    closed.then(
      ([code]) => reject(new Error(`feltvern serve exited with code ${code}`)),
      reject,
    );
    createInterface({input: child.stderr}).on('line', line => {
      if (/"msg":"listening".*"service":"api"/.test(line)) {
        resolve(JSON.parse(line).address);
      } else if (!line.includes('"level":"INFO"')) {
        console.error(line);
      }
    });
  });
  return {
    apiUrl: `http://${address}`,
    pid: child.pid,
    async stopServer(signal) {
      child.kill(signal);
      await closed;
    },
  };
}
