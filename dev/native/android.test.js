import {readdirSync, readFileSync} from 'node:fs';
import {XMLParser, XMLValidator} from 'fast-xml-parser';

const DIRECTORY = 'android/app/src/main';

const filePaths = readdirSync(DIRECTORY, {recursive: true});
const xmlPaths = filePaths.filter(filePath => filePath.endsWith('.xml'));
const {manifest} = parseXml('AndroidManifest.xml');

function readText(filePath) {
  return readFileSync(`${DIRECTORY}/${filePath}`, 'utf8');
}

function parseXml(filePath) {
  const parser = new XMLParser({
    ignoreAttributes: false,
    attributeNamePrefix: '',
  });
  return parser.parse(readText(filePath));
}

/** Returns references of the form `@type/name`. */
function listDefinedResources(filePath) {
  const [, type, name] = filePath.match(/^res\/([a-z]+)[^/]*\/(\w+)\./) ?? [];
  if (type !== 'values') {
    return type ? [`@${type}/${name}`] : [];
  }
  return Object.entries(parseXml(filePath).resources).flatMap(
    ([valueType, values]) =>
      [values].flat().map(value => `@${valueType}/${value.name}`),
  );
}

test.each(xmlPaths)('%s is well-formed', filePath => {
  expect(XMLValidator.validate(readText(filePath))).toBe(true);
});

test('every referenced resource is defined, except those of AppCompat', () => {
  const references = xmlPaths.flatMap(
    filePath => readText(filePath).match(/@[a-z]+\/(?!abc_)\w+/g) ?? [],
  );

  expect(filePaths.flatMap(listDefinedResources)).toEqual(
    expect.arrayContaining(references),
  );
});

test.each([
  'CAMERA',
  'ACCESS_COARSE_LOCATION',
  'ACCESS_FINE_LOCATION',
  'POST_NOTIFICATIONS',
  'RECEIVE_BOOT_COMPLETED',
])('the manifest declares the permission %s', name => {
  expect(manifest['uses-permission']).toContainEqual({
    'android:name': `android.permission.${name}`,
  });
});

test('backup is turned off', () => {
  expect(manifest.application).toMatchObject({
    'android:allowBackup': 'false',
    'android:dataExtractionRules': '@xml/data_extraction_rules',
  });
});
