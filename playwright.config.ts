import { defineConfig } from '@playwright/test';

import { findChromium } from './e2e/support/chromium';

const PHONE = { width: 390, height: 844 };

const SCREENSHOT_VARIANTS = {
  light: { viewport: PHONE },
  dark: { viewport: PHONE, colorScheme: 'dark' },
  small: { viewport: { width: 360, height: 640 } },
  'large-text': { viewport: PHONE, textSize: 'largest' },
  'tablet-landscape': { viewport: { width: 1080, height: 810 } },
  'tablet-portrait': { viewport: { width: 810, height: 1080 } },
} as const;

export default defineConfig({
  globalSetup: './e2e/support/globalSetup.ts',
  fullyParallel: true,
  forbidOnly: true,
  timeout: 60_000,
  expect: { timeout: 10_000 },
  reporter: 'list',
  use: {
    viewport: PHONE,
    // The association is in Sydney, so every test also checks a phone abroad.
    timezoneId: 'Europe/London',
    actionTimeout: 15_000,
    launchOptions: { executablePath: findChromium() },
  },
  projects: [
    { name: 'acceptance', testDir: 'e2e/acceptance' },
    { name: 'bench', testDir: 'e2e/bench', timeout: 600_000 },
    ...Object.entries(SCREENSHOT_VARIANTS).map(([name, use]) => ({
      name: `screenshots-${name}`,
      testDir: 'e2e/screenshots',
      timeout: 180_000,
      use,
    })),
  ],
});
