import {existsSync, readdirSync} from 'node:fs';
import {basename, dirname, join} from 'node:path';
import {parse as parseOpenStep} from '@bacons/xcode/json';
import {parse as parsePlist} from 'plist';
import sharp from 'sharp';
import {name as appName} from '../../app.json';
import {dependencies, version} from '../../package.json';
import {LANGUAGES} from '../../src/i18n/language';
import {
  APPLICATION_ID,
  listFiles,
  PAGE_COLORS,
  readText,
  TEXT_FONT_NAMES,
} from './projectFiles';

const APP_DIRECTORY = 'ios/Shiwakefuda';
const ASSET_CATALOG = `${APP_DIRECTORY}/Images.xcassets`;
const ICON_FONT_DIRECTORY =
  'node_modules/@react-native-vector-icons/material-design-icons/fonts';

const projectText = readText('ios/Shiwakefuda.xcodeproj/project.pbxproj');
const {objects, rootObject} = parseOpenStep(projectText);
const infoPlist = parsePlist(readText(APP_DIRECTORY, 'Info.plist'));

function listObjects(isa) {
  return Object.values(objects).filter(object => object.isa === isa);
}

function listBuildPhaseFiles(isa) {
  return listObjects(isa)[0].files.map(id => objects[objects[id].fileRef].name);
}

function getBuildSettings(configurationName) {
  const [target] = listObjects('PBXNativeTarget');
  return objects[target.buildConfigurationList].buildConfigurations
    .map(id => objects[id])
    .find(({name}) => name === configurationName).buildSettings;
}

function readAsset(name) {
  return JSON.parse(readText(ASSET_CATALOG, name, 'Contents.json'));
}

function listAccessedApiTypes(manifestPath) {
  return parsePlist(readText(manifestPath)).NSPrivacyAccessedAPITypes.map(
    entry => entry.NSPrivacyAccessedAPIType,
  );
}

it.each(['Debug', 'Release'])(
  '%s has the bundle id and the version of package.json',
  name => {
    expect(getBuildSettings(name)).toMatchObject({
      PRODUCT_BUNDLE_IDENTIFIER: APPLICATION_ID,
      MARKETING_VERSION: version,
    });
  },
);

it('defines every object that the project references', () => {
  expect(new Set(projectText.match(/\b[0-9A-F]{24}\b/g))).toEqual(
    new Set(Object.keys(objects)),
  );
});

it('references only files that exist', () => {
  const projectPaths = listObjects('PBXFileReference')
    // `pod install` generates the xcconfig files.
    .filter(
      file => file.sourceTree === '<group>' && !file.path.endsWith('.xcconfig'),
    )
    .map(file => join('ios', file.path));
  const imagePaths = listFiles(ASSET_CATALOG)
    .filter(path => basename(path) === 'Contents.json')
    .flatMap(path =>
      (JSON.parse(readText(path)).images ?? []).map(image =>
        join(dirname(path), image.filename),
      ),
    );
  const paths = [
    ...projectPaths,
    ...imagePaths,
    getBuildSettings('Debug').ENTRY_FILE,
  ];

  expect(paths.filter(path => !existsSync(path))).toEqual([]);
});

it('compiles every Swift file', () => {
  expect(listBuildPhaseFiles('PBXSourcesBuildPhase').sort()).toEqual(
    readdirSync(APP_DIRECTORY).filter(name => name.endsWith('.swift')),
  );
});

it('copies the resources and registers the fonts', () => {
  expect(listBuildPhaseFiles('PBXResourcesBuildPhase').sort()).toEqual([
    'Images.xcassets',
    'InfoPlist.strings',
    ...TEXT_FONT_NAMES,
    'PrivacyInfo.xcprivacy',
  ]);
  expect(infoPlist.UIAppFonts).toEqual([
    ...readdirSync(ICON_FONT_DIRECTORY),
    ...TEXT_FONT_NAMES,
  ]);
});

