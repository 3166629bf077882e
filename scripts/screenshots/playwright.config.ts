import path from 'node:path';
import {defineConfig, type Project} from '@playwright/test';
import baseConfig from '../../playwright.config';
import {PHONES} from '../../test/e2e/support/emulatePhone';

const ROOT_DIRECTORY = path.resolve(__dirname, '../..');
const VIEWPORTS = [
  ...PHONES.map(({viewport}) => viewport),
  {width: 820, height: 1180},
];
const LOCALES = ['ja', 'en'];
const COLOR_SCHEMES = ['light', 'dark'] as const;

const sceneProjects: Project[] = LOCALES.flatMap(locale => [
  ...VIEWPORTS.flatMap(viewport =>
    COLOR_SCHEMES.map(colorScheme => ({
      name: `${viewport.width}x${viewport.height}-${locale}-${colorScheme}`,
      use: {viewport, locale, colorScheme},
    })),
  ),
  ...PHONES.map(({viewport, insets}) => ({
    name: `${viewport.width}x${viewport.height}-${locale}-large-text`,
    use: {viewport, locale},
    metadata: {insets},
  })),
]);

export default defineConfig({
  ...baseConfig,
  testDir: '.',
  testMatch: 'captureScenes.ts',
  outputDir: path.join(ROOT_DIRECTORY, 'test-results/screenshots'),
  webServer: [baseConfig.webServer ?? []]
    .flat()
    .map(server => ({...server, cwd: ROOT_DIRECTORY})),
  projects: [
    {
      name: 'readme',
      testMatch: 'captureReadmeImage.ts',
      use: {locale: 'ja', deviceScaleFactor: 2},
    },
    ...sceneProjects,
  ],
});
