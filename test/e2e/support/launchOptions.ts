import type {LaunchOptions} from '@playwright/test';
import which from 'which';

/** Uses the installed Chromium; Playwright downloads no browser. */
export const LAUNCH_OPTIONS: LaunchOptions = {
  executablePath:
    process.env.CHROMIUM_PATH ??
    which.sync('chromium-browser', {nothrow: true}) ??
    which.sync('chromium'),
};
