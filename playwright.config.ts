import { defineConfig } from '@playwright/test';
import { launchOptions } from './scripts/web-build';

export default defineConfig({
  testDir: 'test/browser',
  outputDir: '.local/browser-results',
  globalSetup: './test/browser/setup.ts',
  fullyParallel: true,
  workers: 2,
  timeout: 120_000,
  expect: { timeout: 20_000 },
  reporter: 'list',
  use: { launchOptions, actionTimeout: 20_000, screenshot: 'only-on-failure' },
});
