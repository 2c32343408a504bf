import {execSync} from 'node:child_process';
import {mkdirSync, readFileSync} from 'node:fs';
import path from 'node:path';

const OUTPUT_DIRECTORY = 'build/native';
const FORBIDDEN_DIRECTORIES = ['dev', 'node_modules/react-native-web'];

function checkReleaseBundle(platform) {
  const bundlePath = `${OUTPUT_DIRECTORY}/${platform}.bundle`;
  execSync(
    `react-native bundle --platform ${platform} --dev false --minify false --entry-file index.js ` +
      `--bundle-output ${bundlePath} --sourcemap-output ${bundlePath}.map`,
    {stdio: 'inherit'},
  );
  const {sources} = JSON.parse(readFileSync(`${bundlePath}.map`, 'utf8'));
  const forbiddenSources = sources.filter(source =>
    FORBIDDEN_DIRECTORIES.some(directory =>
      source.startsWith(path.resolve(directory) + path.sep),
    ),
  );
  if (forbiddenSources.length > 0) {
    throw new Error(
      `The ${platform} bundle contains ${forbiddenSources.join(', ')}`,
    );
  }
}

mkdirSync(OUTPUT_DIRECTORY, {recursive: true});
['android', 'ios'].forEach(checkReleaseBundle);
