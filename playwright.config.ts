import {defineConfig} from '@playwright/test';
import {LAUNCH_OPTIONS} from './test/e2e/support/launchOptions';

// Each port has its own build and results, so several runs can share a checkout.
// Vite would otherwise take the second run for an accidental duplicate.
const port = Number(process.env.E2E_PORT ?? 4179);
const buildOptions = `--outDir ../build/e2e-${port} --logLevel warn --bypass-lock`;

export default defineConfig({
  testDir: 'test/e2e',
  testMatch: '*.spec.ts',
  outputDir: `test-results/${port}`,
  fullyParallel: true,
  forbidOnly: true,
  workers: 2,
  timeout: 180_000,
  expect: {timeout: 15_000},
  reporter: 'list',
  use: {
    baseURL: `http://127.0.0.1:${port}`,
    launchOptions: LAUNCH_OPTIONS,
    actionTimeout: 20_000,
    viewport: {width: 390, height: 844},
    hasTouch: true,
    locale: 'en-US',
    timezoneId: 'Asia/Tokyo',
    screenshot: 'only-on-failure',
  },
  webServer: {
    command: `npm run --silent build:web -- ${buildOptions} && npm run --silent preview:web -- ${buildOptions} --port ${port} --strictPort`,
    port,
    timeout: 180_000,
  },
});
