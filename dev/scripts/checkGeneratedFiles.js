import {execSync} from 'node:child_process';
import {readFileSync} from 'node:fs';

const GENERATED_PATHS = [
  'server/internal/apischema/openapi.gen.json',
  'server/internal/openapi/server.gen.go',
  'src/api/schema.d.ts',
];

const readGeneratedFiles = () =>
  GENERATED_PATHS.map(path => readFileSync(path, 'utf8'));

const previousContents = readGeneratedFiles();
execSync('npm run --silent generate:api', {stdio: 'pipe', encoding: 'utf8'});
const contents = readGeneratedFiles();
const stalePaths = GENERATED_PATHS.filter(
  (_, index) => contents[index] !== previousContents[index],
);

if (stalePaths.length > 0) {
  console.error(
    `These files were stale and have been regenerated: ${stalePaths.join(', ')}`,
  );
  process.exitCode = 1;
}
