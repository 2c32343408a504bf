import {existsSync, readFileSync} from 'node:fs';
import path from 'node:path';
import plist from 'plist';
import xcode from 'xcode';
import {lightTheme} from '@constants/theme';
import {LANGUAGE_NAMES} from '@translations/i18n';
import {listDistinct} from '@utils/collections';

const FONT_FILE_NAMES = listDistinct(
  Object.values(lightTheme.typography).map(
    ({fontFamily}) => `${fontFamily}.ttf`,
  ),
);

const project = xcode
  .project('ios/Feltvern.xcodeproj/project.pbxproj')
  .parseSync();
const objectsById = Object.assign(
  {},
  ...Object.values(project.hash.project.objects),
);
const info = readPlist('Info.plist');

function readPlist(fileName) {
  return plist.parse(readFileSync(`ios/Feltvern/${fileName}`, 'utf8'));
}

/** Returns the paths of the files under a group, without build products. */
function listFilePaths(id, directory) {
  const {children, sourceTree, path: quotedPath = ''} = objectsById[id];
  const ownPath = path.join(directory, quotedPath.replaceAll('"', ''));
  if (children) {
    return children.flatMap(({value}) => listFilePaths(value, ownPath));
  }
  return sourceTree === 'BUILT_PRODUCTS_DIR' ? [] : [ownPath];
}

function listResourceNames() {
  const {files} = project.pbxResourcesBuildPhaseObj(
    project.getFirstTarget().uuid,
  );
  return files.map(({value}) =>
    objectsById[objectsById[value].fileRef].name.replaceAll('"', ''),
  );
}

test('every file of the Xcode project exists, except those that CocoaPods writes', () => {
  const {mainGroup} = project.getFirstProject().firstProject;

  const missingPaths = listFilePaths(mainGroup, 'ios').filter(
    filePath => !filePath.startsWith('ios/Pods/') && !existsSync(filePath),
  );

  expect(missingPaths).toEqual([]);
});

test.each([
  ...FONT_FILE_NAMES,
  `${info.UILaunchStoryboardName}.storyboard`,
  'InfoPlist.strings',
  'PrivacyInfo.xcprivacy',
])('%s is copied into the app', fileName => {
  expect(listResourceNames()).toContain(fileName);
});

test('Info.plist registers every font of the theme and the icon font', () => {
  expect(info.UIAppFonts).toEqual(
    expect.arrayContaining([...FONT_FILE_NAMES, 'MaterialDesignIcons.ttf']),
  );
});

test.each(Object.keys(LANGUAGE_NAMES))(
  'every usage description has a text in %s',
  language => {
    const expectedKeys = Object.keys(info).filter(key =>
      key.endsWith('UsageDescription'),
    );
    const strings = readFileSync(
      `ios/Feltvern/${language}.lproj/InfoPlist.strings`,
      'utf8',
    );

    const keys = [...strings.matchAll(/^"(\w+)" = ".+";$/gm)].map(
      ([, key]) => key,
    );

    expect(keys).toEqual(expectedKeys);
  },
);

test('a release build has no exception from App Transport Security', () => {
  expect(info).not.toHaveProperty('NSAppTransportSecurity');
});

test.each([
  'PreciseLocation',
  'Name',
  'EmailAddress',
  'PhoneNumber',
  'PhotosorVideos',
  'OtherUserContent',
  'UserID',
  'DeviceID',
])('the privacy manifest declares %s as linked to the user', dataType => {
  const manifest = readPlist('PrivacyInfo.xcprivacy');

  expect(manifest.NSPrivacyCollectedDataTypes).toContainEqual(
    expect.objectContaining({
      NSPrivacyCollectedDataType: `NSPrivacyCollectedDataType${dataType}`,
      NSPrivacyCollectedDataTypeLinked: true,
    }),
  );
});
