import { readFileSync, readdirSync } from 'node:fs';
import path from 'node:path';

import { dependencies } from '../../package.json';
import { fonts } from '../../src/theme';

const resolvePath = relativePath => path.join(__dirname, '../..', relativePath);
const readProjectFile = relativePath =>
  readFileSync(resolvePath(relativePath), 'utf8');

const findMatches = (text, pattern) =>
  [...text.matchAll(pattern)].map(match => match[1]);

const readLibraryManifests = packageName => {
  const directory = `node_modules/${packageName}/android/src/main`;
  return readdirSync(resolvePath(`node_modules/${packageName}`)).includes(
    'android',
  )
    ? readdirSync(resolvePath(directory))
        .filter(fileName => fileName.startsWith('AndroidManifest'))
        .map(fileName => readProjectFile(`${directory}/${fileName}`))
    : [];
};

test('the Android manifest keeps or removes every permission that a library declares', () => {
  const permissionPattern = /<uses-permission[^>]*android:name="([^"]+)"/g;
  const appManifest = readProjectFile(
    'android/app/src/main/AndroidManifest.xml',
  );
  const libraryManifests = Object.keys(dependencies)
    .flatMap(readLibraryManifests)
    .join('');
  const libraryPermissions = findMatches(libraryManifests, permissionPattern);

  expect(libraryPermissions).not.toHaveLength(0);
  expect(findMatches(appManifest, permissionPattern)).toEqual(
    expect.arrayContaining(libraryPermissions),
  );
});

test.each(Object.values(fonts))(
  'iOS bundles and registers the font %s',
  fontFamily => {
    expect(readProjectFile('ios/Yiriwa/Info.plist')).toContain(
      `<string>${fontFamily}.ttf</string>`,
    );
    expect(readProjectFile('ios/Yiriwa.xcodeproj/project.pbxproj')).toContain(
      `${fontFamily}.ttf in Resources`,
    );
  },
);

test.each(['en', 'fr'])(
  'every iOS usage description is translated to %s',
  language => {
    const keyPattern = /(NS\w+UsageDescription)/g;
    const translations = readProjectFile(
      `ios/Yiriwa/${language}.lproj/InfoPlist.strings`,
    );
    expect(findMatches(translations, keyPattern)).toEqual(
      findMatches(readProjectFile('ios/Yiriwa/Info.plist'), keyPattern),
    );
  },
);