it('starts the registered component from the scene delegate', () => {
  const [scene] =
    infoPlist.UIApplicationSceneManifest.UISceneConfigurations
      .UIWindowSceneSessionRoleApplication;
  const [, className] = scene.UISceneDelegateClassName.split('.');
  const source = readText(APP_DIRECTORY, `${className}.swift`);

  expect(source).toContain(
    `class ${className}: UIResponder, UIWindowSceneDelegate`,
  );
  expect(source).toContain(`withModuleName: "${appName}"`);
});

it('loads dev/index in debug builds only', () => {
  expect(readText(APP_DIRECTORY, 'AppDelegate.swift')).toMatch(
    /#if DEBUG\n.*forBundleRoot: "dev\/index".*\n#else/,
  );
  expect(getBuildSettings('Debug').ENTRY_FILE).toBe('dev/index.js');
  expect(getBuildSettings('Release').ENTRY_FILE).toBeUndefined();
});

it('declares every interface language', () => {
  expect(infoPlist.CFBundleLocalizations).toEqual(LANGUAGES);
  expect(objects[rootObject].knownRegions).toEqual(
    expect.arrayContaining(LANGUAGES),
  );
});

it.each([
  ['en', 'Shiwakefuda'],
  ['ja', '仕訳ふだ'],
])('has the %s display name %s', (language, expected) => {
  const strings = readText(
    APP_DIRECTORY,
    `${language}.lproj/InfoPlist.strings`,
  );
  expect(parseOpenStep(`{${strings}}`).CFBundleDisplayName).toBe(expected);
});

it('allows portrait on phones and every orientation on tablets', () => {
  expect(infoPlist.UISupportedInterfaceOrientations).toEqual([
    'UIInterfaceOrientationPortrait',
  ]);
  expect(infoPlist['UISupportedInterfaceOrientations~ipad']).toHaveLength(4);
});

it('launches with the logo on the page color of each theme', () => {
  const {UIColorName, UIImageName} = infoPlist.UILaunchScreen;
  const colorEntries = readAsset(`${UIColorName}.colorset`).colors.map(
    ({appearances, color}) => {
      const {red, green, blue} = color.components;
      return [
        appearances?.[0].value ?? 'light',
        `#${red}${green}${blue}`.replaceAll('0x', '').toLowerCase(),
      ];
    },
  );

  expect(Object.fromEntries(colorEntries)).toEqual(PAGE_COLORS);
  expect(readAsset(`${UIImageName}.imageset`).images).not.toHaveLength(0);
});

it('has a 1024-pixel icon without an alpha channel', async () => {
  const icon = sharp(join(ASSET_CATALOG, 'AppIcon.appiconset/AppIcon.png'));
  expect(await icon.metadata()).toMatchObject({
    width: 1024,
    height: 1024,
    hasAlpha: false,
  });
});

it('has purpose strings only for the APIs that linked libraries reference', () => {
  expect(
    Object.keys(infoPlist).filter(key => key.endsWith('UsageDescription')),
  ).toEqual(['NSMicrophoneUsageDescription', 'NSPhotoLibraryUsageDescription']);
});

it('declares no tracking, and the API categories that the dependencies declare', () => {
  const manifestPath = join(APP_DIRECTORY, 'PrivacyInfo.xcprivacy');
  const expectedTypes = Object.keys(dependencies)
    .map(name => join('node_modules', name))
    .filter(directory =>
      readdirSync(directory).some(name => name.endsWith('.podspec')),
    )
    .flatMap(listFiles)
    .filter(path => path.endsWith('.xcprivacy'))
    .flatMap(listAccessedApiTypes);

  expect(new Set(listAccessedApiTypes(manifestPath))).toEqual(
    new Set(expectedTypes),
  );
  expect(parsePlist(readText(manifestPath))).toMatchObject({
    NSPrivacyTracking: false,
    NSPrivacyCollectedDataTypes: [],
  });
});

it.each(['DISABLE_AUDIOAPI_FFMPEG', 'DISABLE_AUDIOAPI_STATIC_EXTERNAL_LIBS'])(
  'sets %s in the Podfile',
  name => {
    expect(readText('ios/Podfile')).toContain(`ENV['${name}'] = '1'`);
  },
);
