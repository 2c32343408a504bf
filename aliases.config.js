const {compilerOptions} = require('./jsconfig.json');

// Editors and Playwright read the import aliases from jsconfig.json, so they are declared there.
module.exports = Object.fromEntries(
  Object.entries(compilerOptions.paths).map(([name, [directory]]) => [
    name.replace('/*', ''),
    directory.replace('/*', ''),
  ]),
);
