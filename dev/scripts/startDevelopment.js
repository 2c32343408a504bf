import concurrently from 'concurrently';
import {getOsloDate} from '@domain/calendar';
import {seedCompany} from '../seed';
import {buildServer, startServer} from '../support/goServer';
import {startMailListener} from '../support/mailListener';
import {createDatabaseIfMissing, runSql} from '../support/postgres';

const {DATABASE_URL: databaseUrl, PREVIEW_PORT: previewPort} = process.env;

async function seedIfEmpty(apiUrl) {
  const companies = await runSql(databaseUrl, 'SELECT FROM companies LIMIT 1');
  if (companies.length === 0) {
    console.log('Seeding the sample firm');
    await seedCompany({
      server: {apiUrl, databaseUrl},
      emailDomain: 'fjellstad.example',
      today: getOsloDate(Date.now()),
    });
  }
}

function printMail({to, subject, text}) {
  console.log(`\n[mail] To: ${to}\n[mail] Subject: ${subject}\n\n${text}`);
}

function runBundlers(apiUrl) {
  const commands = [
    {name: 'phone', command: 'react-native start --no-interactive'},
    {
      name: 'preview',
      command: `metro serve --config dev/preview/metro.config.js --host 127.0.0.1 --port ${previewPort}`,
      env: {PREVIEW_API_URL: apiUrl},
    },
  ];
  return concurrently(commands, {
    killOthersOn: ['failure', 'success'],
  }).result.catch(() => {
    throw new Error('A bundler stopped; its output above names the cause.');
  });
}

async function startDevelopment() {
  await createDatabaseIfMissing(databaseUrl);
  buildServer();
  const {apiUrl, stopServer} = await startServer({
    CORS_ORIGINS: `http://127.0.0.1:${previewPort},http://localhost:${previewPort}`,
    ...process.env,
    ...(await startMailListener(printMail)),
  });
  try {
    await seedIfEmpty(apiUrl);
    console.log(`
  Preview      http://127.0.0.1:${previewPort}
  Server       ${apiUrl}
  Metro        http://127.0.0.1:8081
  Mail         printed here, and not delivered
  Test logins  dev/README.md
`);
    await runBundlers(apiUrl);
  } finally {
    await stopServer();
  }
}

startDevelopment().catch(error => {
  console.error(error.message);
  process.exitCode = 1;
});
