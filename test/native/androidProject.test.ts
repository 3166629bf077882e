import {existsSync, readdirSync} from 'node:fs';
import {basename, dirname, join, parse} from 'node:path';
import {DOMParser, onWarningStopParsing} from '@xmldom/xmldom';
import {getProperties} from 'properties-file';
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

const MANIFEST_PATH = 'android/app/src/main/AndroidManifest.xml';
const RESOURCE_DIRECTORY = 'android/app/src/main/res';
const SOURCE_DIRECTORY = 'android/app/src/main/java/app/shiwakefuda';

const buildScript = readText('android/app/build.gradle');

function listElements(path, tagName) {
  const parser = new DOMParser({onError: onWarningStopParsing});
  const document = parser.parseFromString(readText(path), 'text/xml');
  return Array.from(document.getElementsByTagName(tagName));
}

function getResourceValue(path, name) {
  return listElements(join(RESOURCE_DIRECTORY, path), '*').find(
    element => element.getAttribute('name') === name,
  ).textContent;
}

function listDefinedResources(path) {
  const [type] = basename(dirname(path)).split('-');
  return type === 'values'
    ? listElements(path, '*').map(
        element => `@${element.tagName}/${element.getAttribute('name')}`,
      )
    : [`@${type}/${parse(path).name}`];
}

function listPermissions(path, mergeRule = null) {
  return listElements(path, 'uses-permission')
    .filter(element => element.getAttribute('tools:node') === mergeRule)
    .map(element => element.getAttribute('android:name'));
}

it('declares the application id and the version of package.json', () => {
  expect(buildScript).toContain(`applicationId "${APPLICATION_ID}"`);
  expect(buildScript).toContain(`versionName "${version}"`);
});

it('defines every class that the manifest names', () => {
  for (const tagName of ['application', 'activity']) {
    const [element] = listElements(MANIFEST_PATH, tagName);
    const className = element.getAttribute('android:name').slice(1);
    const source = readText(SOURCE_DIRECTORY, `${className}.kt`);
    expect(source).toContain(`package ${APPLICATION_ID}\n`);
    expect(source).toContain(`class ${className} `);
  }
});

it('defines every resource that an XML file references', () => {
  const resourcePaths = listFiles(RESOURCE_DIRECTORY);
  const definedResources = resourcePaths.flatMap(listDefinedResources);
  const references = [MANIFEST_PATH, ...resourcePaths]
    .filter(path => path.endsWith('.xml'))
    .flatMap(
      path => String(listElements(path, '*')[0]).match(/@\w+\/\w+/g) ?? [],
    )
    // AppCompat defines the resources that start with abc_.
    .filter(reference => !reference.includes('/abc_'));

  expect(references).toContain('@mipmap/ic_launcher_monochrome');
  expect(references.filter(name => !definedResources.includes(name))).toEqual(
    [],
  );
});

it.each([
  ['values/strings.xml', 'app_name', 'Shiwakefuda'],
  ['values-ja/strings.xml', 'app_name', '仕訳ふだ'],
  ['values/colors.xml', 'page_background', PAGE_COLORS.light],
  ['values-night/colors.xml', 'page_background', PAGE_COLORS.dark],
])('%s sets %s to %s', (path, name, expected) => {
  expect(getResourceValue(path, name)).toBe(expected);
});

it('declares every interface language', () => {
  const locales = listElements(
    join(RESOURCE_DIRECTORY, 'xml/locale_config.xml'),
    'locale',
  );
  expect(locales.map(locale => locale.getAttribute('android:name'))).toEqual(
    LANGUAGES,
  );
});

it('requests INTERNET in debug builds and nothing in release builds', () => {
  const libraryPermissions = Object.keys(dependencies)
    .map(name => `node_modules/${name}/android/src/main/AndroidManifest.xml`)
    .filter(existsSync)
    .flatMap(path => listPermissions(path));

  expect(listPermissions('android/app/src/debug/AndroidManifest.xml')).toEqual([
    'android.permission.INTERNET',
  ]);
  expect(listPermissions(MANIFEST_PATH)).toEqual([]);
  expect(listPermissions(MANIFEST_PATH, 'remove')).toEqual(
    expect.arrayContaining(libraryPermissions),
  );
});

it('opts out of predictive back', () => {
  const [application] = listElements(MANIFEST_PATH, 'application');
  expect(application.getAttribute('android:enableOnBackInvokedCallback')).toBe(
    'false',
  );
});

it('enables edge-to-edge and disables the audio codec downloads', () => {
  expect(getProperties(readText('android/gradle.properties'))).toMatchObject({
    edgeToEdgeEnabled: 'true',
    disableAudioapiFFmpeg: 'true',
    disableAudioapiStaticExternalLibs: 'true',
  });
});

it('uses the debug key for the debug build type only', () => {
  const matches = buildScript.matchAll(/(\w+) {[^{}]*signingConfigs\.debug/g);
  expect([...matches].map(([, buildType]) => buildType)).toEqual(['debug']);
});

it('starts the registered component, from dev/index in debug builds', () => {
  expect(readText(SOURCE_DIRECTORY, 'MainActivity.kt')).toContain(
    `getMainComponentName(): String = "${appName}"`,
  );
  expect(readText(SOURCE_DIRECTORY, 'MainApplication.kt')).toContain(
    'jsMainModulePath = "dev/index"',
  );
});

it('sets the screens fragment factory before super.onCreate', () => {
  expect(readText(SOURCE_DIRECTORY, 'MainActivity.kt')).toMatch(
    /fragmentFactory = RNScreensFragmentFactory\(\)\s+super\.onCreate/,
  );
});

it('copies the text fonts from a directory that holds them', () => {
  const [, directory] = buildScript.match(/"copyTextFonts".*\s+from "(.+)"/);
  expect(readdirSync(join('android/app', directory))).toEqual(
    expect.arrayContaining(TEXT_FONT_NAMES),
  );
});
