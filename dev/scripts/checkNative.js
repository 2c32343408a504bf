// Runs the steps of a release build that need neither Xcode nor the Android SDK.
import assert from 'node:assert';
import {execFile} from 'node:child_process';
import {
  existsSync,
  mkdirSync,
  readdirSync,
  readFileSync,
  rmSync,
} from 'node:fs';
import path from 'node:path';
import {promisify} from 'node:util';
import {listDistinct} from '@utils/collections';

const OUTPUT_DIRECTORY = path.resolve('build/native');
const HERMESC_PATHS = {
  'darwin-arm64': 'osx-bin/hermesc',
  'darwin-x64': 'osx-bin/hermesc',
  'linux-x64': 'linux64-bin/hermesc',
};

async function runCommand(command, commandArguments) {
  const {stdout} = await promisify(execFile)(command, commandArguments, {
    env: {...process.env, API_URL: 'https://feltvern.example.com'},
  });
  return stdout;
}

/** Resolves to the paths of the bundled files, relative to the project. */
async function buildBundle(platform, bundlePath) {
  await runCommand('react-native', [
    'bundle',
    `--platform=${platform}`,
    '--dev=false',
    '--minify=false',
    '--entry-file=index.js',
    `--bundle-output=${bundlePath}`,
    `--sourcemap-output=${bundlePath}.map`,
  ]);
  const {sources} = JSON.parse(readFileSync(`${bundlePath}.map`, 'utf8'));
  return sources.map(source => path.relative('.', source));
}

function checkNoDevelopmentCode(platform, sources) {
  const developmentSources = sources.filter(source =>
    /^(dev|node_modules\/react-native-web)\//.test(source),
  );
  assert(
    developmentSources.length === 0,
    `The ${platform} bundle contains ${developmentSources.join(', ')}`,
  );
}

function hasNativeCode(packageName) {
  return (
    packageName !== 'react-native' &&
    readdirSync(`node_modules/${packageName}`).some(name =>
      name.endsWith('.podspec'),
    )
  );
}

async function checkAutolinking(platform, sources) {
  const {dependencies} = JSON.parse(
    await runCommand('react-native', ['config']),
  );
  const packageNames = sources.flatMap(
    source => source.match(/^node_modules\/((@[^/]+\/)?[^/]+)/)?.[1] ?? [],
  );
  const nativeNames = listDistinct(packageNames).filter(hasNativeCode);
  const unlinkedNames = nativeNames.filter(
    name => !dependencies[name]?.platforms[platform],
  );
  assert(
    unlinkedNames.length === 0,
    `The ${platform} bundle imports ${unlinkedNames.join(', ')}, which autolinking omits`,
  );
  console.log(`${platform}: ${nativeNames.length} native libraries are linked`);
}

async function compileBytecode(platform, bundlePath) {
  const host = `${process.platform}-${process.arch}`;
  if (!HERMESC_PATHS[host]) {
    console.warn(`${platform}: bytecode skipped, hermesc has no ${host} build`);
    return;
  }
  await runCommand(
    `node_modules/hermes-compiler/hermesc/${HERMESC_PATHS[host]}`,
    ['-emit-binary', '-O0', '-w', `-out=${bundlePath}.hbc`, bundlePath],
  );
  console.log(`${platform}: the bundle compiles to Hermes bytecode`);
}

async function runCodegen(platform) {
  const outputDirectory = path.join(OUTPUT_DIRECTORY, `${platform}-codegen`);
  await runCommand('node', [
    'node_modules/react-native/scripts/generate-codegen-artifacts.js',
    `--path=${process.cwd()}`,
    `--targetPlatform=${platform}`,
    `--outputPath=${outputDirectory}`,
  ]);
  assert(
    existsSync(outputDirectory),
    `Codegen did not write ${outputDirectory}`,
  );
  console.log(`${platform}: codegen succeeds`);
}

async function checkPlatform(platform) {
  const bundlePath = path.join(OUTPUT_DIRECTORY, `${platform}.bundle`);
  const sources = await buildBundle(platform, bundlePath);
  checkNoDevelopmentCode(platform, sources);
  await checkAutolinking(platform, sources);
  await compileBytecode(platform, bundlePath);
  await runCodegen(platform);
}

rmSync(OUTPUT_DIRECTORY, {recursive: true, force: true});
mkdirSync(OUTPUT_DIRECTORY, {recursive: true});
Promise.all(['android', 'ios'].map(checkPlatform)).catch(error => {
  console.error(error.message, error.stdout ?? '');
  process.exitCode = 1;
});
