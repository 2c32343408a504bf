import path from 'node:path';
import Metro from 'metro';
import {PROJECT_DIRECTORY} from './goServer';

/** Resolves to a production build for the browser. `entry` is relative to the project directory. */
export async function buildPreviewBundle(entry) {
  const config = await Metro.loadConfig({
    config: path.join(PROJECT_DIRECTORY, 'dev/preview/metro.config.js'),
  });
  const {code} = await Metro.runBuild(
    {...config, reporter: {update() {}}},
    {entry, platform: 'web', dev: false, minify: false},
  );
  return Buffer.from(code);
}
