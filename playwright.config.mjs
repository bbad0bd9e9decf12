import { existsSync } from 'node:fs';
import { delimiter, join } from 'node:path';
import { defineConfig } from '@playwright/test';

const APP_PORT = 8090;
const CHROMIUM_NAMES = ['chromium', 'chromium-browser', 'google-chrome'];

function findChromium() {
  const executablePath = process.env.PATH.split(delimiter)
    .flatMap((directory) => CHROMIUM_NAMES.map((name) => join(directory, name)))
    .find(existsSync);
  if (!executablePath)
    throw new Error('Chromium is not on PATH; set CHROMIUM_PATH to its executable');
  return executablePath;
}

// E2E_APP_URL points the tests at a running `npm run dev` preview instead of a new export.
const appUrl = process.env.E2E_APP_URL;

export default defineConfig({
  timeout: 120_000,
  expect: { timeout: 15_000 },
  workers: 2,
  forbidOnly: true,
  reporter: 'list',
  projects: [
    { name: 'acceptance', testDir: 'e2e/acceptance' },
    { name: 'screenshots', testDir: 'e2e/screenshots', timeout: 300_000 },
    { name: 'benchmarks', testDir: 'e2e/benchmarks', timeout: 300_000 },
  ],
  use: {
    baseURL: appUrl ?? `http://127.0.0.1:${APP_PORT}`,
    viewport: { width: 390, height: 844 },
    locale: 'en-US',
    timezoneId: 'America/Los_Angeles',
    actionTimeout: 20_000,
    screenshot: 'only-on-failure',
    launchOptions: {
      executablePath: process.env.CHROMIUM_PATH ?? findChromium(),
      args: ['--disable-background-networking', '--disable-component-update', '--disable-quic'],
    },
  },
  webServer: appUrl
    ? undefined
    : {
        command: `npx expo export --platform web && npx serve dist --no-clipboard --listen tcp://127.0.0.1:${APP_PORT}`,
        cwd: 'dev',
        env: { EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', NO_UPDATE_CHECK: '1' },
        port: APP_PORT,
        timeout: 600_000,
      },
});
